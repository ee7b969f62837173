import { pairs, sort, sum } from 'd3-array';
import fc from 'fast-check';

import { getMetric, type MetricKey } from '@/metrics/catalog';
import type { Sample } from '@/metrics/Sample';
import { findSleepDays, getSleepMinutes, type SleepPeriod } from '@/metrics/sleepPeriods';
import { ASLEEP_STAGES } from '@/metrics/sleepTimeline';
import { MINUTE_MS } from '@/time/durations';
import { getUnionMinutes, type Interval } from '@/time/intervals';

import { createInterval } from '../health/sampleFixtures';
import { parseInterval } from '../support/januaryTimes';

const TIME_ZONE = 'Europe/Berlin';
const RANGE = parseInterval('6 00:00', '10 00:00');

function createSample(interval: Interval, overrides?: Partial<Sample>): Sample {
  return {
    ...interval,
    value: getUnionMinutes([interval]),
    sleepStage: 'asleep',
    sourceName: 'Watch',
    isOwn: false,
    ...overrides,
  };
}

function findPeriods(metricKey: MetricKey, samples: Sample[], range = RANGE) {
  const ascendingSamples = sort(samples, (sample) => sample.endTime);
  const sleepDays = findSleepDays(getMetric(metricKey), ascendingSamples, range, TIME_ZONE);
  return sleepDays.map((sleepDay) => sleepDay.period);
}

function getMinutes(metricKey: MetricKey, period: SleepPeriod) {
  return getSleepMinutes(getMetric(metricKey), period) ?? 0;
}

function findDurations(samples: Sample[], range?: Interval) {
  const periods = findPeriods('sleep_duration', samples, range);
  return periods.map((period) => getMinutes('sleep_duration', period));
}

/** Asserts `checkSamples` for arbitrary samples of four sources that start within `startRange`. */
function assertForAnySources(startRange: Interval, checkSamples: (samples: Sample[]) => void) {
  const sampleArbitrary = fc
    .record({
      startMinute: fc.nat(getUnionMinutes([startRange]) - 1),
      durationMinutes: fc.integer({ min: 1, max: 500 }),
      sleepStage: fc.constantFrom('inBed', 'asleep', 'awake', 'light', 'deep', 'rem'),
      sourceName: fc.constantFrom('Watch', 'Ring', 'App', null),
    })
    .map(({ startMinute, durationMinutes, sleepStage, sourceName }) => {
      const startTime = startRange.startTime + startMinute * MINUTE_MS;
      const endTime = startTime + durationMinutes * MINUTE_MS;
      return createSample({ startTime, endTime }, { sleepStage, sourceName });
    });
  const samplesArbitrary = fc.array(sampleArbitrary, { maxLength: 30, size: 'max' });
  fc.assert(fc.property(samplesArbitrary, checkSamples), { seed: 1, numRuns: 500 });
}

describe('for any sources over three days', () => {
  const startRange = parseInterval('6 00:00', '9 00:00');

  it('the deep, REM, light and unstaged minutes add up to the duration', () => {
    assertForAnySources(startRange, (samples) => {
      for (const period of findPeriods('sleep_duration', samples)) {
        const stageMinutes = [
          getMinutes('sleep_deep', period),
          getMinutes('sleep_rem', period),
          getMinutes('sleep_light', period),
          getUnionMinutes(period.segments.filter((segment) => segment.stage === 'asleep')),
        ];
        expect(sum(stageMinutes)).toBe(getMinutes('sleep_duration', period));
      }
    });
  });

  it('no minute of sleep counts twice, within a date or across dates', () => {
    assertForAnySources(startRange, (samples) => {
      const segments = findPeriods('sleep_duration', samples)
        .flatMap((period) => period.segments)
        .filter((segment) => ASLEEP_STAGES.includes(segment.stage));

      expect(sum(findDurations(samples))).toBe(getUnionMinutes(segments));
    });
  });

  it('no minute is both awake and asleep', () => {
    assertForAnySources(startRange, (samples) => {
      const overlappingPairs = findPeriods('sleep_duration', samples)
        .flatMap((period) => pairs(period.segments))
        .filter(([first, second]) => second.startTime < first.endTime);

      expect(overlappingPairs).toEqual([]);
    });
  });

  it('the order in which the sources wrote makes no difference', () => {
    assertForAnySources(startRange, (samples) => {
      expect(findPeriods('sleep_duration', [...samples].reverse())).toEqual(
        findPeriods('sleep_duration', samples),
      );
    });
  });
});

describe('for any sources in one night', () => {
  const startRange = parseInterval('7 22:00', '8 08:00');

  it('time in bed is the union of all samples', () => {
    assertForAnySources(startRange, (samples) => {
      const periods = findPeriods('time_in_bed', samples);

      expect(sum(periods, (period) => getMinutes('time_in_bed', period))).toBe(
        getUnionMinutes(samples),
      );
    });
  });

  it('no minute of sleep is lost unless a source recorded it as awake', () => {
    assertForAnySources(startRange, (allSamples) => {
      const samples = allSamples.filter((sample) => sample.sleepStage !== 'awake');
      const asleepSamples = samples.filter((sample) => sample.sleepStage !== 'inBed');

      expect(sum(findDurations(samples))).toBe(getUnionMinutes(asleepSamples));
    });
  });
});

it('separates sources without a name by their app', () => {
  const samples = [
    createSample(parseInterval('7 23:00', '8 07:00'), { sourceName: null, sourceId: 'com.ring' }),
    createSample(parseInterval('8 03:00', '8 04:00'), {
      sourceName: null,
      sourceId: 'com.alarm',
      sleepStage: 'awake',
    }),
  ];

  expect(findDurations(samples)).toEqual([480]);
});

it('ends the night at 08:00 on the day on which the clocks go back', () => {
  const samples = [
    createSample(createInterval('2027-10-30T22:00+02:00', '2027-10-31T02:00+02:00')),
    createSample(createInterval('2027-10-31T07:30+01:00', '2027-10-31T09:00+01:00')),
  ];
  const day = createInterval('2027-10-31T00:00+02:00', '2027-11-01T00:00+01:00');

  expect(findDurations(samples, day)).toEqual([330]);
});
