import { getMetric } from '@/metrics/catalog';

import { createInterval, TODAY } from '../sampleFixtures';
import { createAggregate, healthConnect, setUpHealthConnect } from './setUpHealthConnect';

const steps = getMetric('steps');
const YEAR = createInterval('2026-01-08T00:00Z', '2027-01-08T00:00Z');

/** Its `dataOrigins` is empty, as in every group on early releases of Android 14. */
function createGroup(startTime: string, endTime: string, fields: object) {
  return { startTime, endTime, result: createAggregate(fields) };
}

describe('day buckets', () => {
  it('reads group times as local days across a daylight saving change', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateGroupByPeriod.mockResolvedValue([
      createGroup('2026-10-24T00:00', '2026-10-25T00:00', { COUNT_TOTAL: 0 }),
      createGroup('2026-10-25T00:00', '2026-10-26T00:00', { COUNT_TOTAL: 9000 }),
    ]);
    const range = createInterval('2026-10-01T00:00+02:00', '2026-10-31T00:00+01:00');

    expect(await store.queryStatistics(steps, { ...range, bucketSize: 'day' })).toMatchObject([
      { ...createInterval('2026-10-24T22:00Z', '2026-10-25T23:00Z'), value: 9000 },
    ]);
    expect(healthConnect.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-09-30T22:00:00.000Z',
        endTime: '2026-10-30T23:00:00.000Z',
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });
});

describe('hour buckets', () => {
  it('omits an hour whose missing mean the library reports as 0', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateGroupByDuration.mockResolvedValue([
      createGroup('2027-01-08T01:00Z', '2027-01-08T02:00Z', { BPM_AVG: 0 }),
      createGroup('2027-01-08T02:00Z', '2027-01-08T03:00Z', { BPM_AVG: 54 }),
    ]);

    const buckets = await store.queryStatistics(getMetric('heart_rate'), {
      ...TODAY,
      bucketSize: 'hour',
    });

    expect(buckets).toMatchObject([
      { ...createInterval('2027-01-08T02:00Z', '2027-01-08T03:00Z'), value: 54 },
    ]);
  });

  it.each([
    ['Europe/Berlin', '2026-12-01T09:00Z', 'Z', '2026-12-01T08:00Z'],
    ['Europe/Berlin', '2026-07-01T09:00Z', 'Z', '2026-07-01T07:00Z'],
    ['Europe/Berlin', '2026-03-29T01:00Z', 'Z', '2026-03-29T00:00Z'],
    ['Europe/Berlin', '2026-12-01T08:00Z', '+01:00', '2026-12-01T08:00Z'],
    ['Asia/Kolkata', '2026-12-01T09:30Z', 'Z', '2026-12-01T04:00Z'],
    ['Asia/Kolkata', '2026-12-01T04:00Z', '+05:30', '2026-12-01T04:00Z'],
    ['America/St_Johns', '2026-12-01T09:30Z', 'Z', '2026-12-01T13:00Z'],
    ['America/St_Johns', '2026-12-01T13:00Z', '-03:30', '2026-12-01T13:00Z'],
  ])(
    'in %s, starts a step group of %s with offset %s at %s',
    async (timeZone, startTime, zoneOffset, expectedStart) => {
      const { store, clock } = setUpHealthConnect();
      clock.setTimeZone(timeZone);
      const group = { ...createGroup(startTime, startTime, { COUNT_TOTAL: 500 }), zoneOffset };
      healthConnect.aggregateGroupByDuration.mockResolvedValueOnce([group]);

      expect(await store.queryStatistics(steps, { ...YEAR, bucketSize: 'hour' })).toMatchObject([
        { startTime: Date.parse(expectedStart), value: 500 },
      ]);
    },
  );

  it('splits a long range into adjacent requests', async () => {
    const { store } = setUpHealthConnect();
    const range = createInterval('2026-12-01T00:00Z', '2026-12-31T00:00Z');

    await store.queryStatistics(steps, { ...range, bucketSize: 'hour' });

    const { calls } = healthConnect.aggregateGroupByDuration.mock;
    expect(calls.map(([request]) => request.timeRangeFilter)).toMatchObject([
      { startTime: '2026-12-01T00:00:00.000Z', endTime: '2026-12-21T00:00:00.000Z' },
      { startTime: '2026-12-21T00:00:00.000Z', endTime: '2026-12-31T00:00:00.000Z' },
    ]);
  });

  it.each([
    ['steps', 19],
    ['protein', 73],
  ] as const)('reads a year of %s in %d requests', async (key, requestCount) => {
    const { store } = setUpHealthConnect();

    await store.queryStatistics(getMetric(key), { ...YEAR, bucketSize: 'hour' });

    expect(healthConnect.aggregateGroupByDuration).toHaveBeenCalledTimes(requestCount);
  });
});
