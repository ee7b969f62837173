import type { Measurement } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import type { LastSample } from '@/stores/bindingStore';
import { getDayStart } from '@/time/days';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

/** A scale reports several values while it settles. */
const SETTLING_WINDOW_MS = MINUTE_MS;

/** An accepted value from the hub, with what is needed to turn it into a sample. */
export interface PulledValue {
  metric: MetricDef;
  sourceKey: string;
  value: number;
  diastolicValue?: number;
  changedAt: number;
  /** The time zone whose midnight resets a total. */
  timeZone: string;
}

/** Zero from a total's or a sleep sensor marks the start of a new period, and is not written. */
export function isSensorReset({ metric, value }: Pick<PulledValue, 'metric' | 'value'>): boolean {
  return value === 0 && metric.aggregation !== 'latest';
}

/** Equal at the metric's precision, so that 72.5 kg shown as 159.84 lb is not a new value. */
export function isSameValue(
  pulled: PulledValue,
  previous: Pick<LastSample, 'value' | 'diastolicValue'>,
): boolean {
  const tolerance = 10 ** -pulled.metric.decimals / 2;
  const diastolicDifference = (pulled.diastolicValue ?? 0) - (previous.diastolicValue ?? 0);
  return (
    Math.abs(pulled.value - previous.value) < tolerance && Math.abs(diastolicDifference) < tolerance
  );
}

function getStartTime({ metric, value, timeZone }: PulledValue, endTime: number): number {
  if (metric.kind === 'category') return endTime - Math.round(value * MINUTE_MS);
  return metric.aggregation === 'daily_sum' ? getDayStart(endTime, timeZone) : endTime;
}

/** Returns whether `pulled` is a later value of the measurement that `previous` holds. */
function isContinuation(pulled: PulledValue, previous: LastSample): boolean {
  switch (pulled.metric.aggregation) {
    case 'latest':
      return Math.abs(pulled.changedAt - previous.endTime) <= SETTLING_WINDOW_MS;
    case 'daily_sum':
      return (
        getDayStart(pulled.changedAt, pulled.timeZone) ===
        getDayStart(previous.endTime, pulled.timeZone)
      );
    case 'sleep_session':
      return getStartTime(pulled, pulled.changedAt) < previous.endTime;
  }
}

/** Returns the record of the sample to write. It has the identifier of `previous` to replace it. */
export function planSample(
  pulled: PulledValue,
  previous: LastSample | undefined,
  now: number,
): LastSample {
  const { metric, sourceKey, value, diastolicValue, changedAt } = pulled;
  // A total is identified by its day, so that it stays one sample after Disconnect or a reinstall.
  const identifyingTime =
    metric.aggregation === 'daily_sum' ? getDayStart(changedAt, pulled.timeZone) : changedAt;
  const newSample: LastSample = {
    sourceKey,
    syncIdentifier: `${sourceKey}:${identifyingTime}`,
    // Derived from the time, so that it also exceeds the versions of an earlier installation.
    syncVersion: Math.max(Math.floor(now / SECOND_MS), (previous?.syncVersion ?? 0) + 1),
    endTime: changedAt,
    value,
    diastolicValue,
    confirmedAt: changedAt,
    isWritten: false,
  };
  if (!previous) return newSample;

  const isRewrite = changedAt === previous.confirmedAt || isSameValue(pulled, previous);
  if (!isRewrite && !isContinuation(pulled, previous)) return newSample;
  const keepsEndTime = isRewrite || metric.aggregation === 'latest';
  return {
    ...newSample,
    syncIdentifier: previous.syncIdentifier,
    endTime: keepsEndTime ? previous.endTime : changedAt,
  };
}

/** Returns what the health store receives for `sample`. It is never dated after `now`. */
export function createMeasurement(
  pulled: PulledValue,
  sample: LastSample,
  now: number,
): Measurement {
  const endTime = Math.min(sample.endTime, now);
  return {
    value: pulled.value,
    diastolicValue: pulled.diastolicValue,
    startTime: getStartTime(pulled, endTime),
    endTime,
  };
}
