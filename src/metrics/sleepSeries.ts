import { createTotalBucket } from './bucketSamples';
import type { MetricDef } from './catalog';
import type { Series, SleepBucket } from './Series';
import { getSleepMinutes, getStageMinutes, type SleepDay, type SleepPeriod } from './sleepPeriods';

/** Returns one bucket for each day on which `metric` has a value. */
export function createSleepBuckets(
  metric: MetricDef,
  sleepDays: readonly SleepDay[],
): SleepBucket[] {
  return sleepDays.flatMap(({ day, period }) => {
    const minutes = getSleepMinutes(metric, period);
    if (minutes === null) return [];
    return {
      ...createTotalBucket(day, minutes),
      stageMinutes: {
        deep: getStageMinutes(period, ['deep']),
        light: getStageMinutes(period, ['light']),
        rem: getStageMinutes(period, ['rem']),
        asleep: getStageMinutes(period, ['asleep']),
      },
    };
  });
}

export function createTimelineSeries(metric: MetricDef, period: SleepPeriod): Series {
  const minutes = getSleepMinutes(metric, period);
  if (minutes === null) return { kind: 'empty' };

  const segments = period.segments.filter(
    (segment) => segment.stage !== 'inBed' || metric.key === 'time_in_bed',
  );
  return {
    kind: 'timeline',
    startTime: Math.min(...segments.map((segment) => segment.startTime)),
    endTime: Math.max(...segments.map((segment) => segment.endTime)),
    segments,
    bedtime: period.startTime,
    wakeTime: period.endTime,
    summary: { min: minutes, max: minutes, average: minutes },
  };
}
