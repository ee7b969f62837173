import { getMetric, METRIC_KEYS } from '@/metrics/catalog';
import type { SleepStage } from '@/metrics/Sample';
import { DEFAULT_UNITS } from '@/metrics/units';

import { SAMPLE_METADATA } from '../../health/sampleFixtures';
import { parseInterval, parseTime } from '../../support/januaryTimes';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import {
  addOldSample,
  addSampleAt,
  connectWithPro,
  getImportState,
  getMeans,
  getStatistic,
  getSums,
  importHistory,
  syncAfterDelay,
} from './statisticsFixture';

setUpTestApp();

function addSleep(sleepStage: SleepStage, start: string, end: string) {
  app.healthStore.addSample({
    metricKey: 'sleep_duration',
    value: 0,
    sleepStage,
    ...parseInterval(start, end),
  });
}

describe('rows', () => {
  it('gives an hour the minimum, mean and maximum of its samples', async () => {
    addSampleAt('heart_rate', 52, '8 02:10');
    addSampleAt('heart_rate', 56, '8 02:40');
    await connectWithPro(['heart_rate']);

    await importHistory();

    expect(getStatistic('heart_rate')?.rows).toEqual([
      { start: parseTime('8 02:00'), min: 52, mean: 54, max: 56 },
    ]);
  });

  it.each(['Asia/Kolkata', 'Asia/Kathmandu', 'America/St_Johns'])(
    'starts rows on whole UTC hours in %s',
    async (timeZone) => {
      app.clock.setTimeZone(timeZone);
      addSampleAt('steps', 100, '8 09:10');
      addSampleAt('steps', 200, '8 09:50');
      await connectWithPro(['steps']);

      await importHistory();

      expect(getStatistic('steps')?.rows).toEqual([
        { start: Date.parse('2027-01-08T08:00:00Z'), sum: 300 },
      ]);
    },
  );

  it.each([
    ['sleep_duration', 450],
    ['sleep_deep', 120],
  ] as const)('counts a night of %s in the hour in which it ends', async (metricKey, sum) => {
    addSleep('deep', '7 23:00', '8 01:00');
    addSleep('light', '8 01:00', '8 06:30');
    await connectWithPro([metricKey]);

    await importHistory();

    expect(getStatistic(metricKey)?.rows).toEqual([{ start: parseTime('8 06:00'), sum }]);
  });

  it('counts a night that ends before midnight on the date of its morning', async () => {
    addSleep('light', '7 19:00', '7 23:30');
    await connectWithPro(['sleep_duration']);

    expect(getStatistic('sleep_duration')?.rows).toEqual([
      { start: parseTime('8 00:00'), sum: 270 },
    ]);
  });

  it.each([
    ['steps', 1],
    ['heart_rate', undefined],
  ] as const)('gives a %s sample dated 23:59 tonight %s rows', async (metricKey, expectedCount) => {
    addSampleAt(metricKey, 70, '7 09:00');
    addSampleAt(metricKey, 80, '8 23:59');
    await connectWithPro([metricKey]);

    expect(getStatistic(metricKey)?.rows.length).toBe(expectedCount);
  });

  it('counts a night once when its second half arrives later', async () => {
    addSleep('light', '7 23:00', '8 03:00');
    await connectWithPro(['sleep_duration']);
    await importHistory();

    addSleep('light', '8 03:00', '8 07:00');
    await syncAfterDelay();

    expect(getSums('sleep_duration')).toEqual([0, 480]);
  });

  it.each([
    ['month', [72]],
    ['year', [74, 73, 72]],
  ] as const)('sends the samples of one %s', async (range, expectedMeans) => {
    addOldSample('weight', 75, 365);
    addOldSample('weight', 74, 364);
    addOldSample('weight', 73, 30);
    addOldSample('weight', 72, 29);
    await connectWithPro(['weight']);

    await importHistory(range);

    expect(getMeans('weight')).toEqual(expectedMeans);
  });

  it('excludes the samples that the app wrote', async () => {
    addSampleAt('weight', 70, '7 07:00');
    await app.healthStore.writeSamples(getMetric('weight'), [
      { measurement: { value: 71.4, ...parseInterval('8 07:00') }, metadata: SAMPLE_METADATA },
    ]);
    await connectWithPro(['weight']);

    await importHistory();

    expect(getMeans('weight')).toEqual([70]);
  });

  it.each([0, 900])('excludes a heart rate of %d from its hour', async (value) => {
    addSampleAt('heart_rate', 60, '8 02:10');
    addSampleAt('heart_rate', value, '8 02:20');
    addSampleAt('heart_rate', 58, '8 03:10');
    await connectWithPro(['heart_rate']);

    await importHistory();

    expect(getMeans('heart_rate')).toEqual([60, 58]);
  });

  it('sends nothing for a metric that is not enabled', async () => {
    addSampleAt('weight', 70, '7 07:00');
    await connectWithPro(['steps']);

    await importHistory();

    expect(getStatistic('weight')).toBeUndefined();
  });
});

