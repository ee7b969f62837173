import type { Interval } from '@/time/intervals';

import { convertHubValue } from './conversion';
import { mergeUpdates, type ReadingUpdate } from './pulledReadings';
import { applyMeasurementRule } from './rules/measurements';
import {
  createSkippedReading,
  type Rule,
  type RuleContext,
  type RuleResult,
  type RuleState,
} from './rules/rule';
import { applySleepRule } from './rules/sleep';
import { applyAmountRule, applyTotalRule } from './rules/totals';
import { applyWeighInRule } from './rules/weighIns';
import { getRestoreInterval, type SensorReading } from './sensorReadings';
import { type BindingKind, getBindingKind } from './settings';

const RULES: Record<BindingKind, Rule> = {
  weighIn: applyWeighInRule,
  measurement: applyMeasurementRule,
  total: applyTotalRule,
  amount: applyAmountRule,
  sleep: applySleepRule,
};

interface DerivationContext extends RuleContext {
  hubStartTimes: number[];
  /** A reading after the start and up to the end of one of these changes only the rule's state. */
  excludedIntervals: Interval[];
}

/** Applies the binding's rule to `readings`. The result has one update for each reading ID. */
export function deriveUpdates(
  initialState: RuleState,
  readings: SensorReading[],
  context: DerivationContext,
): RuleResult {
  const updates: ReadingUpdate[] = [];
  let state = initialState;
  for (const reading of readings) {
    const result = applyRule(state, reading, context);
    state = result.state;
    if (!isExcluded(reading, context.excludedIntervals)) updates.push(...result.updates);
  }
  return { state, updates: mergeUpdates(updates) };
}

function applyRule(
  state: RuleState,
  reading: SensorReading,
  context: DerivationContext,
): RuleResult {
  const kind = getBindingKind(context.settings);
  const isRestored = isRestoredState(reading, context.hubStartTimes);
  if (isRestored && kind !== 'total') return { state, updates: [] };

  const conversionResult = convertHubValue(context.settings, reading.hubValue);
  if (conversionResult.value === null) {
    const update = createSkippedReading({ ...reading, value: null }, conversionResult.skipReason);
    return { state, updates: [update] };
  }
  return RULES[kind](state, { ...reading, ...conversionResult, isRestored }, context);
}

function isRestoredState(reading: SensorReading, hubStartTimes: number[]): boolean {
  if (!reading.isEarlierValue) return false;
  const { startTime, endTime } = getRestoreInterval(reading);
  return hubStartTimes.some((time) => time >= startTime && time < endTime);
}

function isExcluded({ changedAt }: SensorReading, intervals: Interval[]): boolean {
  return intervals.some(({ startTime, endTime }) => changedAt > startTime && changedAt <= endTime);
}
