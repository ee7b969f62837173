import { getMetric, isInRange } from '@/metrics/catalog';
import { mergeIntervals } from '@/time/intervals';

import { type Binding, createBinding } from './binding';
import { convertHubValue, findSkipReason } from './conversion';
import type { Cursor } from './cursor';
import { type AcceptedReading, mergeUpdates, type PulledReading } from './pulledReadings';
import { createAcceptedReading, type RuleState } from './rules/rule';
import { createCounter } from './rules/totals';
import { checkWeightRatio } from './rules/weighIns';
import { type BindingSettings, getBindingKind, getBoundEntityIds } from './settings';
import { listSources } from './sourceChanges';

interface EditOptions {
  now: number;
  /** Whether the entities that `settings` replace are gone from the hub, as after a rename. */
  isRenamed: boolean;
}

/** Returns the value entities of `binding` that `settings` no longer have in the same role. */
export function listReplacedEntityIds(
  binding: BindingSettings,
  settings: BindingSettings,
): string[] {
  const entityIds = getBoundEntityIds(settings);
  return getBoundEntityIds(binding).filter((entityId, index) => entityId !== entityIds[index]);
}

/** Applies `settings`, and keeps as much of the binding's progress as is still valid. */
export function editBinding(
  binding: Binding,
  settings: BindingSettings,
  { now, isRenamed }: EditOptions,
): Binding {
  const { cursor, disabledAt } = binding;
  if (listReplacedEntityIds(binding, settings).length > 0 && !isRenamed) {
    return createBinding(settings, null);
  }
  if (!cursor) return createBinding(settings, settings.enabled ? binding.historyStartTime : null);

  const [lastReading] = binding.recentReadings;
  const hasSameRule =
    binding.metricKey === settings.metricKey &&
    getBindingKind(binding) === getBindingKind(settings);
  const isConversionEdited = !hasSameConversion(binding, settings);
  if (!hasSameRule || (isConversionEdited && !lastReading)) {
    return createBinding(settings, binding.enabled ? getReadTime(cursor) : null);
  }

  let editedCursor = replaceSources(cursor, binding, settings);
  if (getBindingKind(settings) === 'total') {
    if (isConversionEdited) {
      editedCursor = { ...editedCursor, ruleState: convertCounter(cursor, settings) };
    }
  } else if (lastReading && (isConversionEdited || !hasSameRange(binding, settings))) {
    editedCursor = reviseLastReading(editedCursor, settings, lastReading);
  }
  if (settings.enabled && disabledAt !== null) {
    editedCursor = excludeInterval(editedCursor, disabledAt, now);
  }
  return {
    ...createBinding(settings, null),
    cursor: editedCursor,
    disabledAt: settings.enabled ? null : (disabledAt ?? now),
    recentReadings: binding.recentReadings,
    unloggedReadings: binding.unloggedReadings,
  };
}

/** Returns the sample that "Save anyway" writes for `reading`, or null when it is not offered. */
export function createOverride(
  settings: BindingSettings,
  reading: PulledReading,
): AcceptedReading | null {
  const { value } = reading;
  // A total's next accepted value includes what was skipped.
  if (reading.status !== 'skipped' || value === null || getBindingKind(settings) === 'total') {
    return null;
  }

  const { metricKey } = settings;
  const { code } = reading.skipReason;
  const isLowOxygen =
    code === 'outOfRange' &&
    metricKey === 'blood_oxygen' &&
    value > 0 &&
    isInRange(value, getMetric(metricKey).plausibleRange);
  if (code !== 'outsideAcceptedRange' && code !== 'weightJump' && !isLowOxygen) return null;
  return { ...createAcceptedReading(metricKey, { ...reading, value }, reading), isOverride: true };
}

/** Records that the result of `createOverride` was written. */
export function recordOverride(binding: Binding, sample: AcceptedReading): Binding {
  return {
    ...binding,
    cursor: binding.cursor && setLastSample(binding.cursor, sample),
    recentReadings: binding.recentReadings.map((reading) =>
      reading.id === sample.id ? sample : reading,
    ),
  };
}

/** Makes the rule continue from `sample`, unless it has a newer one. */
function setLastSample(cursor: Cursor, sample: AcceptedReading): Cursor {
  const { lastSample, acceptedWeighIn, skippedWeighIn } = cursor.ruleState;
  if (lastSample && lastSample.endTime > sample.endTime) return cursor;

  const weighIn = [acceptedWeighIn, skippedWeighIn].find(
    (candidate) => candidate?.id === sample.id,
  );
  const ruleState = {
    ...cursor.ruleState,
    lastSample: sample,
    acceptedWeighIn: weighIn && { ...weighIn, highestValue: sample.value },
  };
  return { ...cursor, ruleState };
}

function hasSameConversion(first: BindingSettings, second: BindingSettings): boolean {
  return (
    first.sourceUnit === second.sourceUnit &&
    first.factor === second.factor &&
    first.offset === second.offset
  );
}

function hasSameRange(first: BindingSettings, second: BindingSettings): boolean {
  return (
    first.acceptedRange?.min === second.acceptedRange?.min &&
    first.acceptedRange?.max === second.acceptedRange?.max
  );
}

/** Returns the time of the newest change that was processed or excluded from the start. */
function getReadTime({ readTimes, excludedIntervals }: Cursor): number {
  const earlierHistory = excludedIntervals.find(({ startTime }) => startTime === 0);
  return Math.max(...Object.values(readTimes), earlierHistory?.endTime ?? 0);
}

function excludeInterval(cursor: Cursor, startTime: number, endTime: number): Cursor {
  return {
    ...cursor,
    excludedIntervals: mergeIntervals([...cursor.excludedIntervals, { startTime, endTime }]),
  };
}

/** The hub moves a renamed entity's history to its new ID, so a new source continues there. */
function replaceSources(
  cursor: Cursor,
  binding: BindingSettings,
  settings: BindingSettings,
): Cursor {
  const entityIds = listSources(binding).map(({ entityId }) => entityId);
  const newSources = listSources(settings).filter(({ entityId }) => !entityIds.includes(entityId));
  if (newSources.length === 0) return cursor;

  const readTimes = { ...cursor.readTimes };
  for (const { role } of newSources) readTimes[role] = 0;
  // The provisional samples of the previous entity stay, because its history cannot confirm them.
  const pendingUpdates = cursor.pendingUpdates.filter(({ status }) => status !== 'retracted');
  return { ...excludeInterval(cursor, 0, getReadTime(cursor)), readTimes, pendingUpdates };
}

/** Converts and checks `reading` with the edited settings, which corrects or adds its sample. */
function reviseLastReading(
  cursor: Cursor,
  settings: BindingSettings,
  reading: PulledReading,
): Cursor {
  const catalogValue = convertHubValue(settings, reading.hubValue);
  if (catalogValue.value === null || findSkipReason(settings, catalogValue)) return cursor;
  if (
    reading.status === 'skipped' &&
    checkWeightRatio(settings, cursor.ruleState, catalogValue.value)
  ) {
    return cursor;
  }

  const sample = createAcceptedReading(
    settings.metricKey,
    { hubValue: reading.hubValue, ...catalogValue },
    reading,
  );
  return {
    ...setLastSample(cursor, sample),
    pendingUpdates: mergeUpdates([...cursor.pendingUpdates, sample]),
  };
}

function convertCounter({ sourceState, ruleState }: Cursor, settings: BindingSettings): RuleState {
  const { value } = convertHubValue(settings, sourceState.lastNumericValue);
  return value !== null && ruleState.counter
    ? { counter: createCounter(value, ruleState.counter.changedAt) }
    : {};
}
