import { z } from 'zod';

import { MINUTE_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { isSameHubValue } from './conversion';
import { type HubValue, hubValueSchema } from './pulledReadings';
import type { BindingSettings } from './settings';
import {
  type ChangeGroup,
  groupChanges,
  PAIRING_WINDOW_MS,
  type SourceChange,
  sourceChangeSchema,
} from './sourceChanges';

/** The hub stores its states every 15 minutes, so a crash restores one of at most that age. */
const MAX_RESTORED_AGE_MS = 15 * MINUTE_MS;
/** Bounds the stored state of a sensor that changes every second. */
export const MAX_REPLACED_VALUE_COUNT = 20;
/** Integrations restore their states while the hub starts, which takes minutes on a small one. */
const MAX_STARTUP_DURATION_MS = 5 * MINUTE_MS;
/** Retained MQTT messages and first polls arrive shortly after the hub has started. */
const MAX_RESTORE_DELAY_MS = MINUTE_MS;

export const sourceStateSchema = z.object({
  /** The entities' current states. A state that is not a number is null. */
  currentValue: hubValueSchema,
  /** Each entity's newest numeric state. */
  lastNumericValue: hubValueSchema,
  /** The values that a crash of the hub can restore, oldest first. */
  replacedValues: z.array(z.object({ hubValue: hubValueSchema, replacedAt: z.number() })),
  measurementTime: z.object({ measuredAt: z.number(), changedAt: z.number() }).nullable(),
  unpairedChanges: z.array(sourceChangeSchema),
});

/** What `detectReadings` needs to continue with the next changes. */
type SourceState = z.infer<typeof sourceStateSchema>;

/** A new value of a binding's entities, or an equal value with a new measurement time. */
export interface SensorReading {
  hubValue: HubValue;
  /** When the hub received the value. */
  changedAt: number;
  /** The time from the binding's time source, else `changedAt`. */
  measuredAt: number;
  /** Whether the sensor had this value shortly before its previous change. */
  isEarlierValue: boolean;
}

const EMPTY_HUB_VALUE: HubValue = { primaryState: null, diastolicState: null };

export function createSourceState(hubValue = EMPTY_HUB_VALUE): SourceState {
  return {
    currentValue: hubValue,
    lastNumericValue: hubValue,
    replacedValues: [],
    measurementTime: null,
    unpairedChanges: [],
  };
}

/** Returns the readings in `changes`, which are all changes after `initialState` up to `endTime`. */
export function detectReadings(
  settings: BindingSettings,
  initialState: SourceState,
  changes: SourceChange[],
  endTime: number,
): { sourceState: SourceState; readings: SensorReading[] } {
  const orderedChanges = [...initialState.unpairedChanges, ...changes].sort(
    (first, second) => first.changedAt - second.changedAt,
  );
  const { groups, unpairedChanges } = groupChanges(settings, orderedChanges, endTime);

  const readings: SensorReading[] = [];
  let state = initialState;
  for (const group of groups) {
    const nextState = applyGroup(state, group);
    if (isNewReading(state, nextState)) {
      readings.push(createReading(state, nextState, group.lastChangedAt));
    }
    state = nextState;
  }
  return { sourceState: { ...state, unpairedChanges }, readings };
}

/** Returns whether a value or a time waits for the other entities of its measurement. */
export function hasUnpairedValue({ unpairedChanges }: SourceState): boolean {
  return unpairedChanges.some((change) => change.role === 'time' || change.state !== null);
}

/** Returns whether the sources had `hubValue` last, or shortly before their last value. */
export function isKnownValue(
  { lastNumericValue, replacedValues }: SourceState,
  hubValue: HubValue,
): boolean {
  const knownValues = [lastNumericValue, ...replacedValues.map((replaced) => replaced.hubValue)];
  return knownValues.some((knownValue) => isSameHubValue(knownValue, hubValue));
}

/** An earlier value is a restored state, and no measurement, if the hub started in this interval. */
export function getRestoreInterval({ changedAt }: SensorReading): Interval {
  return {
    startTime: changedAt - MAX_RESTORE_DELAY_MS,
    endTime: changedAt + MAX_STARTUP_DURATION_MS,
  };
}

function applyGroup(state: SourceState, { changes, lastChangedAt }: ChangeGroup): SourceState {
  const currentValue = { ...state.currentValue };
  let { measurementTime, replacedValues } = state;
  for (const change of changes) {
    if (change.role === 'primary') currentValue.primaryState = change.state;
    if (change.role === 'diastolic') currentValue.diastolicState = change.state;
    if (change.role === 'time' && change.measuredAt !== measurementTime?.measuredAt) {
      measurementTime = { measuredAt: change.measuredAt, changedAt: change.changedAt };
    }
  }

  const lastNumericValue = {
    primaryState: currentValue.primaryState ?? state.lastNumericValue.primaryState,
    diastolicState: currentValue.diastolicState ?? state.lastNumericValue.diastolicState,
  };
  if (!isSameHubValue(lastNumericValue, state.lastNumericValue)) {
    replacedValues = [
      ...replacedValues,
      { hubValue: state.lastNumericValue, replacedAt: lastChangedAt },
    ]
      .filter(({ replacedAt }) => lastChangedAt - replacedAt <= MAX_RESTORED_AGE_MS)
      .slice(-MAX_REPLACED_VALUE_COUNT);
  }
  return { ...state, currentValue, lastNumericValue, replacedValues, measurementTime };
}

function isNewReading(state: SourceState, nextState: SourceState): boolean {
  if (!isSameHubValue(state.lastNumericValue, nextState.lastNumericValue)) return true;
  // The first time of a time source belongs to a value that has already been read.
  const hasNewTime =
    state.measurementTime !== null && nextState.measurementTime !== state.measurementTime;
  return hasNewTime && nextState.currentValue.primaryState !== null;
}

function createReading(
  state: SourceState,
  nextState: SourceState,
  changedAt: number,
): SensorReading {
  const { currentValue, measurementTime } = nextState;
  const previousValueChangedAt = state.replacedValues.at(-1)?.replacedAt ?? 0;
  // A time applies to the values that arrive with it, or else to the first value after it.
  const hasCurrentTime =
    measurementTime !== null &&
    (changedAt - measurementTime.changedAt <= PAIRING_WINDOW_MS ||
      measurementTime.changedAt - previousValueChangedAt > PAIRING_WINDOW_MS);
  const hasLaterTime =
    (measurementTime?.measuredAt ?? 0) > (state.measurementTime?.measuredAt ?? 0);

  return {
    hubValue: currentValue,
    changedAt,
    measuredAt: hasCurrentTime ? Math.min(measurementTime.measuredAt, changedAt) : changedAt,
    isEarlierValue:
      !hasLaterTime &&
      state.replacedValues.some(({ hubValue }) => isSameHubValue(hubValue, currentValue)),
  };
}
