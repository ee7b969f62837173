import {
  averageSamples,
  createBucketIntervals,
  sumSamples,
  sumSessionMinutes,
} from '@/metrics/buckets';
import type { Bucket } from '@/metrics/Sample';
import { getTrailingDays } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import { parseInterval } from '../support/januaryTimes';

const FIRST_HOUR = parseInterval('8 09:00', '8 10:00');
const SECOND_HOUR = parseInterval('8 10:00', '8 11:00');
const HOURS = [FIRST_HOUR, SECOND_HOUR];

const createSample = (value: number, start: string, end?: string) => ({
  value,
  ...parseInterval(start, end),
});
const getValues = (buckets: Bucket[]) => buckets.map((bucket) => bucket.value);

describe('createBucketIntervals', () => {
  const range = parseInterval('8 09:00', '8 10:30');

  it('returns one interval for the whole range', () => {
    expect(createBucketIntervals(range, 'whole', 'Europe/Berlin')).toEqual([range]);
  });

  it('ends the last hour with the range', () => {
    expect(createBucketIntervals(range, 'hour', 'Europe/Berlin')).toEqual([
      FIRST_HOUR,
      parseInterval('8 10:00', '8 10:30'),
    ]);
  });

  it.each([
    ['Europe/Berlin', '2027-03-29', [24, 23, 24]],
    ['Europe/Berlin', '2027-11-01', [24, 25, 24]],
    ['America/Santiago', '2026-09-07', [24, 23, 24]],
  ])('follows the clock change in %s before %s', (timeZone, date, expectedHours) => {
    const threeDays = getTrailingDays(Date.parse(`${date}T12:00Z`), 3, timeZone);

    const days = createBucketIntervals(threeDays, 'day', timeZone);

    expect(days.map((day) => (day.endTime - day.startTime) / HOUR_MS)).toEqual(expectedHours);
  });
});

describe('averageSamples', () => {
  it('returns the mean and extremes of only the intervals that have samples', () => {
    const samples = [createSample(90, '8 09:40'), createSample(60, '8 09:10')];

    expect(averageSamples(samples, HOURS)).toEqual([
      { ...FIRST_HOUR, value: 75, min: 60, max: 90 },
    ]);
  });
});

describe.each([
  ['averageSamples', averageSamples],
  ['sumSamples', sumSamples],
])('%s at interval boundaries', (_name, createBuckets) => {
  it('assigns an instant on a boundary to the later interval', () => {
    expect(createBuckets([createSample(60, '8 10:00')], HOURS)).toMatchObject([SECOND_HOUR]);
  });

  it('ignores samples outside the intervals', () => {
    const samples = [createSample(60, '8 08:59'), createSample(60, '8 11:00')];

    expect(createBuckets(samples, HOURS)).toEqual([]);
  });
});

describe('sumSamples', () => {
  it('divides a sample between intervals in proportion to time', () => {
    expect(getValues(sumSamples([createSample(400, '8 09:45', '8 10:45')], HOURS))).toEqual([
      100, 300,
    ]);
  });

  it('creates no bucket for the interval at whose start a sample ends', () => {
    expect(sumSamples([createSample(400, '8 09:30', '8 10:00')], HOURS)).toMatchObject([
      FIRST_HOUR,
    ]);
  });
});

describe('sumSessionMinutes', () => {
  it('counts overlapping sessions once', () => {
    const sessions = [parseInterval('8 09:00', '8 09:20'), parseInterval('8 09:10', '8 09:30')];

    expect(getValues(sumSessionMinutes(sessions, HOURS))).toEqual([30]);
  });

  it('clips a session to each interval', () => {
    expect(getValues(sumSessionMinutes([parseInterval('8 08:15', '8 10:15')], HOURS))).toEqual([
      60, 15,
    ]);
  });
});
