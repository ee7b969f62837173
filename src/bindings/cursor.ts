import { z } from 'zod';

import type { EntityState } from '@/hub/entityState';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { readingUpdateSchema } from './pulledReadings';
import { ruleStateSchema } from './rules/rule';
import { createSourceState, sourceStateSchema } from './sensorReadings';
import { type BindingSettings, getSourceKey } from './settings';
import {
  parseSourceChanges,
  type Source,
  type SourceChange,
  sourceChangeSchema,
  sourceRoleSchema,
} from './sourceChanges';

/**
 * The hub's records can be incomplete for this long. The recorder commits its rows up to minutes
 * late, and a starting hub restores states before it logs the start.
 */
export const MAX_RECORDER_DELAY_MS = 5 * MINUTE_MS;

const INITIAL_INTERVAL_MS = HOUR_MS;
const MIN_INTERVAL_MS = MINUTE_MS;
/** A sensor that changes every second yields a response of about 10 MB in this time. */
const MAX_INTERVAL_MS = 8 * HOUR_MS;
const MAX_INTERVAL_GROWTH = 4;
const TARGET_CHANGE_COUNT = 4000;

export const cursorSchema = z.object({
  /** The start of each sync identifier. It stays when the entity is renamed. */
  identifierPrefix: z.string(),
  /** For each source, the hub's time up to which every change has been processed. */
  readTimes: z.record(sourceRoleSchema, z.number()),
  /** The phone's time of a pull that left no change unread. */
  caughtUpAt: z.number(),
  /** The length of the next history request, which follows how often the sources change. */
  intervalMs: z.number(),
  /** The times whose readings are not saved, such as those while the binding was off. */
  excludedIntervals: z.array(z.object({ startTime: z.number(), endTime: z.number() })),
  /** The known changes after `readTimes`. Their samples are provisional until history is read. */
  observedChanges: z.array(sourceChangeSchema),
  sourceState: sourceStateSchema,
  ruleState: ruleStateSchema,
  /** Applied at the end of a pull, unless that pull has a newer update with the same ID. */
  pendingUpdates: z.array(readingUpdateSchema),
  /** The readings whose update was started but not recorded, so that their sample is unknown. */
  unconfirmedIds: z.array(z.number()),
});

/** A binding's position in its sources' history, with all that is needed to continue from there. */
export type Cursor = z.infer<typeof cursorSchema>;

/** A source with its current state. */
export interface CurrentSource extends Source {
  entity: EntityState;
  changedAt: number;
}

export interface HistoryInterval extends Interval {
  /** Whether excluded history before `startTime` is left unread. */
  followsGap: boolean;
}

export function createEmptyCursor(settings: BindingSettings): Cursor {
  return {
    identifierPrefix: getSourceKey(settings),
    readTimes: { primary: 0, diastolic: 0, time: 0 },
    caughtUpAt: 0,
    intervalMs: INITIAL_INTERVAL_MS,
    excludedIntervals: [],
    observedChanges: [],
    sourceState: createSourceState(),
    ruleState: {},
    pendingUpdates: [],
    unconfirmedIds: [],
  };
}

export function getLastChangeTime(sources: CurrentSource[]): number {
  return Math.max(...sources.map(({ changedAt }) => changedAt));
}

export function listUnreadSources(
  { readTimes }: Cursor,
  sources: CurrentSource[],
): CurrentSource[] {
  return sources.filter(({ role, changedAt }) => changedAt !== readTimes[role]);
}

/** Adds the unread current states to the cursor, and corrects stored times that are in the future. */
export function observeSources(cursor: Cursor, sources: CurrentSource[], now: number): Cursor {
  const readTimes = { ...cursor.readTimes };
  let { observedChanges } = cursor;
  for (const source of listUnreadSources(cursor, sources)) {
    readTimes[source.role] = Math.min(readTimes[source.role], source.changedAt - 1);
    observedChanges = [
      ...observedChanges.filter(
        ({ role, changedAt }) => !hasRole(source, role) || changedAt < source.changedAt,
      ),
      ...parseSourceChanges(source, source.entity),
    ];
  }
  const sourceReadTimes = sources.map(({ role }) => readTimes[role]);
  // The phone's clock can be behind the hub's.
  const latestTime = Math.max(now, getLastChangeTime(sources));
  return {
    ...cursor,
    readTimes,
    observedChanges,
    caughtUpAt: cursor.caughtUpAt > now ? 0 : cursor.caughtUpAt,
    excludedIntervals: cursor.excludedIntervals
      .filter(({ endTime }) => endTime >= Math.min(...sourceReadTimes))
      .map(({ startTime, endTime }) => ({
        startTime,
        endTime: endTime > latestTime ? Math.max(startTime, ...sourceReadTimes) : endTime,
      })),
  };
}

