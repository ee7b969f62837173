import { METRIC_KEYS } from '@/metrics/catalog';
import { SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';

setUpTestApp();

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

it('sends at most five requests concurrently', async () => {
  await app.runSync();

  expect(hub.getMaxConcurrentRequestCount()).toBeLessThanOrEqual(5);
});

it('makes one request when nothing has changed', async () => {
  await app.runSync();
  hub.clearRequests();

  await app.runSync();

  expect(hub.requests).toMatchObject([{ method: 'POST', path: '/api/template' }]);
});

it('merges the triggers during a run into one more run', async () => {
  const { releaseRequests } = await startHeldRun();
  const handleResult = jest.fn();
  app.context.engine.subscribeToResults(handleResult);

  for (const trigger of ['healthChange', 'foreground', 'retryDue'] as const) {
    void app.context.engine.runSync(trigger);
  }
  releaseRequests();
  await app.waitUntilIdle();

  expect(handleResult).toHaveBeenCalledTimes(2);
});

it('reads the metrics of every request that merged into a run', async () => {
  void app.context.engine.syncMetrics(['steps']);
  await app.context.engine.syncMetrics(['weight']);

  expect(app.getPushRequests().map(({ path }) => path)).toEqual([
    '/api/states/sensor.health_steps',
    '/api/states/sensor.health_weight',
  ]);
});

it('runs a command without waiting for the active run', async () => {
  const querySamples = jest
    .spyOn(app.healthStore, 'querySamples')
    .mockReturnValueOnce(new Promise(() => {}));
  void app.runSync('launch');
  await waitUntil(() => querySamples.mock.calls.length > 0);

  expect(await app.context.engine.pushMetric('weight')).toEqual({
    outcome: 'sent',
    failureCode: null,
  });
});

it('completes a run that a command interrupted', async () => {
  const { result, releaseRequests } = await startHeldRun();

  void app.context.engine.pushMetric('weight');
  releaseRequests();

  expect(await result).toMatchObject({ code: 'upToDate' });
});

it('ends a background run after 20 s and keeps the rest queued', async () => {
  app.appState.setForeground(false);
  const { result } = await startHeldRun();

  app.clock.advanceTime(20 * SECOND_MS);

  expect(await result).toMatchObject({ code: 'notSynced', pendingCount: 38 });
});

it('ends a background run whose health query never returns', async () => {
  app.appState.setForeground(false);
  const querySamples = jest
    .spyOn(app.healthStore, 'querySamples')
    .mockReturnValue(new Promise(() => {}));
  const result = app.runSync();
  await waitUntil(() => querySamples.mock.calls.length > 0);

  app.clock.advanceTime(20 * SECOND_MS);

  expect(await result).toMatchObject({ code: 'notSynced' });
});

it('lets a foreground run continue after 20 s', async () => {
  const { result, releaseRequests } = await startHeldRun();

  app.clock.advanceTime(20 * SECOND_MS);
  releaseRequests();

  expect(await result).toMatchObject({ code: 'upToDate' });
});

it('gives a second background run only the remaining time', async () => {
  app.appState.setForeground(false);
  await startHeldRun();
  const secondResult = app.runSync('backgroundTask');

  app.clock.advanceTime(20 * SECOND_MS);
  await secondResult;

  expect(app.getRuns().slice(0, 2)).toMatchObject([
    { failureCode: 'cancelled' },
    { failureCode: 'cancelled' },
  ]);
});
