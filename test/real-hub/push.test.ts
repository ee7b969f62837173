import { METRIC_KEYS } from '@/metrics/catalog';

import { setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

async function pushEveryMetric() {
  const app = createApp();
  await app.waitUntilIdle();
  await app.buyPro();
  app.addReadingForEveryMetric();
  await app.setUpSync(METRIC_KEYS);
  return app;
}

async function countNumericSensors() {
  const states = await Promise.all(METRIC_KEYS.map((key) => hub.getState(`sensor.health_${key}`)));
  return states.filter((state) => Number.isFinite(Number(state))).length;
}

describe('REST states', () => {
  it('sets the state and the unit of a new sample', async () => {
    const app = createApp();
    await app.setUpSync(['weight']);

    app.addSample('weight', 71.4);
    await app.runSync();

    expect(await hub.getEntity('sensor.health_weight')).toMatchObject({
      state: '71.4',
      attributes: { unit_of_measurement: 'kg', friendly_name: 'Weight', device_class: 'weight' },
    });
  });

  it('creates a sensor for each of the 38 metrics', async () => {
    await pushEveryMetric();

    expect(await countNumericSensors()).toBe(38);
  });

  it('restores all 38 sensors in the first sync run after a hub restart', async () => {
    const app = await pushEveryMetric();
    await hub.restartHub();

    await app.runSync();

    expect(await countNumericSensors()).toBe(38);
  });

  it('does not restore the value of a metric that was turned off', async () => {
    const app = createApp();
    app.addSample('weight', 71.4);
    await app.setUpSync(['weight']);
    await app.context.metrics.disablePushes(['weight']);
    await app.runSync();
    await hub.restartHub();

    await app.runSync();

    expect(await hub.getState('sensor.health_weight')).toBeUndefined();
  });
});
