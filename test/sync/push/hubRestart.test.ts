import { METRIC_KEYS } from '@/metrics/catalog';
import { SECOND_MS } from '@/time/durations';

import { app, hub } from '../../support/testAppFixture';

function countPushedEntities() {
  return METRIC_KEYS.filter((key) => app.getHubState(key) !== undefined).length;
}

beforeEach(async () => {
  await app.buyPro();
  app.addReadingForEveryMetric();
  await app.connectHub(METRIC_KEYS);
  hub.restart();
});

it('restores 38 entities with 38 requests after an unexpected 201', async () => {
  app.addSample('steps', 500);
  await app.runSync();

  expect(countPushedEntities()).toBe(38);
  expect(hub.requests).toHaveLength(38);
});

it('restores the entities when a run with nothing to push finds one missing', async () => {
  await app.backgroundScheduler.runTask();

  expect(countPushedEntities()).toBe(38);
});

it('restores the entities while the phone is locked', async () => {
  app.healthStore.setDeviceLocked(true);

  await app.backgroundScheduler.runTask();

  expect(countPushedEntities()).toBe(38);
});

it('restores the entities when the response with the 201 was lost', async () => {
  hub.setResponseDropped(true);
  app.addSample('steps', 500);
  await app.advanceTime(SECOND_MS);

  hub.setResponseDropped(false);
  await app.runSync();

  expect(countPushedEntities()).toBe(38);
});

it('makes no request for a change notification that changed no reading', async () => {
  app.addSample('steps', 0);
  await app.advanceTime(SECOND_MS);

  expect(hub.requests).toEqual([]);
});

it('does not take the 201 of a newly enabled metric for a restart', async () => {
  await app.context.disablePush('weight');
  await app.runSync();
  hub.clearRequests();

  await app.context.enablePush('weight');
  await app.waitUntilIdle();

  expect(app.getPushRequests()).toHaveLength(1);
});
