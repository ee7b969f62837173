import { createDemoHub } from '@/demo/demoHub';
import type { HubClient } from '@/hub/hubClient';
import type { StatisticMetadata } from '@/hub/statisticsSession';
import { HOUR_MS, SECOND_MS } from '@/time/durations';

import { FakeClock } from '../support/FakeClock';

let clock: FakeClock;
let hubClient: HubClient;

beforeEach(() => {
  clock = new FakeClock();
  hubClient = createDemoHub(clock, {
    listStates: async () => [],
    getHistory: async () => [],
  }).client;
});

function completeRequest<Result>(request: Promise<Result>) {
  clock.advanceTime(SECOND_MS);
  return request;
}

describe('the demo hub', () => {
  it('rejects a request that is aborted while pending', async () => {
    const controller = new AbortController();
    const request = hubClient.getConfig(controller.signal);

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('rejects a request whose signal is already aborted', async () => {
    await expect(hubClient.getConfig(AbortSignal.abort())).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('the statistics of the demo hub', () => {
  const statisticId = 'vitalume:health_steps';
  const metadata: StatisticMetadata = {
    statisticId,
    name: 'Steps',
    kind: 'total',
    unit: 'steps',
    unitClass: null,
  };
  const openSession = () => completeRequest(hubClient.openStatisticsSession());

  beforeEach(async () => {
    const session = await openSession();
    await completeRequest(
      session.importRows(metadata, [
        { startTime: 0, sum: 100 },
        { startTime: HOUR_MS, sum: 200 },
      ]),
    );
    session.close();
  });

  it('overwrites only the hours that a later session imports', async () => {
    const session = await openSession();

    await completeRequest(session.importRows(metadata, [{ startTime: HOUR_MS, sum: 250 }]));

    const rows = await session.listRows(statisticId, 0);
    expect(rows.map((row) => row.sum)).toEqual([100, 250]);
  });
});
