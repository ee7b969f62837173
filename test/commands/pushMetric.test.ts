import { MINUTE_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { connectWithPro, runCommand } from './commandFixture';

setUpTestApp();

function pushMetric(metricKey = 'weight') {
  return runCommand({ name: 'pushMetric', metricKey });
}

beforeEach(async () => {
  app.addSample('weight', 71.4);
  await connectWithPro(['weight', 'steps']);
});

it('sends an unchanged reading and nothing else', async () => {
  app.addSample('steps', 500);

  await pushMetric();

  expect(hub.requests.map(({ path }) => path)).toEqual(['/api/states/sensor.health_weight']);
});

it('replies without the value', async () => {
  expect(await pushMetric()).toEqual({ ok: true, message: 'Sent your weight to your hub.' });
});

it('sends a metric whose push is off and leaves it off', async () => {
  app.addSample('blood_oxygen', 97);

  await pushMetric('blood_oxygen');

  expect(app.getHubState('blood_oxygen')).toBe('97');
  expect(app.getSetting('blood_oxygen').pushEnabled).toBe(false);
});

describe('when the newest weight came from a binding', () => {
  beforeEach(async () => {
    await app.advanceTime(MINUTE_MS);
    hub.setEntity('sensor.scale_weight', '70.8', undefined, app.clock.getTime());
    await app.saveBinding();
  });

  it('replies that it came from the hub', async () => {
    expect(await pushMetric()).toEqual({
      ok: true,
      message: 'The latest reading for weight came from your hub, so there’s nothing to send.',
    });
  });

  it('sends nothing', async () => {
    await pushMetric();

    expect(app.getPushRequests()).toEqual([]);
  });
});

it('queues the reading while the phone is offline', async () => {
  app.networkMonitor.setNetwork('offline');

  expect(await pushMetric()).toMatchObject({
    ok: false,
    message: 'Your phone is offline. 1 reading is queued.',
  });
  expect(app.getPendingMetricKeys()).toEqual(['weight']);
});

it('refuses to push to an entity that a binding reads', async () => {
  await app.context.metrics.disablePushes(['weight']);
  await app.waitUntilIdle();
  hub.clearRequests();
  await app.context.household.setEntityId('weight', 'sensor.scale_weight');
  await app.saveBinding();
  await app.advanceTime(MINUTE_MS);
  app.addSample('weight', 80);

  expect(await pushMetric()).toMatchObject({ ok: false, errorCode: 'entityBound' });
  expect(app.getPushRequests()).toEqual([]);
});

it.each([
  [401, 'unauthorized'],
  [422, 'failed'],
  [503, 'serverError'],
])('reports HTTP status %i as %s', async (status, errorCode) => {
  hub.setForcedStatus(status);

  expect(await pushMetric()).toMatchObject({ ok: false, errorCode });
});

it.each([
  ['deviceLocked', () => app.healthStore.setDeviceLocked(true)],
  ['accessDenied', () => app.healthStore.setAccessDenied('weight', true)],
  ['noData', () => app.healthStore.clearSamples()],
  ['outOfRange', () => app.addSample('weight', 7140)],
])('sends nothing when the read ends with %s', async (errorCode, causeOutcome) => {
  causeOutcome();

  expect(await pushMetric()).toMatchObject({ ok: false, errorCode });
  expect(app.getPushRequests()).toEqual([]);
});
