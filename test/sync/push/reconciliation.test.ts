import { METRIC_KEYS } from '@/metrics/catalog';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

function countPushedEntities() {
  return METRIC_KEYS.filter((key) => app.getHubState(key) !== undefined).length;
}

beforeEach(async () => {
  await app.buyPro();
  app.addReadingForEveryMetric();
  await app.connectHub(METRIC_KEYS);
  hub.restart();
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

it('makes no request for a change notification that changed no reading', async () => {
  app.addSample('steps', 0);
  await app.advanceTime(SECOND_MS);

  expect(hub.requests).toEqual([]);
});

it('restores the entities at the first change notification after 15 minutes', async () => {
  await app.advanceTime(15 * MINUTE_MS);

  app.addSample('steps', 500);
  await app.advanceTime(SECOND_MS);

  expect(countPushedEntities()).toBe(38);
});

it('replaces an older state of this installation, as after a restored backup', async () => {
  await app.runSync();
  const olderEntity = hub.getEntity('sensor.health_steps')!;
  app.addSample('steps', 500);
  await app.runSync();
  hub.setEntity('sensor.health_steps', olderEntity.state, olderEntity.attributes);

  await app.runSync('backgroundTask');

  expect(app.getHubState('steps')).toBe('501');
});

it('restores a timestamp sensor with its original time', async () => {
  await app.advanceTime(5 * MINUTE_MS);

  await app.runSync();

  expect(app.getHubState('last_sync')).toBe('2027-01-08T11:00:00.000Z');
});

it('restores zero, and not the previous day’s total, on a locked phone', async () => {
  app.healthStore.setDeviceLocked(true);

  await app.advanceTime(13 * HOUR_MS);

  expect(app.getPushRequests().filter(({ path }) => path.endsWith('_steps'))).toMatchObject([
    { body: { state: '0', attributes: { last_reset: '2027-01-08T23:00:00.000Z' } } },
  ]);
});

it('does not restore the value of a metric that was turned off', async () => {
  await app.context.metrics.disablePushes(['weight']);
  await app.waitUntilIdle();
  hub.restart();

  await app.runSync();

  expect(app.getHubState('weight')).toBeUndefined();
});
