import { getCachedDayStart } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import {
  checkAcceptedRange,
  checkPlausibleRange,
  findSkipReason,
  roundCatalogValue,
} from '../conversion';
import type { AcceptedReading, SkipReason } from '../pulledReadings';
import type { BindingSettings } from '../settings';
import {
  type ConvertedReading,
  type Counter,
  createAcceptedReading,
  createSkippedReading,
  type RuleContext,
  type RuleResult,
  type RuleState,
} from './rule';

/** A fall to below this fraction of the previous value is a reset at any time of day. */
const RESET_FRACTION = 0.1;
/** A value that returns within this time shows that the sensor failed briefly and did not reset. */
const RETURN_WINDOW_MS = HOUR_MS;
/** After this many increases the sensor is counting again, as a treadmill in its second session. */
const RESET_CONFIRMATION_COUNT = 5;

/** For a sensor whose every value is one amount. */
export function applyAmountRule(
  state: RuleState,
  reading: ConvertedReading,
  { settings }: RuleContext,
): RuleResult {
  if (reading.value === 0) return { state, updates: [] };
  const { measuredAt } = reading;
  const skipReason = findSkipReason(settings, reading);
  const update = skipReason
    ? createSkippedReading(reading, skipReason)
    : createAcceptedReading(settings.metricKey, reading, { id: measuredAt, endTime: measuredAt });
  return { state, updates: [update] };
}

/** For a sensor that counts up: each increase is a sample, and the first value is the baseline. */
export function applyTotalRule(
  state: RuleState,
  reading: ConvertedReading,
  context: RuleContext,
): RuleResult {
  const skipReason = checkCounterValue(context.settings, reading.value);
  if (skipReason) return { state, updates: [createSkippedReading(reading, skipReason)] };

  const { counter, lastReset } = state;
  if (!counter) {
    return { state: { counter: createCounter(reading.value, reading.changedAt) }, updates: [] };
  }

  if (lastReset && isReturnAfterReset(lastReset, reading)) {
    const { previousCounter, samples } = lastReset;
    const result = countChange({ counter: previousCounter }, previousCounter, reading, context);
    const retractions = samples.map(({ id }) => ({ status: 'retracted' as const, id }));
    return { state: result.state, updates: [...retractions, ...result.updates] };
  }
  // A sensor that counts on from an outlier has a new scale, and the outlier is its baseline.
  if (
    state.outlierValue !== undefined &&
    reading.value > state.outlierValue &&
    state.outlierValue > counter.value
  ) {
    const outlierCounter = createCounter(state.outlierValue, counter.changedAt);
    return countChange({ counter: outlierCounter }, outlierCounter, reading, context);
  }
  return countChange(state, counter, reading, context);
}

export function createCounter(value: number, changedAt: number): Counter {
  return { value, changedAt, highestValue: value };
}

/** A counter that never resets exceeds the plausible range, which thus limits only its increases. */
function checkCounterValue(
  { metricKey, acceptedRange }: BindingSettings,
  value: number,
): SkipReason | null {
  return value > 0
    ? checkAcceptedRange(acceptedRange, value)
    : checkPlausibleRange(metricKey, value);
}

function isReturnAfterReset(
  { resetAt, previousCounter }: NonNullable<RuleState['lastReset']>,
  { value, changedAt, isRestored }: ConvertedReading,
): boolean {
  return value >= previousCounter.value && (changedAt - resetAt <= RETURN_WINDOW_MS || isRestored);
}

function isReset(counter: Counter, reading: ConvertedReading, dayStart: number): boolean {
  const isFirstChangeOfDate = counter.changedAt < dayStart && !reading.isRestored;
  return reading.value < counter.value * (isFirstChangeOfDate ? 1 : RESET_FRACTION);
}

function countChange(
  state: RuleState,
  previousCounter: Counter,
  reading: ConvertedReading,
  { settings, timeZone }: RuleContext,
): RuleResult {
  const { value, changedAt } = reading;
  const dayStart = getCachedDayStart(changedAt, timeZone, 0);
  const hasReset = isReset(previousCounter, reading, dayStart);
  const baseline = hasReset ? 0 : previousCounter.highestValue;
  const increase = roundCatalogValue(Math.max(value - baseline, 0));

  const skipReason = checkPlausibleRange(settings.metricKey, increase);
  if (skipReason) {
    const update = createSkippedReading({ ...reading, value: increase }, skipReason);
    return { state: { ...state, outlierValue: value }, updates: [update] };
  }

  // A restored or returning value must not use up the date's first change.
  const isChange = !reading.isRestored && value !== previousCounter.value;
  const counter = {
    value,
    changedAt: isChange ? changedAt : previousCounter.changedAt,
    highestValue: Math.max(value, baseline),
  };
  const lastReset = hasReset
    ? { resetAt: changedAt, previousCounter, samples: [] }
    : state.lastReset;
  if (increase === 0) return { state: { counter, lastReset }, updates: [] };

  const sample = createAcceptedReading(
    settings.metricKey,
    { ...reading, value: increase },
    { id: changedAt, endTime: changedAt },
  );
  // A session, such as mindful minutes, keeps the start that its length gives it.
  if (sample.startTime === changedAt) {
    sample.startTime = Math.max(previousCounter.changedAt, dayStart);
  }
  return {
    state: { counter, lastReset: addSampleToReset(lastReset, sample) },
    updates: [sample],
  };
}

/** Returns undefined once the reset is confirmed. */
function addSampleToReset(
  reset: RuleState['lastReset'],
  sample: AcceptedReading,
): RuleState['lastReset'] {
  if (!reset) return undefined;
  const samples = [...reset.samples, sample];
  return samples.length < RESET_CONFIRMATION_COUNT ? { ...reset, samples } : undefined;
}
