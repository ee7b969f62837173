import { createDemoHealthStore, generateSamples, generateWorkouts } from '@/demo/demoHealthStore';
import { queryReading } from '@/health/readings';
import { querySeries } from '@/health/series';
import { queryWorkouts } from '@/health/workouts';
import {
  createMetricRecord,
  getMetric,
  isInRange,
  METRIC_KEYS,
  type MetricKey,
  METRICS,
} from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { SAMPLE_METADATA } from '../health/sampleFixtures';
import { FakeClock } from '../support/FakeClock';
import { parseTime } from '../support/januaryTimes';

const THURSDAY_EVENING = '2027-01-07T22:00+01:00';
const NOW = parseTime('8 12:00');
const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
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

  it.each([
    ['after a generated one', MINUTE_MS, [false, true]],
    ['in place of a generated one of the same time', 0, [true]],
  ])('returns a pulled sample %s', async (_position, offsetMs, expectedOwnFlags) => {
    const healthStore = createDemoHealthStore(new FakeClock());
    const metric = getMetric('weight');
    const time = ((await healthStore.queryLatestSample(metric))?.endTime ?? NaN) + offsetMs;

    await healthStore.writeSamples(metric, [
      { measurement: { value: 69, startTime: time, endTime: time }, metadata: SAMPLE_METADATA },
    ]);

    const samples = await healthStore.querySamples(metric, parseTime('8 00:00'));
    expect(samples.map((sample) => sample.isOwn)).toEqual(expectedOwnFlags);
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

  it.each(DAY_OFFSETS)('has steps and active energy at 00:05 on day %d', async (dayOffset) => {
    const values = await getValues(`2027-01-${10 + dayOffset}T00:05+01:00`);

    expect(Math.min(values.steps, values.active_energy)).toBeGreaterThanOrEqual(1);
  });

  it.each([
    ...DAY_OFFSETS.map((dayOffset) => `2027-01-${10 + dayOffset}T07:30+01:00`),
    '2027-03-28T07:30+02:00',
    '2027-10-31T07:30+01:00',
  ])('has no zero value at %s', async (isoTime) => {
    const values = await getValues(isoTime);

    expect(METRIC_KEYS.filter((key) => !(values[key] >= 0.5))).toEqual([]);
  });
});

describe('the demo workouts', () => {
  const clock = new FakeClock(THURSDAY_EVENING);
  const healthStore = createDemoHealthStore(clock);
  const lastWeekWorkouts = generateWorkouts(clock.getTime(), clock.getTimeZone()).slice(-6);

  async function getValueDuring(metricKey: MetricKey, { startTime, endTime }: Interval) {
    const query = { startTime, endTime, bucketSize: 'whole' } as const;
    const [bucket] = await healthStore.queryStatistics(getMetric(metricKey), query);
    return bucket?.value;
  }

  it('follow a weekly plan', async () => {
    const workouts = await queryWorkouts(healthStore, clock, 7);

    expect(workouts.map((workout) => workout.type)).toEqual([
      'running',
      'running',
      'strength_training',
      'hiking',
      'walking',
      'yoga',
    ]);
  });

  describe.each(lastWeekWorkouts)('of type $type', (workout) => {
    it('count as exercise time', async () => {
      expect(await getValueDuring('exercise_time', workout)).toBe(workout.durationMinutes);
    });

    it('have the active energy of their interval', async () => {
      expect(await getValueDuring('active_energy', workout)).toBeCloseTo(workout.energyKcal ?? NaN);
    });

    it('raise the heart rate', async () => {
      expect(await getValueDuring('heart_rate', workout)).toBeGreaterThan(82);
    });
  });

  describe.each(lastWeekWorkouts.filter(({ type }) => type === 'running'))(
    'that are runs',
    (run) => {
      it('have the distance of their interval', async () => {
        expect(await getValueDuring('distance', run)).toBeCloseTo(run.distanceKm ?? NaN);
      });

      it('have at least 150 steps a minute', async () => {
        expect(await getValueDuring('steps', run)).toBeGreaterThanOrEqual(
          150 * run.durationMinutes,
        );
      });
    },
  );
});

describe('generateSamples', () => {
  const samples = generateSamples(NOW, 'Europe/Berlin');

  it('dates no sample in the future', () => {
    expect(samples.filter((sample) => sample.endTime > NOW)).toEqual([]);
  });

  it('keeps every value in its plausible range', () => {
    const implausibleSamples = samples.filter(
      ({ metricKey, value }) => !isInRange(value, getMetric(metricKey).plausibleRange),
    );

    expect(implausibleSamples).toEqual([]);
  });

  it('returns the same past samples days later', () => {
    const isRecent = ({ endTime }: Sample) => endTime > parseTime('7 12:00') && endTime <= NOW;

    const laterSamples = generateSamples(parseTime('11 03:00'), 'Europe/Berlin');

    expect(laterSamples.filter(isRecent)).toEqual(samples.filter(isRecent));
  });
});
