import { range } from 'd3-array';
import fc from 'fast-check';

import { queryDailyValues, querySeries } from '@/health/series';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { type Series, SERIES_RANGES, type SeriesRange } from '@/metrics/Series';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createHealthFixture, type HealthFixture } from '../support/createHealthFixture';
import { parseInterval, parseTime } from '../support/januaryTimes';

let fixture: HealthFixture;

beforeEach(() => {
  fixture = createHealthFixture();
});

function getSeries(metricKey: MetricKey, seriesRange: SeriesRange) {
  return querySeries(fixture.healthStore, getMetric(metricKey), seriesRange, fixture.clock);
}

/** Adds one sample for each of `values`, going back from now in steps of `spacingMs`. */
function addSpacedSamples(metricKey: MetricKey, values: number[], spacingMs: number) {
  fixture.healthStore.addSamples(
    values.map((value, index) => {
      const time = fixture.clock.getTime() - index * spacingMs;
      return { metricKey, value, startTime: time, endTime: time };
    }),
  );
}

function listLineValues(series: Series) {
  if (series.kind !== 'line') return [];
  const bucketValues = series.buckets.flatMap(({ value, min, max }) => [value, min, max]);
  return [...bucketValues, ...Object.values(series.summary)];
}

describe.each(SERIES_RANGES)('the %s series', (seriesRange) => {
  it.each(['weight', 'steps', 'sleep_duration'] as const)(
    'of %s is empty without samples',
    async (metricKey) => {
      expect(await getSeries(metricKey, seriesRange)).toEqual({ kind: 'empty' });
    },
  );

  it.each(['blood_oxygen', 'body_fat'] as const)(
    'of %s stays within 0–100 for any samples',
    async (metricKey) => {
      const valueArbitrary = fc.oneof(fc.double(), fc.integer({ min: -50, max: 150 }));
      const property = fc.asyncProperty(fc.array(valueArbitrary), async (values) => {
        fixture.healthStore.clearSamples();
        addSpacedSamples(metricKey, values, 5 * HOUR_MS);

        const lineValues = listLineValues(await getSeries(metricKey, seriesRange));

        expect(lineValues.filter((value) => !(value >= 0 && value <= 100))).toEqual([]);
      });
      await fc.assert(property, { seed: 1 });
    },
  );
});

describe('the time axis', () => {
  beforeEach(() => {
    fixture.addSample('weight', 71.4, '8 07:00');
  });

  it.each([
    ['24h', 24, '2027-01-07T13:00+01:00', '2027-01-08T13:00+01:00'],
    ['7d', 7, '2027-01-02T00:00+01:00', '2027-01-09T00:00+01:00'],
    ['30d', 30, '2026-12-10T00:00+01:00', '2027-01-09T00:00+01:00'],
  ] as const)('for %s has %d intervals from %s to %s', async (seriesRange, count, start, end) => {
    const series = await getSeries('weight', seriesRange);

    expect(series).toMatchObject({ startTime: Date.parse(start), endTime: Date.parse(end) });
    expect(series).toHaveProperty('intervals.length', count);
  });

  it('follows local hours in a zone with a half-hour offset', async () => {
    fixture.clock.setTimeZone('Asia/Kolkata');

    expect(await getSeries('weight', '24h')).toHaveProperty(
      'endTime',
      Date.parse('2027-01-08T17:00+05:30'),
    );
  });
});

describe('the series of a latest metric', () => {
  beforeEach(() => {
    fixture.addSample('heart_rate', 120, '6 18:00');
    fixture.addSample('heart_rate', 50, '8 03:00');
    fixture.addSample('heart_rate', 70, '8 09:00');
  });

  it('is a line with a band, without the days that have no data', async () => {
    expect(await getSeries('heart_rate', '7d')).toMatchObject({
      kind: 'line',
      buckets: [
        { startTime: parseTime('6 00:00'), value: 120, min: 120, max: 120 },
        { startTime: parseTime('8 00:00'), value: 60, min: 50, max: 70 },
      ],
    });
  });

  it('gives the bucket of today the whole day', async () => {
    expect(await getSeries('heart_rate', '7d')).toHaveProperty(
      'buckets.1.endTime',
      parseTime('9 00:00'),
    );
  });

  it('summarizes samples, not buckets', async () => {
    expect(await getSeries('heart_rate', '7d')).toHaveProperty('summary', {
      min: 50,
      max: 120,
      average: 80,
    });
  });

  it('reduces 10,000 samples to one point a day', async () => {
    addSpacedSamples('heart_rate', range(10_000).fill(70), 5 * MINUTE_MS);

    expect(await getSeries('heart_rate', '30d')).toHaveProperty('buckets.length', 30);
  });
});

