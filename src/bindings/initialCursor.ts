import { getMetric } from '@/metrics/catalog';
import { type Interval, mergeIntervals } from '@/time/intervals';

import { type CatalogValue, convertHubValue, convertToHubValue } from './conversion';
import { createEmptyCursor, type CurrentSource, type Cursor, getLastChangeTime } from './cursor';
import type { HubValue } from './pulledReadings';
import { MAX_WEIGH_IN_GAP_MS, updateReferenceWeight } from './rules/weighIns';
import { createSourceState, MAX_REPLACED_VALUE_COUNT } from './sensorReadings';
import { type BindingSettings, getBindingKind } from './settings';
import { parseSourceChanges, type SourceRole } from './sourceChanges';
import { type NumericState, parseNumericState } from './sourceUnits';

/** What an earlier binding wrote: the interval of all its samples, and the newest one's value. */
export interface EarlierSamples extends Interval, CatalogValue {
  /** The values of all its samples, oldest first. */
  values: CatalogValue[];
}

interface InitialCursorOptions {
  /** The time from which history is read. Null to start with the current states. */
  historyStartTime: number | null;
  /** Deleting a binding, Disconnect and reinstalling lose its cursor, but not its samples. */
  earlierSamples: EarlierSamples | null;
}

/** Returns the cursor for a binding's first pull. */
export function createInitialCursor(
  settings: BindingSettings,
  sources: CurrentSource[],
  { historyStartTime, earlierSamples }: InitialCursorOptions,
): Cursor {
  const cursor = createEmptyCursor(settings);
  const changedAt = getLastChangeTime(sources);
  if (earlierSamples) {
    cursor.excludedIntervals = [getWrittenInterval(settings, sources, earlierSamples, changedAt)];
    if (settings.metricKey === 'weight') {
      cursor.ruleState = updateReferenceWeight({}, earlierSamples);
    }
  }

  const kind = getBindingKind(settings);
  if (historyStartTime !== null && (kind === 'total' || changedAt > historyStartTime)) {
    // With a phone whose clock is ahead, `historyStartTime` would also exclude later changes.
    const earlierHistory = { startTime: 0, endTime: Math.min(historyStartTime - 1, changedAt) };
    cursor.excludedIntervals = mergeIntervals([earlierHistory, ...cursor.excludedIntervals]);
    const startsAfterEarlierSamples = earlierSamples && cursor.excludedIntervals.length === 1;
    if (kind !== 'total' && startsAfterEarlierSamples) {
      cursor.sourceState = createSourceState(convertToHubValue(settings, earlierSamples));
    }
  } else if (kind === 'weighIn' && !settings.timeSource) {
    // A scale's current state can be the value that it reported while the user stepped off.
    cursor.readTimes.primary = changedAt - MAX_WEIGH_IN_GAP_MS;
  } else {
    for (const source of sources) cursor.readTimes[source.role] = source.changedAt;
    // One change time makes the current states one reading, however far apart they changed.
    cursor.sourceState.unpairedChanges = sources
      .flatMap((source) => parseSourceChanges(source, source.entity))
      .map((change) => ({ ...change, changedAt }));
  }

  // A crash of the hub, before or after this pull, can restore a value that is already written.
  const replacedAt = Math.min(changedAt, historyStartTime ?? changedAt);
  cursor.sourceState.replacedValues = (earlierSamples?.values ?? [])
    .slice(-MAX_REPLACED_VALUE_COUNT)
    .map((value) => ({ hubValue: convertToHubValue(settings, value), replacedAt }));
  return cursor;
}

export function getCurrentHubValue(sources: CurrentSource[]): HubValue {
  function findState(role: SourceRole): NumericState | null {
    const entity = sources.find((source) => source.role === role)?.entity;
    return entity ? parseNumericState(entity) : null;
  }
  return { primaryState: findState('primary'), diastolicState: findState('diastolic') };
}

/** Returns the interval of the changes from which `earlierSamples` were written. */
function getWrittenInterval(
  settings: BindingSettings,
  sources: CurrentSource[],
  earlierSamples: EarlierSamples,
  changedAt: number,
): Interval {
  const kind = getBindingKind(settings);
  const startTime = earlierSamples.startTime - 1;
  if (kind === 'total') return { startTime, endTime: earlierSamples.endTime };

  // A restart of the hub gives the value of the newest sample a later time.
  if (isCurrentValue(settings, sources, earlierSamples)) return { startTime, endTime: changedAt };
  // A weigh-in's sample has the time of its first value.
  return {
    startTime,
    endTime: earlierSamples.endTime + (kind === 'weighIn' ? MAX_WEIGH_IN_GAP_MS : 0),
  };
}

function isCurrentValue(
  settings: BindingSettings,
  sources: CurrentSource[],
  sample: CatalogValue,
): boolean {
  const currentValue = convertHubValue(settings, getCurrentHubValue(sources));
  if (currentValue.value === null) return false;
  const tolerance = 10 ** -getMetric(settings.metricKey).decimals / 2;
  return (
    Math.abs(currentValue.value - sample.value) < tolerance &&
    Math.abs((currentValue.diastolicValue ?? 0) - (sample.diastolicValue ?? 0)) < tolerance
  );
}
