import { METRIC_KEYS } from '@/metrics/catalog';
import { SECOND_MS } from '@/time/durations';

import { app, hub } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';

/** Starts a run whose first request the hub holds. */
async function startHeldRun() {
  const releaseRequests = hub.holdRequests();
  const result = app.runSync();
  await waitUntil(() => hub.requests.length > 0);
  return { result, releaseRequests };
}

beforeEach(async () => {
  await app.buyPro();
  await app.connectHub(METRIC_KEYS);
  app.addReadingForEveryMetric();
});

it('sends at most five requests at once', async () => {
  hub.setDelay(100);

  await app.runSync();

  expect(hub.getMaxConcurrentRequestCount()).toBe(5);
});

it('makes one request when nothing has changed', async () => {
  await app.runSync();
  hub.clearRequests();

  await app.runSync();

  expect(hub.requests).toMatchObject([{ method: 'GET', path: '/api/states/sensor.health_steps' }]);
});

it('merges the triggers during a run into one more run', async () => {
  const { releaseRequests } = await startHeldRun();
  const handleResult = jest.fn();
  app.context.subscribeToResults(handleResult);

  for (const trigger of ['healthChange', 'foreground', 'retryDue'] as const) {
    void app.context.runSync(trigger);
  }
  releaseRequests();
  await app.waitUntilIdle();

  expect(handleResult).toHaveBeenCalledTimes(2);
});

it('gives a merged run the options of each trigger', async () => {
  const { releaseRequests } = await startHeldRun();

  void app.context.runSync('healthChange', { metricKeys: ['steps'] });
  const mergedResult = app.context.runSync('healthChange', { metricKeys: ['weight'] });
  releaseRequests();

  expect([...(await mergedResult).readOutcomes.keys()].sort()).toEqual(['steps', 'weight']);
});

it('ends a background run after 20 s and keeps the rest queued', async () => {
  app.appState.setForeground(false);
  const { result } = await startHeldRun();

  app.clock.advanceTime(20 * SECOND_MS);

  expect(await result).toMatchObject({ interruption: 'cancelled', pendingCount: 38 });
});

it('ends a background run whose health query never returns', async () => {
  app.appState.setForeground(false);
  const querySamples = jest
    .spyOn(app.healthStore, 'querySamples')
    .mockReturnValue(new Promise(() => {}));
  const result = app.runSync();
  await waitUntil(() => querySamples.mock.calls.length > 0);

  app.clock.advanceTime(20 * SECOND_MS);

  expect(await result).toMatchObject({ interruption: 'cancelled' });
});

it('lets a foreground run continue after 20 s', async () => {
  const { result, releaseRequests } = await startHeldRun();

  app.clock.advanceTime(20 * SECOND_MS);
  releaseRequests();

  expect(await result).toMatchObject({ interruption: null, sentCount: 38 });
});

it('writes the log once per run', async () => {
  app.keyValueStorage.writtenKeys.length = 0;

  await app.runSync();

  expect(app.keyValueStorage.writtenKeys.filter((key) => key === 'vitalume.log')).toHaveLength(1);
});