describe.each(SERIES_RANGES)('the summary of the %s series', (seriesRange) => {
  it('excludes an implausible sample', async () => {
    addSpacedSamples('blood_oxygen', [127, 98, 100, 94, 91], MINUTE_MS);

    expect(await getSeries('blood_oxygen', seriesRange)).toHaveProperty('summary', {
      min: 91,
      max: 100,
      average: 95.75,
    });
  });

  it('excludes a measurement that is dated later in the current hour', async () => {
    fixture.addSample('blood_glucose', 95, '8 12:00');
    fixture.addSample('blood_glucose', 180, '8 12:30');

    expect(await getSeries('blood_glucose', seriesRange)).toHaveProperty('summary.max', 95);
  });

  it('excludes an implausible step count that covers many hours', async () => {
    fixture.addSample('steps', 4000, '8 08:00', '8 08:30', 'Watch');
    fixture.addSample('steps', 1_000_000, '8 00:00', '8 12:00', 'App');

    expect(await getSeries('steps', seriesRange)).toHaveProperty('summary.max', 4000);
  });
});

describe('the series of a total', () => {
  it.each([
    [1000, { min: 7000, max: 9000, average: 8000 }],
    [12_000, { min: 7000, max: 12_000, average: 8000 }],
  ])('counts an unfinished total of %d only toward the maximum', async (todayTotal, summary) => {
    fixture.addSample('steps', 9000, '5 10:00', '5 12:00');
    fixture.addSample('steps', 7000, '7 10:00', '7 12:00');
    fixture.addSample('steps', todayTotal, '8 08:00', '8 10:00');

    expect(await getSeries('steps', '7d')).toMatchObject({ kind: 'bars', summary });
  });

  it('summarizes today when no earlier day has data', async () => {
    fixture.addSample('steps', 1000, '8 08:00', '8 08:10');

    expect(await getSeries('steps', '7d')).toHaveProperty('summary.average', 1000);
  });

  it('counts an hour without steps as zero', async () => {
    fixture.addSample('steps', 1800, '8 08:00', '8 08:10');
    fixture.addSample('steps', 3000, '8 10:00', '8 10:30');

    expect(await getSeries('steps', '24h')).toHaveProperty('summary', {
      min: 0,
      max: 3000,
      average: 200,
    });
  });
});

describe('the series of a sleep metric', () => {
  beforeEach(() => {
    fixture.addSleep('asleep', '1 22:00', '2 06:00');
    fixture.addSleep('inBed', '7 22:30', '8 06:10');
    fixture.addSleep('light', '7 23:00', '8 04:00');
    fixture.addSleep('awake', '8 04:00', '8 04:20');
    fixture.addSleep('deep', '8 04:20', '8 06:00');
  });

  it('stacks the stages of sleep duration by the day of waking', async () => {
    expect(await getSeries('sleep_duration', '7d')).toMatchObject({
      kind: 'stackedBars',
      buckets: [
        { startTime: parseTime('2 00:00'), value: 480, stageMinutes: { asleep: 480 } },
        { startTime: parseTime('8 00:00'), value: 400, stageMinutes: { light: 300, deep: 100 } },
      ],
      summary: { min: 400, max: 480, average: 440 },
    });
  });

  it('averages the stages over the nights that have them', async () => {
    expect(await getSeries('sleep_duration', '7d')).toHaveProperty('averageStageMinutes', {
      deep: 100,
      light: 300,
      rem: 0,
      asleep: 0,
    });
  });

  it.each([
    [23, 'timeline'],
    [24, 'empty'],
    [33, 'empty'],
  ])('for 24 hours, %d hours after the night ended, is of kind %s', async (hourCount, kind) => {
    fixture.clock.advanceTime((hourCount - 6) * HOUR_MS);

    expect(await getSeries('sleep_duration', '24h')).toHaveProperty('kind', kind);
  });

  it('has no stage bar for a night without stages', async () => {
    expect(await getSeries('sleep_deep', '7d')).toMatchObject({
      kind: 'bars',
      buckets: [{ value: 100 }],
    });
  });

  it('is a stage timeline with bedtime and wake time for 24 hours', async () => {
    expect(await getSeries('sleep_duration', '24h')).toMatchObject({
      kind: 'timeline',
      segments: [{ stage: 'light' }, { stage: 'awake' }, { stage: 'deep' }],
      bedtime: parseTime('7 23:00'),
      wakeTime: parseTime('8 06:00'),
    });
  });

  it('spans the whole time in bed in the timeline of that metric', async () => {
    expect(await getSeries('time_in_bed', '24h')).toMatchObject(
      parseInterval('7 22:30', '8 06:10'),
    );
  });
});

describe('queryDailyValues', () => {
  it.each(['heart_rate', 'steps', 'sleep_duration'] as const)(
    'returns seven days of %s, with null for a day without data',
    async (metricKey) => {
      fixture.addSample(metricKey, 120, '3 04:00', '3 06:00');
      fixture.addSample(metricKey, 60, '8 05:00', '8 06:00');

      const values = await queryDailyValues(
        fixture.healthStore,
        getMetric(metricKey),
        fixture.clock,
      );

      expect(values).toEqual([null, 120, null, null, null, null, 60]);
    },
  );
});
