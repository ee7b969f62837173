import { HOUR_MS } from '@/time/durations';

import { METRIC_LOCALE } from '../../support/TestApp';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

function chooseUnits(change: object) {
  return app.runtime.preferenceStore.commitChange(({ units }) => ({
    units: { ...units, ...change },
  }));
}

it('sends a total with the state class total and last_reset at local midnight', async () => {
  app.addSample('steps', 8432);

  await app.connectHub(['steps']);

  expect(hub.getEntity('sensor.health_steps')).toMatchObject({
    state: '8432',
    attributes: {
      unit_of_measurement: 'steps',
      friendly_name: 'Steps',
      device_class: null,
      sample_end: '2027-01-08T11:00:00.000Z',
      icon: 'mdi:walk',
      state_class: 'total',
      last_reset: '2027-01-07T23:00:00.000Z',
    },
  });
});

it('sends a latest reading as a measurement with its device class', async () => {
  app.addSample('weight', 71.4);

  await app.connectHub(['weight']);

  expect(hub.getEntity('sensor.health_weight')?.attributes).toEqual({
    unit_of_measurement: 'kg',
    friendly_name: 'Weight',
    device_class: 'weight',
    sample_end: '2027-01-08T11:00:00.000Z',
    icon: 'mdi:scale-bathroom',
    state_class: 'measurement',
    sensor_key: 'weight',
    push_id: expect.stringMatching(/^uuid-\d+\.uuid-\d+$/),
  });
});

it('sends the start and end of the sleep period with sleep duration', async () => {
  const endTime = Date.parse('2027-01-08T07:00+01:00');
  app.healthStore.addSample({
    metricKey: 'sleep_duration',
    value: 480,
    startTime: endTime - 8 * HOUR_MS,
    endTime,
  });

  await app.connectHub(['sleep_duration']);

  expect(hub.getEntity('sensor.health_sleep_duration')?.attributes).toMatchObject({
    sleep_start: '2027-01-07T22:00:00.000Z',
    sleep_end: '2027-01-08T06:00:00.000Z',
  });
});

it.each([
  { metricKey: 'body_fat', value: 0.29 * 100, units: {}, state: '29', unit: '%' },
  {
    metricKey: 'blood_glucose',
    value: 64,
    units: { glucose: 'mmol/L' },
    state: '3.6',
    unit: 'mmol/L',
  },
  { metricKey: 'weight', value: 71.4, units: { weight: 'lb' }, state: '157.4', unit: 'lb' },
  {
    metricKey: 'body_temperature',
    value: 37,
    units: { temperature: '°F' },
    state: '98.6',
    unit: '°F',
  },
] as const)(
  'sends $value of $metricKey as $state $unit',
  async ({ metricKey, value, units, state, unit }) => {
    await app.buyPro();
    await chooseUnits(units);
    app.addSample(metricKey, value);

    await app.connectHub([metricKey]);

    expect(hub.getEntity(`sensor.health_${metricKey}`)).toMatchObject({
      state,
      attributes: { unit_of_measurement: unit },
    });
  },
);

it('sends a plain decimal in a region that writes a decimal comma', async () => {
  app.locales = [{ ...METRIC_LOCALE, languageTag: 'de-DE', languageCode: 'de', regionCode: 'DE' }];
  await app.relaunchApp();
  app.addSample('weight', 71.4);

  await app.connectHub(['weight']);

  expect(app.getHubState('weight')).toBe('71.4');
});

it('sends the reading again when the user chooses another unit', async () => {
  app.addSample('weight', 71.4);
  await app.connectHub(['weight']);

  await chooseUnits({ weight: 'st' });
  await app.waitUntilIdle();

  expect(app.getHubState('weight')).toBe('11.24');
});

it('keeps last_reset for the date after the time zone changes', async () => {
  app.addSample('steps', 1000);
  await app.connectHub(['steps']);

  app.clock.setTimeZone('Europe/London');
  app.addSample('steps', 500);
  await app.runSync();

  expect(hub.getEntity('sensor.health_steps')).toMatchObject({
    state: '1500',
    attributes: { last_reset: '2027-01-07T23:00:00.000Z' },
  });
});

it('sends no total for a date before the last delivered one', async () => {
  app.addSample('steps', 9000);
  app.clock.advanceTime(13 * HOUR_MS);
  app.addSample('steps', 200);
  await app.connectHub(['steps']);

  app.clock.setTimeZone('America/New_York');
  await app.runSync();

  expect(app.getHubState('steps')).toBe('200');
});