describe('metadata', () => {
  it('describes a new statistic in the user’s unit', async () => {
    app.runtime.preferenceStore.setState({ units: DEFAULT_UNITS.us });
    addSampleAt('weight', 70, '7 07:00');
    await connectWithPro(['weight']);

    await importHistory();

    expect(getMeans('weight')).toEqual([154.3236]);
    expect(getStatistic('weight')?.metadata).toEqual({
      source: 'vitalume',
      statistic_id: 'vitalume:health_weight',
      name: 'Weight',
      mean_type: 1,
      has_sum: false,
      unit_class: 'mass',
      unit_of_measurement: 'lb',
    });
  });

  it.each(['metric', 'us', 'uk'] as const)(
    'is accepted for every metric in %s units',
    async (system) => {
      app.runtime.preferenceStore.setState({ units: DEFAULT_UNITS[system] });
      app.addReadingForEveryMetric();
      await connectWithPro(METRIC_KEYS);

      await importHistory();

      expect(METRIC_KEYS.filter((key) => !getStatistic(key))).toEqual([]);
    },
  );

  it('keeps the unit and the older rows of a statistic after a unit change', async () => {
    addOldSample('weight', 74, 200);
    await connectWithPro(['weight']);
    await importHistory('year');

    app.runtime.preferenceStore.setState({ units: DEFAULT_UNITS.us });
    addSampleAt('weight', 70, '8 07:00');
    await importHistory('month');

    expect(getStatistic('weight')?.metadata.unit_of_measurement).toBe('kg');
    expect(getMeans('weight')).toEqual([74, 70]);
  });
});

describe('statistic IDs', () => {
  beforeEach(async () => {
    addOldSample('steps', 4000, 20);
    addOldSample('weight', 70, 20);
    await connectWithPro(['steps', 'weight', 'lean_body_mass']);
    await importHistory();
  });

  it('sends the whole range to a new statistic after an entity ID change', async () => {
    await app.context.household.setEntityId('steps', 'sensor.my_steps');
    await syncAfterDelay();

    expect(hub.getStatistics('vitalume:my_steps')?.rows).toMatchObject([{ sum: 4000 }]);
  });

  it('puts the household name into the ID and the name', async () => {
    await app.context.household.setPersonName('Zoë');
    await syncAfterDelay();

    expect(hub.getStatistics('vitalume:health_zoe_steps')?.metadata.name).toBe('Steps (Zoë)');
  });

  it('does not overwrite the statistic that another metric left behind', async () => {
    await app.context.household.setEntityId('steps', 'sensor.my_steps');
    await app.context.household.setEntityId('weight', 'sensor.health_steps');
    await syncAfterDelay();

    expect(getImportState().results.weight?.outcome).toBe('idConflict');
    expect(getSums('steps')).toEqual([4000]);
  });

  it('does not mix two metrics whose entities have the same object ID', async () => {
    addSampleAt('lean_body_mass', 55, '8 07:00');
    await app.context.household.setEntityId('lean_body_mass', 'number.health_weight');
    await syncAfterDelay();

    expect(getImportState().results.lean_body_mass?.outcome).toBe('idConflict');
    expect(getMeans('weight')).toEqual([70]);
  });

  it('sends nothing while another phone overwrites the entities', async () => {
    hub.setEntity('sensor.health_steps', '12345', { push_id: 'other-phone' });
    await app.runSync();

    addSampleAt('steps', 500, '7 09:00');
    await syncAfterDelay();

    expect(getSums('steps')).toEqual([4000]);
  });
});

describe('a statistic of another phone that has no entity', () => {
  it('stays unchanged when its metric is enabled later', async () => {
    await connectWithPro(['steps']);
    const session = await app.context.hub.client.openStatisticsSession();
    await session.importRows(
      {
        statisticId: 'vitalume:health_weight',
        name: 'Weight',
        kind: 'measurement',
        unit: 'kg',
        unitClass: 'mass',
      },
      [{ startTime: parseTime('8 07:00'), min: 58, mean: 58, max: 58 }],
    );
    session.close();
    addSampleAt('weight', 70, '8 07:10');

    await app.context.metrics.enablePushes(['weight']);
    await importHistory();

    expect(getMeans('weight')).toEqual([58]);
  });
});