function hasRole(source: Source, role: SourceChange['role']): boolean {
  return role === source.role || (role === 'time' && source.timeAttributeName !== undefined);
}

/** Returns the oldest interval of unread history, or null when there is none. */
export function getNextInterval(cursor: Cursor, sources: CurrentSource[]): HistoryInterval | null {
  const unreadSources = listUnreadSources(cursor, sources);
  if (unreadSources.length === 0) return null;

  const readTime = Math.min(...unreadSources.map(({ role }) => cursor.readTimes[role]));
  const gap = cursor.excludedIntervals.find(
    ({ startTime, endTime }) => startTime <= readTime && endTime - readTime > MAX_INTERVAL_MS,
  );
  const startTime = gap?.endTime ?? readTime;
  // The sources did not change before `caughtUpAt`, so that time adds no rows to the response.
  const endTime = Math.max(startTime, cursor.caughtUpAt) + cursor.intervalMs;
  // Only the row of the current state shows that the recorder has committed those shortly before it.
  const lastChangedAt = getLastChangeTime(unreadSources);
  const isLastInterval = endTime + MAX_RECORDER_DELAY_MS >= lastChangedAt;
  return {
    startTime,
    endTime: isLastInterval ? Math.max(endTime, lastChangedAt) : endTime,
    followsGap: gap !== undefined,
  };
}

/**
 * Moves the cursor to the end of `interval`. Returns the changes to process: `recordedChanges`, and
 * the observed ones that the hub has not recorded.
 */
export function advanceCursor(
  cursor: Cursor,
  sources: CurrentSource[],
  { endTime, followsGap }: HistoryInterval,
  recordedChanges: SourceChange[],
): { cursor: Cursor; changes: SourceChange[] } {
  const readTimes = { ...cursor.readTimes };
  for (const { role, changedAt } of sources) {
    readTimes[role] = Math.max(readTimes[role], Math.min(endTime, changedAt));
  }
  const unrecordedChanges = cursor.observedChanges.filter(
    ({ role, changedAt }) =>
      !recordedChanges.some((change) => change.changedAt === changedAt && change.role === role),
  );
  const changes = [...recordedChanges, ...unrecordedChanges];
  const growth = Math.min(TARGET_CHANGE_COUNT / recordedChanges.length, MAX_INTERVAL_GROWTH);
  // The last interval ends at the current state, so its row count says nothing about a full one.
  const isFullInterval = sources.some(({ changedAt }) => changedAt > endTime);

  return {
    changes: changes.filter(({ changedAt }) => changedAt <= endTime),
    cursor: {
      ...(followsGap ? clearCounter(cursor) : cursor),
      readTimes,
      intervalMs: isFullInterval ? clampInterval(cursor.intervalMs * growth) : INITIAL_INTERVAL_MS,
      observedChanges: changes.filter(({ changedAt }) => changedAt > endTime),
    },
  };
}

/** What a total counted during a gap is unknown, so its next state is a new baseline. */
function clearCounter(cursor: Cursor): Cursor {
  return cursor.ruleState.counter
    ? { ...cursor, sourceState: createSourceState(), ruleState: {} }
    : cursor;
}

/** Shortens the next history request, after one that failed or timed out. */
export function shortenInterval(cursor: Cursor): Cursor {
  return { ...cursor, intervalMs: clampInterval(cursor.intervalMs / MAX_INTERVAL_GROWTH) };
}

function clampInterval(intervalMs: number): number {
  return Math.round(Math.min(Math.max(intervalMs, MIN_INTERVAL_MS), MAX_INTERVAL_MS));
}
