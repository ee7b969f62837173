import { DEFAULT_UNITS } from '@/metrics/units';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

const WAKE_TIME = Date.parse('2027-01-08T07:00+01:00');

function addNight() {
  app.healthStore.addSample({
    metricKey: 'sleep_duration',
    value: 480,
    startTime: WAKE_TIME - 8 * HOUR_MS,
    endTime: WAKE_TIME,
  });
}

function addRun() {
  app.healthStore.addWorkout({
    type: 'running',
    startTime: Date.parse('2027-01-08T09:00+01:00'),
    endTime: Date.parse('2027-01-08T09:32+01:00'),
    durationMinutes: 31.6,
    distanceKm: 5.234,
    energyKcal: 341.2,
    sourceName: 'Watch',
  });
}

beforeEach(() => app.buyPro());

describe('further sensors', () => {
  it.each([
    ['sensor.health_sleep_start', '2027-01-07T22:00:00.000Z'],
    ['sensor.health_sleep_end', '2027-01-08T06:00:00.000Z'],
    ['sensor.health_last_sync', '2027-01-08T11:00:00.000Z'],
  ])('sends %s as the timestamp %s', async (entityId, state) => {
    addNight();

    await app.connectHub(['sleep_duration']);

    expect(hub.getEntity(entityId)).toMatchObject({
      state,
      attributes: { device_class: 'timestamp' },
    });
  });

  it('counts a metric with three queued sensors as one pending', async () => {
    await app.connectHub(['sleep_duration']);
    app.networkMonitor.setNetwork('offline');
    addNight();

    expect((await app.runSync()).pendingCount).toBe(1);
  });

  it('sends the last workout with its details', async () => {
    addRun();

    await app.connectHub(['exercise_time']);

    expect(hub.getEntity('sensor.health_last_workout')).toMatchObject({
      state: '2027-01-08T08:32:00.000Z',
      attributes: {
        workout_type: 'running',
        workout_start: '2027-01-08T08:00:00.000Z',
        duration: 32,
        distance: 5.23,
        distance_unit: 'km',
        energy: 341,
      },
    });
  });

  it('sends no workout while exercise time is off', async () => {
    addRun();

    await app.connectHub(['steps']);

    expect(app.getHubState('last_workout')).toBeUndefined();
  });

  it.each([
    [14, '2027-01-08T11:00:00.000Z'],
    [15, '2027-01-08T11:15:00.000Z'],
  ])('after a run %i minutes later has the last sync %s', async (minuteCount, expectedState) => {
    await app.connectHub(['steps']);
    await app.advanceTime(minuteCount * MINUTE_MS);

    await app.runSync();

    expect(app.getHubState('last_sync')).toBe(expectedState);
  });
});

describe('a sensor with a delivered value', () => {
  beforeEach(async () => {
    addNight();
    app.addSample('weight', 71.4);
    app.addSample('steps', 500);
    await app.connectHub(['weight', 'steps', 'sleep_duration']);
  });

  it.each([
    ['its push is turned off', () => app.context.metrics.disablePushes(['weight'])],
    ['a foreground read is denied', () => app.healthStore.setAccessDenied('weight', true)],
    ['a foreground read finds no sample', () => app.healthStore.clearSamples()],
  ])('becomes unknown when %s', async (_description, applyChange) => {
    await applyChange();

    await app.runSync();

    expect(app.getHubState('weight')).toBe('unknown');
  });

  it.each([
    ['is denied', () => app.healthStore.setAccessDenied('weight', true)],
    ['finds no sample', () => app.healthStore.clearSamples()],
  ])('keeps it when a background read %s', async (_description, applyChange) => {
    app.appState.setForeground(false);
    applyChange();

    await app.runSync('backgroundTask');

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('becomes unknown when its push is turned off during a read', async () => {
    const queryLatestSample = app.healthStore.queryLatestSample.bind(app.healthStore);
    jest
      .spyOn(app.healthStore, 'queryLatestSample')
      .mockImplementationOnce(async (...parameters) => {
        await app.context.metrics.disablePushes(['weight']);
        return queryLatestSample(...parameters);
      });

    await app.context.engine.syncMetrics(['weight']);
    await app.waitUntilIdle();

    expect(app.getHubState('weight')).toBe('unknown');
  });

  it('becomes unknown with its metric when it is a further sensor', async () => {
    await app.context.metrics.disablePushes(['sleep_duration']);
    await app.waitUntilIdle();

    expect(app.getHubState('sleep_end')).toBe('unknown');
  });

  it('has the current reading when its push is turned on again', async () => {
    await app.context.metrics.disablePushes(['weight']);
    await app.waitUntilIdle();

    await app.context.metrics.enablePushes(['weight']);
    await app.waitUntilIdle();

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('has the current reading when access is granted again', async () => {
    app.healthStore.setAccessDenied('weight', true);
    await app.runSync();
    app.healthStore.setAccessDenied('weight', false);

    await app.runSync('foreground');

    expect(app.getHubState('weight')).toBe('71.4');
  });

  it('is 0 after midnight when it is a total and the phone is locked', async () => {
    app.healthStore.setDeviceLocked(true);

    await app.advanceTime(12 * HOUR_MS);

    expect(app.getHubState('steps')).toBe('0');
  });

  it('has today’s total after a sync with the clock 20 days ahead', async () => {
    await app.advanceTime(20 * DAY_MS);
    await app.advanceTime(-20 * DAY_MS);

    app.addSample('steps', 250);
    await app.advanceTime(SECOND_MS);

    expect(app.getHubState('steps')).toBe('750');
  });

  it('keeps the unit that was sent in its log entry', async () => {
    await app.runtime.preferenceStore.commitChange(() => ({ units: DEFAULT_UNITS.us }));
    await app.waitUntilIdle();

    const weightEntries = app.getLogEntries().filter(({ metricKey }) => metricKey === 'weight');

    expect(weightEntries.map(({ unit }) => unit)).toEqual(['lb', 'kg']);
  });
});
