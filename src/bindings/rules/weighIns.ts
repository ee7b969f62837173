import { isInRange, type MetricKey } from '@/metrics/catalog';
import { MINUTE_MS } from '@/time/durations';

import { findSkipReason } from '../conversion';
import type { SkipReason } from '../pulledReadings';
import type { BindingSettings } from '../settings';
import {
  type ConvertedReading,
  createAcceptedReading,
  createSkippedReading,
  type RuleContext,
  type RuleResult,
  type RuleState,
  type WeighIn,
} from './rule';

/** A scale reports several values while it settles. */
export const MAX_WEIGH_IN_GAP_MS = MINUTE_MS;
/** A value below this fraction of a weigh-in's highest comes from stepping on or off. */
const MIN_SETTLED_FRACTION = 0.8;
/** An empty scale drifts around 0. */
const MAX_IDLE_WEIGHT_KG = 2;
/** A weight that differs from the user's by more than this factor is a pet's or a bag's. */
const MAX_WEIGHT_RATIO = 2;
/** A lower sample is not the user's weight. As the reference it would skip every real weigh-in. */
const MIN_REFERENCE_WEIGHT_KG = 20;

export function applyWeighInRule(
  previousState: RuleState,
  reading: ConvertedReading,
  { settings }: RuleContext,
): RuleResult {
  if (isIdleValue(settings.metricKey, reading.value)) return { state: previousState, updates: [] };

  const state = closeEndedWeighIns(previousState, reading.measuredAt);
  const skipReason =
    findSkipReason(settings, reading) ?? checkWeightRatio(settings, state, reading.value);
  return skipReason
    ? skipValue(state, reading, skipReason)
    : acceptValue(state, reading, settings.metricKey);
}

/** Compares `value` with the user's last weight, unless an accepted range identifies the user. */
export function checkWeightRatio(
  { metricKey, acceptedRange }: BindingSettings,
  { referenceWeight }: RuleState,
  value: number,
): SkipReason | null {
  if (metricKey !== 'weight' || acceptedRange || !referenceWeight) return null;
  const range = {
    min: referenceWeight.value / MAX_WEIGHT_RATIO,
    max: referenceWeight.value * MAX_WEIGHT_RATIO,
  };
  return isInRange(value, range) ? null : { code: 'weightJump' };
}

/** Makes `sample` the user's last weight, unless the state has a newer one. */
export function updateReferenceWeight(
  state: RuleState,
  { value, endTime }: { value: number; endTime: number },
): RuleState {
  const isNewer = endTime >= (state.referenceWeight?.endTime ?? 0);
  return isNewer && value >= MIN_REFERENCE_WEIGHT_KG
    ? { ...state, referenceWeight: { value, endTime } }
    : state;
}

function isIdleValue(metricKey: MetricKey, value: number): boolean {
  return metricKey === 'weight' ? value < MAX_IDLE_WEIGHT_KG : value === 0;
}

function isSettled(value: number, highestValue: number): boolean {
  return value >= highestValue * MIN_SETTLED_FRACTION;
}

function closeEndedWeighIns(state: RuleState, time: number): RuleState {
  const keepIfOpen = (weighIn: WeighIn | undefined): WeighIn | undefined =>
    weighIn && Math.abs(time - weighIn.lastValueTime) <= MAX_WEIGH_IN_GAP_MS ? weighIn : undefined;
  const nextState = {
    ...state,
    acceptedWeighIn: keepIfOpen(state.acceptedWeighIn),
    skippedWeighIn: keepIfOpen(state.skippedWeighIn),
  };
  return state.lastSample && !nextState.acceptedWeighIn
    ? updateReferenceWeight(nextState, state.lastSample)
    : nextState;
}

/** Adds `reading` to `weighIn`, or starts a weigh-in with the ID `newId`. */
function extendWeighIn(
  weighIn: WeighIn | undefined,
  reading: ConvertedReading,
  newId: number,
): WeighIn {
  return {
    id: weighIn?.id ?? newId,
    lastValueTime: reading.measuredAt,
    highestValue: Math.max(weighIn?.highestValue ?? reading.value, reading.value),
  };
}

function acceptValue(
  state: RuleState,
  reading: ConvertedReading,
  metricKey: MetricKey,
): RuleResult {
  // Values that were skipped while the user stepped on are replaced, by reusing their ID.
  const { skippedWeighIn } = state;
  const replacesSkip =
    skippedWeighIn !== undefined &&
    !state.acceptedWeighIn &&
    !isSettled(skippedWeighIn.highestValue, reading.value);
  const newId = replacesSkip ? skippedWeighIn.id : reading.measuredAt;
  const acceptedWeighIn = extendWeighIn(state.acceptedWeighIn, reading, newId);
  const nextState = {
    ...state,
    acceptedWeighIn,
    skippedWeighIn: replacesSkip ? undefined : skippedWeighIn,
  };
  if (!isSettled(reading.value, acceptedWeighIn.highestValue)) {
    return { state: nextState, updates: [] };
  }

  const replacedSample = state.acceptedWeighIn && state.lastSample;
  const lastSample = createAcceptedReading(
    metricKey,
    reading,
    replacedSample ?? { id: newId, endTime: reading.measuredAt },
  );
  return { state: { ...nextState, lastSample }, updates: [lastSample] };
}

/** Skipped values form weigh-ins too, so that another person's weigh-in is one skipped reading. */
function skipValue(
  state: RuleState,
  reading: ConvertedReading,
  skipReason: SkipReason,
): RuleResult {
  const isSteppingOff =
    state.acceptedWeighIn && !isSettled(reading.value, state.acceptedWeighIn.highestValue);
  if (isSteppingOff) return { state, updates: [] };

  const skippedWeighIn = extendWeighIn(state.skippedWeighIn, reading, reading.changedAt);
  const isReported = !state.skippedWeighIn || isSettled(reading.value, skippedWeighIn.highestValue);
  const update = { ...createSkippedReading(reading, skipReason), id: skippedWeighIn.id };
  return { state: { ...state, skippedWeighIn }, updates: isReported ? [update] : [] };
}
