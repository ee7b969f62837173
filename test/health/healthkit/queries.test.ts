import type { HealthStore } from '@/health/HealthStore';
import { getMetric } from '@/metrics/catalog';

import { createInterval, NOON, TODAY } from '../sampleFixtures';
import {
  createNativeError,
  createNativeSample,
  healthKit,
  OWN_SOURCE,
  setUpHealthKit,
} from './setUpHealthKit';

const steps = getMetric('steps');
const weight = getMetric('weight');

function createSum(start: string, end: string, quantity?: number) {
  const sumQuantity = quantity === undefined ? undefined : { quantity, unit: 'count' };
  return { startDate: new Date(start), endDate: new Date(end), sumQuantity, sources: [] };
}

let store: HealthStore;

beforeEach(() => {
  store = setUpHealthKit();
});

describe('querySamples', () => {
  it('returns the samples that end after since, by ascending end time', async () => {
    healthKit.queryQuantitySamples.mockResolvedValue([
      createNativeSample({ end: '2027-01-08T14:00Z', value: 3 }),
      createNativeSample({ end: '2027-01-08T12:00Z', value: 1 }),
      createNativeSample({ end: '2027-01-08T13:00Z', value: 2 }),
    ]);

    expect(await store.querySamples(steps, NOON)).toMatchObject([{ value: 2 }, { value: 3 }]);
  });

  it('names an own sample after its binding', async () => {
    healthKit.queryQuantitySamples.mockResolvedValue([
      createNativeSample({ source: OWN_SOURCE, metadata: { source_name: 'Bathroom scale' } }),
    ]);

    expect(await store.querySamples(weight, 0)).toMatchObject([
      { isOwn: true, sourceName: 'Bathroom scale' },
    ]);
  });

  it('excludes own samples with one NOT entry that holds the native source object', async () => {
    await store.querySamples(getMetric('sleep_duration'), 0, { excludesOwnSamples: true });

    const exclusions = healthKit.queryCategorySamples.mock.lastCall?.[1].filter?.NOT;
    expect(exclusions).toHaveLength(1);
    expect(exclusions?.[0]?.sources?.[0]).toBe(OWN_SOURCE);
  });

  it.each([
    [1, 'unavailable'],
    [2, 'unavailable'],
    [3, 'unknown'],
    [4, 'accessDenied'],
    [5, 'accessDenied'],
    [6, 'deviceLocked'],
    [60, 'unknown'],
  ])('rejects HealthKit error %d as %s', async (nativeCode, code) => {
    healthKit.queryQuantitySamples.mockRejectedValue(createNativeError(nativeCode));

    await expect(store.querySamples(steps, 0)).rejects.toMatchObject({ code });
  });

  it('does not treat code 6 of another error domain as a locked device', async () => {
    healthKit.queryQuantitySamples.mockRejectedValue(new Error('Domain=NSCocoaErrorDomain Code=6'));

    await expect(store.querySamples(steps, 0)).rejects.toMatchObject({ code: 'unknown' });
  });
});

describe('queryLatestSample', () => {
  it('returns null when there is no sample', async () => {
    expect(await store.queryLatestSample(weight)).toBeNull();
  });

  it('requests the one sample of another source that starts last, up to maxStartTime', async () => {
    await store.queryLatestSample(weight, { excludesOwnSamples: true, maxStartTime: NOON });

    expect(healthKit.queryQuantitySamples.mock.calls).toEqual([
      [
        'HKQuantityTypeIdentifierBodyMass',
        {
          limit: 1,
          unit: 'kg',
          filter: {
            NOT: [{ sources: [OWN_SOURCE] }],
            date: { endDate: new Date('2027-01-08T12:00:00.001Z') },
          },
        },
      ],
    ]);
  });
});

describe('queryStatistics', () => {
  const queryCollection = healthKit.queryStatisticsCollectionForQuantity;

  it.each([
    ['hour', { hour: 1 }],
    ['day', { day: 1 }],
    ['whole', { minute: 1440 }],
  ] as const)('asks HealthKit for %s sums anchored at startTime', async (bucketSize, length) => {
    await store.queryStatistics(steps, { ...TODAY, bucketSize, excludesOwnSamples: true });

    const date = { startDate: new Date(TODAY.startTime), endDate: new Date(TODAY.endTime) };
    expect(queryCollection).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      date.startDate,
      length,
      { unit: 'count', filter: { date, NOT: [{ sources: [OWN_SOURCE] }] } },
    );
  });

  it('returns only the buckets inside the query', async () => {
    queryCollection.mockResolvedValue([
      createSum('2027-01-06T23:00Z', '2027-01-07T23:00Z', 20),
      createSum('2027-01-07T23:00Z', '2027-01-08T23:00Z', 1600),
      createSum('2027-01-08T23:00Z', '2027-01-09T23:00Z', 30),
    ]);

    expect(await store.queryStatistics(steps, { ...TODAY, bucketSize: 'whole' })).toEqual([
      { ...TODAY, value: 1600, min: 1600, max: 1600 },
    ]);
  });

  it('returns no bucket, not 0, for an absent sum', async () => {
    queryCollection.mockResolvedValue([createSum('2027-01-07T23:00Z', '2027-01-08T23:00Z')]);

    expect(await store.queryStatistics(steps, { ...TODAY, bucketSize: 'day' })).toEqual([]);
  });

  it('converts the mean, minimum and maximum of a fraction to percent', async () => {
    queryCollection.mockResolvedValue([
      {
        ...createSum('2027-01-07T23:00Z', '2027-01-08T23:00Z'),
        averageQuantity: { quantity: 0.97, unit: '%' },
        minimumQuantity: { quantity: 0.95, unit: '%' },
        maximumQuantity: { quantity: 0.99, unit: '%' },
      },
    ]);

    const buckets = await store.queryStatistics(getMetric('blood_oxygen'), {
      ...TODAY,
      bucketSize: 'day',
    });

    expect(buckets).toEqual([{ ...TODAY, value: 97, min: 95, max: 99 }]);
    expect(queryCollection.mock.lastCall?.[1]).toEqual([
      'discreteAverage',
      'discreteMin',
      'discreteMax',
    ]);
  });

  it('counts overlapping mindful sessions once', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([
      createNativeSample({ start: '2027-01-08T07:00Z', end: '2027-01-08T07:10Z' }),
      createNativeSample({ start: '2027-01-08T07:05Z', end: '2027-01-08T07:15Z' }),
    ]);

    const buckets = await store.queryStatistics(getMetric('mindful_minutes'), {
      ...TODAY,
      bucketSize: 'hour',
    });

    expect(buckets).toMatchObject([
      { ...createInterval('2027-01-08T07:00Z', '2027-01-08T08:00Z'), value: 15 },
    ]);
  });

  it('rejects with deviceLocked while the phone is locked', async () => {
    queryCollection.mockRejectedValue(createNativeError(6));

    const result = store.queryStatistics(steps, { ...TODAY, bucketSize: 'whole' });

    await expect(result).rejects.toMatchObject({ code: 'deviceLocked' });
  });
});
