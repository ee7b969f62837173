import { METRIC_KEYS } from '@/metrics/catalog';
import { HOUR_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

describe.each([
  { status: 401, code: 'unauthorized' },
  { status: 403, code: 'banned' },
])('after status $status with 38 metrics due', ({ status, code }) => {
  beforeEach(async () => {
    await app.buyPro();
    await app.connectHub(METRIC_KEYS);
    app.addReadingForEveryMetric();
    hub.setForcedStatus(status);
    await app.runSync();
    hub.setForcedStatus(null);
  });

  it(`has the status ${code}`, () => {
    expect(app.getStatus().code).toBe(code);
  });

  it('has sent one request, also after time passes and the app is relaunched', async () => {
    await app.advanceTime(HOUR_MS);
    await app.relaunchApp();
    await app.runSync('command');

    expect(hub.requests).toHaveLength(1);
  });

  it('makes one request for a manual sync that fails again', async () => {
    hub.setForcedStatus(status);
    hub.clearRequests();

    await app.runSync();

    expect(hub.requests).toHaveLength(1);
  });

  it('refuses a request from a screen', async () => {
    await expect(app.context.hub.client.listStates()).rejects.toMatchObject({ code });
  });

  it('counts no attempt', () => {
    expect(app.getPendingPush('steps')?.attemptCount).toBe(0);
  });

  it('sends the queue when the user tries again', async () => {
    expect(await app.context.engine.runSync('manual')).toMatchObject({
      code: 'upToDate',
      pendingCount: 0,
    });
  });

  it('sends the queue when the user saves the connection again', async () => {
    await app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token: ADMIN_TOKEN });
    await app.waitUntilIdle();

    expect(app.getPendingMetricKeys()).toEqual([]);
  });
});
