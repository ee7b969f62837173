import { getMetric } from '@/metrics/catalog';

import { createInterval, TODAY } from '../sampleFixtures';
import {
  createAggregate,
  createNativeError,
  healthConnect,
  mockRecordPages,
  OWN_PACKAGE,
  setUpHealthConnect,
} from './setUpHealthConnect';

const steps = getMetric('steps');
const WHOLE_DAY = { ...TODAY, bucketSize: 'whole' } as const;

function mockStepTotal(count: number, dataOrigins: string[]) {
  healthConnect.aggregateRecord.mockResolvedValueOnce(
    createAggregate({ COUNT_TOTAL: count }, dataOrigins),
  );
}

describe('totals without own samples', () => {
  const query = { ...WHOLE_DAY, excludesOwnSamples: true };

  it('aggregates once, to the end of the day, when the app wrote nothing', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(8000, ['com.example.watch']);

    expect(await store.queryStatistics(steps, query)).toMatchObject([{ value: 8000 }]);
    expect(healthConnect.aggregateRecord.mock.calls).toMatchObject([
      [{ timeRangeFilter: { endTime: '2027-01-08T23:00:00.000Z' } }],
    ]);
  });

  it('aggregates again over the other origins, including those of lower priority', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(9000, [OWN_PACKAGE, 'com.example.watch']);
    mockStepTotal(6000, ['com.example.watch']);
    mockRecordPages([{ count: 40, metadata: { dataOrigin: 'com.example.phone' } }]);

    expect(await store.queryStatistics(steps, query)).toMatchObject([{ value: 6000 }]);
    expect(healthConnect.aggregateRecord.mock.lastCall?.[0].dataOriginFilter).toEqual([
      'com.example.watch',
      'com.example.phone',
    ]);
  });

  it('filters grouped requests by the known origins when the records are unreadable', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(9000, [OWN_PACKAGE, 'com.example.watch']);
    healthConnect.readRecords.mockRejectedValue(
      createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.'),
    );

    await store.queryStatistics(steps, { ...query, bucketSize: 'hour' });

    expect(healthConnect.aggregateGroupByDuration.mock.lastCall?.[0].dataOriginFilter).toEqual([
      'com.example.watch',
    ]);
  });

  it('sends no empty origin filter when the app is the only origin', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(3000, [OWN_PACKAGE]);

    expect(await store.queryStatistics(steps, query)).toEqual([]);
    expect(healthConnect.aggregateRecord).toHaveBeenCalledTimes(1);
  });

  it('sends no grouped request when the range has no data', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(0, []);

    expect(await store.queryStatistics(steps, { ...query, bucketSize: 'hour' })).toEqual([]);
    expect(healthConnect.aggregateGroupByDuration).not.toHaveBeenCalled();
  });
});

describe('resting energy', () => {
  const restingEnergy = getMetric('resting_energy');
  const aggregate = createAggregate({ BASAL_CALORIES_TOTAL: { inKilocalories: 800 } });

  it('aggregates the rate only up to the current time', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateRecord.mockResolvedValue(aggregate);
    mockRecordPages([
      { time: '2027-01-01T07:00:00Z', basalMetabolicRate: { inKilocaloriesPerDay: 1600 } },
    ]);

    expect(await store.queryStatistics(restingEnergy, WHOLE_DAY)).toMatchObject([{ value: 800 }]);
    expect(healthConnect.aggregateRecord.mock.lastCall?.[0].timeRangeFilter).toEqual({
      operator: 'between',
      startTime: '2027-01-07T23:00:00.000Z',
      endTime: '2027-01-08T11:00:00.000Z',
    });
  });

  it('ignores the estimate that Health Connect makes without a record', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateRecord.mockResolvedValue(aggregate);

    expect(await store.queryStatistics(restingEnergy, WHOLE_DAY)).toEqual([]);
  });
});

describe('metrics without a usable aggregate', () => {
  it('computes blood pressure statistics from the records', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([
      { time: '2027-01-08T02:10:00Z', systolic: { inMillimetersOfMercury: 118 } },
      { time: '2027-01-08T02:40:00Z', systolic: { inMillimetersOfMercury: 126 } },
    ]);

    const buckets = await store.queryStatistics(getMetric('blood_pressure_systolic'), {
      ...TODAY,
      bucketSize: 'hour',
    });

    expect(buckets).toEqual([
      {
        ...createInterval('2027-01-08T02:00Z', '2027-01-08T03:00Z'),
        value: 122,
        min: 118,
        max: 126,
      },
    ]);
  });

  it('counts overlapping mindful sessions once', async () => {
    const { store } = setUpHealthConnect();
    mockRecordPages([
      { startTime: '2027-01-08T07:00:00Z', endTime: '2027-01-08T07:10:00Z' },
      { startTime: '2027-01-08T07:05:00Z', endTime: '2027-01-08T07:15:00Z' },
    ]);

    const buckets = await store.queryStatistics(getMetric('mindful_minutes'), WHOLE_DAY);

    expect(buckets).toMatchObject([{ value: 15 }]);
  });
});

describe('an empty total', () => {
  it('is refused when an app outside the data sources has records', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(0, []);
    mockRecordPages([{ count: 40, metadata: { dataOrigin: 'com.google.android.apps.fitness' } }]);

    await expect(store.queryStatistics(steps, WHOLE_DAY)).rejects.toMatchObject({
      code: 'noDataSource',
    });
  });

  it('has no bucket when there is no record', async () => {
    const { store } = setUpHealthConnect();
    mockStepTotal(0, []);

    expect(await store.queryStatistics(steps, WHOLE_DAY)).toEqual([]);
  });
});
