import { createDemoHealthStore } from '@/demo/createDemoHealthStore';
import { queryReading } from '@/health/queryReading';
import { querySeries } from '@/health/series';
import { createMetricRecord, getMetric, isInRange, METRICS } from '@/metrics/catalog';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

import { FakeClock } from '../support/FakeClock';
import { parseInterval, parseTime } from '../support/januaryTimes';

const THURSDAY_EVENING = '2027-01-07T22:00+01:00';
const WEDNESDAY_EVENING = '2027-01-06T22:00+01:00';

/** Returns every metric's value, or NaN for a metric without a reading. */
async function getValues(isoTime: string, timeZone?: string) {
  const clock = new FakeClock(isoTime, timeZone);
  const healthStore = createDemoHealthStore(clock);
  const values = createMetricRecord(() => NaN);
  for (const metric of METRICS) {
    values[metric.key] = (await queryReading(healthStore, metric, clock))?.value ?? NaN;
  }
  return values;
}

describe('the demo health store', () => {
  it.each([
    ['2027-01-08T00:00:01+01:00', 'Europe/Berlin'],
    ['2027-01-08T23:59:59+01:00', 'Europe/Berlin'],
    ['2027-03-29T00:00:01+02:00', 'Europe/Berlin'],
    ['2027-01-09T00:00:01+14:00', 'Pacific/Kiritimati'],
    ['2027-01-10T06:00:00+05:45', 'Asia/Kathmandu'],
    ['2026-09-06T01:00:01-03:00', 'America/Santiago'],
  ])('has a plausible reading for every metric at %s in %s', async (isoTime, timeZone) => {
    const values = await getValues(isoTime, timeZone);

    expect(
      METRICS.filter(({ key, plausibleRange }) => !isInRange(values[key], plausibleRange)),
    ).toEqual([]);
  });

  it.each(METRICS)('has $key data on each of 30 days', async (metric) => {
    const clock = new FakeClock(THURSDAY_EVENING);

    const series = await querySeries(createDemoHealthStore(clock), metric, '30d', clock);

    expect(series).toHaveProperty('buckets.length', 30);
  });

  it.each([
    [5 * MINUTE_MS, '8 12:05'],
    [DAY_MS, '9 12:00'],
  ])(
    'has a new heart rate sample after the clock advances by %d ms',
    async (durationMs, expectedTime) => {
      const clock = new FakeClock();
      const healthStore = createDemoHealthStore(clock);
      await healthStore.queryLatestSample(getMetric('heart_rate'));

      clock.advanceTime(durationMs);

      const sample = await healthStore.queryLatestSample(getMetric('heart_rate'));
      expect(sample?.endTime).toBe(parseTime(expectedTime));
    },
  );

  it('returns a pulled sample among the generated ones', async () => {
    const healthStore = createDemoHealthStore(new FakeClock());

    await healthStore.writeSample(
      getMetric('weight'),
      { value: 69, ...parseInterval('8 11:00') },
      { sourceEntity: 'sensor.scale', sourceName: 'Scale', syncIdentifier: 'id', syncVersion: 1 },
    );

    expect(await healthStore.querySamples(getMetric('weight'), parseTime('8 00:00'))).toMatchObject(
      [{ isOwn: false }, { isOwn: true, value: 69 }],
    );
  });
});

describe('the demo person', () => {
  it('has a whole night of sleep just after midnight', async () => {
    const values = await getValues('2027-01-08T00:30+01:00');

    expect(values.sleep_duration).toBeGreaterThan(330);
  });

  it('has sleep stages that add up to the sleep duration', async () => {
    const values = await getValues(THURSDAY_EVENING);

    expect(values.sleep_deep + values.sleep_rem + values.sleep_light).toBeCloseTo(
      values.sleep_duration,
    );
  });

  it('has a body mass index that follows the weight', async () => {
    const values = await getValues(THURSDAY_EVENING);

    expect(values.body_mass_index).toBeCloseTo(values.weight / (values.height / 100) ** 2);
  });

  it('covers 73 cm a step on a day without a workout', async () => {
    const values = await getValues(WEDNESDAY_EVENING);

    expect((values.distance * 100_000) / values.steps).toBeCloseTo(73);
  });

  it.each(['steps', 'active_energy', 'heart_rate'] as const)(
    'has a higher %s value during a workout than a day earlier',
    async (metricKey) => {
      const restValues = await getValues('2027-01-06T18:50+01:00');
      const workoutValues = await getValues('2027-01-07T18:50+01:00');

      expect(workoutValues[metricKey]).toBeGreaterThan(restValues[metricKey]);
    },
  );
});
