import {
  advanceCursor,
  type CurrentSource,
  type Cursor,
  getLastChangeTime,
  getNextInterval,
  type HistoryInterval,
  listUnreadSources,
  MAX_RECORDER_DELAY_MS,
} from '@/bindings/cursor';
import { deriveUpdates } from '@/bindings/derivation';
import { getCurrentHubValue } from '@/bindings/initialCursor';
import type { ReadingUpdate } from '@/bindings/pulledReadings';
import {
  detectReadings,
  getRestoreInterval,
  isKnownValue,
  type SensorReading,
} from '@/bindings/sensorReadings';
import type { BindingSettings } from '@/bindings/settings';
import {
  getChangeTime,
  listSources,
  parseSourceChanges,
  type SourceChange,
  type SourceRole,
} from '@/bindings/sourceChanges';
import type { EntityState } from '@/hub/entityState';
import type { HistoryQuery, HubClient } from '@/hub/hubClient';
import { HubError, requireHubError } from '@/hub/HubError';
import { getMetric } from '@/metrics/catalog';
import type { Clock } from '@/time/clock';
import { isSupportedTimeZone } from '@/time/days';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { mergeIntervals } from '@/time/intervals';

/** These two end a pull within seconds. The next pull continues at its cursor. */
const MAX_CHANGE_COUNT = 20_000;
const MAX_INTERVAL_COUNT = 100;
/** Logbook intervals that are closer than this share a request. */
const MAX_LOGBOOK_GAP_MS = HOUR_MS;

/** The default of the recorder's `purge_keep_days`. */
export const DEFAULT_RETENTION_DAY_COUNT = 10;

export type SourceClient = Pick<
  HubClient,
  'getState' | 'getConfig' | 'getHistory' | 'getStartTimes'
>;

/** What stays the same during one pull, or one preview, of a binding. */
export interface FetchContext {
  client: SourceClient;
  settings: BindingSettings;
  sources: CurrentSource[];
  /** The phone's time before `sources` were requested. */
  now: number;
  /** Resolves with the time zone for the binding's rule, after at most one request. */
  getTimeZone: () => Promise<string>;
  signal: AbortSignal;
}

type RequestContext = Pick<FetchContext, 'client' | 'settings' | 'signal'>;

/** The updates of some changes, and the cursor after them. */
export interface FetchResult {
  cursor: Cursor;
  updates: ReadingUpdate[];
}

/** Requests the current states. `context` is null when the hub lacks one of the entities. */
export async function fetchSources(
  client: SourceClient,
  clock: Clock,
  settings: BindingSettings,
  signal: AbortSignal,
): Promise<{ context: FetchContext | null; missingRoles: SourceRole[] }> {
  const now = clock.getTime();
  const sources: CurrentSource[] = [];
  const missingRoles: SourceRole[] = [];
  for (const source of listSources(settings)) {
    const entity = await client.getState(source.entityId, signal);
    if (entity) sources.push({ ...source, entity, changedAt: getChangeTime(source, entity) });
    else missingRoles.push(source.role);
  }
  if (missingRoles.length > 0) return { context: null, missingRoles };

  // Only totals and sleep depend on the hub's dates.
  const usesDates = getMetric(settings.metricKey).aggregation !== 'latest';
  let timeZone = usesDates ? undefined : Promise.resolve(clock.getTimeZone());
  const getTimeZone = (): Promise<string> =>
    (timeZone ??= fetchTimeZone({ client, settings, signal }, clock));
  return { context: { client, settings, sources, now, getTimeZone, signal }, missingRoles };
}

/** Returns the phone's time zone when a proxy blocks the hub's, or the phone does not support it. */
async function fetchTimeZone(context: RequestContext, clock: Clock): Promise<string> {
  const config = await fetchUnlessBlocked(context, context.client.getConfig(context.signal));
  return config && isSupportedTimeZone(config.timeZone) ? config.timeZone : clock.getTimeZone();
}

/**
 * Resolves with null when a proxy refuses `request` but passes a request for the binding's state.
 * A proxy that refuses both has lost its connection to the hub, and that failure is retried.
 */
async function fetchUnlessBlocked<Result>(
  { client, settings, signal }: RequestContext,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (requireHubError(error).code !== 'proxyRefused') throw error;
    await client.getState(settings.entityId, signal);
    return null;
  }
}

/**
 * Reads the unread history oldest first, and passes each interval's result to `handleResult`, which
 * returns the cursor to continue from. Resolves with false when it leaves history for another pull.
 */
export async function fetchHistory(
  context: FetchContext,
  initialCursor: Cursor,
  handleResult: (result: FetchResult) => Cursor | Promise<Cursor>,
): Promise<boolean> {
  const { sources, now } = context;
  let cursor = initialCursor;
  let changeCount = 0;
  for (let index = 0; index < MAX_INTERVAL_COUNT && changeCount < MAX_CHANGE_COUNT; index += 1) {
    if (context.signal.aborted) throw new HubError('cancelled');
    const interval = getNextInterval(cursor, sources);
    if (!interval) {
      await handleResult(await processChanges(context, cursor, [], now));
      return true;
    }

    const { recordedChanges, endTime } = await fetchInterval(context, cursor, interval);
    const advance = advanceCursor(cursor, sources, { ...interval, endTime }, recordedChanges);
    const readTime = Math.max(...sources.map(({ role }) => advance.cursor.readTimes[role]));
    cursor = await handleResult(
      await processChanges(context, advance.cursor, advance.changes, readTime),
    );
    if (endTime < interval.endTime) return true;
    changeCount += recordedChanges.length;
  }
  return false;
}

/** Processes the observed current states as if the hub had no other unread change. */
export async function processObservedChanges(
  context: FetchContext,
  initialCursor: Cursor,
): Promise<FetchResult> {
  const interval = { startTime: 0, endTime: Infinity, followsGap: false };
  const { cursor, changes } = advanceCursor(initialCursor, context.sources, interval, []);
  // The logbook fails together with the history, and that must not block the current state.
  const getStartTimes: SourceClient['getStartTimes'] = async (...parameters) => {
    try {
      return await context.client.getStartTimes(...parameters);
    } catch (error) {
      if (requireHubError(error).policy.retry === 'wait') throw error;
      return [];
    }
  };
  return processChanges(
    { ...context, client: { ...context.client, getStartTimes } },
    cursor,
    changes,
    context.now,
  );
}

/** Returns whether the hub's history reaches back to `time`, or null when it has no history. */
export async function hasHistoryAt(context: FetchContext, time: number): Promise<boolean | null> {
  const query = { startTime: time, endTime: time + 1, includesInitialState: true };
  const rows = await fetchRows(context, context.settings.entityId, query);
  return rows && rows.length > 0;
}

/** Returns whether the hub has purged a part of the history that `cursor` has not read. */
export async function hasHistoryExpired(context: FetchContext, cursor: Cursor): Promise<boolean> {
  const { readTimes, caughtUpAt, excludedIntervals } = cursor;
  const unreadSince = Math.max(
    caughtUpAt,
    ...Object.values(readTimes),
    ...excludedIntervals.map(({ endTime }) => endTime),
  );
  const isAtRisk =
    caughtUpAt > 0 &&
    context.now - unreadSince > DEFAULT_RETENTION_DAY_COUNT * DAY_MS &&
    listUnreadSources(cursor, context.sources).length > 0;
  return isAtRisk && (await hasHistoryAt(context, unreadSince)) === false;
}

function fetchRows(
  context: RequestContext,
  entityId: string,
  query: HistoryQuery,
): Promise<EntityState[] | null> {
  return fetchUnlessBlocked(context, context.client.getHistory(entityId, query, context.signal));
}

interface RecordedInterval {
  recordedChanges: SourceChange[];
  /** Earlier than the requested end when the newest changes are not final yet. */
  endTime: number;
}

async function fetchInterval(
  context: FetchContext,
  cursor: Cursor,
  interval: HistoryInterval,
): Promise<RecordedInterval> {
  const results = await Promise.all(
    listUnreadSources(cursor, context.sources).map((source) => {
      const startTime = Math.max(interval.startTime, cursor.readTimes[source.role]);
      return fetchSourceInterval(context, source, { ...interval, startTime });
    }),
  );
  const changedAt = getLastChangeTime(context.sources);
  // A known value can be a restored state whose start the hub has not logged yet.
  const awaitsStartEvent =
    isRecent(changedAt, context.now) &&
    isKnownValue(cursor.sourceState, getCurrentHubValue(context.sources));
  return {
    recordedChanges: results.flatMap(({ recordedChanges }) => recordedChanges),
    endTime: Math.min(
      awaitsStartEvent ? changedAt - 1 : interval.endTime,
      ...results.map(({ endTime }) => endTime),
    ),
  };
}

async function fetchSourceInterval(
  context: FetchContext,
  source: CurrentSource,
  { startTime, endTime, followsGap }: HistoryInterval,
): Promise<RecordedInterval> {
  const { now } = context;
  const lastTime = Math.min(endTime, source.changedAt);
  if (lastTime <= startTime) return { recordedChanges: [], endTime };

  // The hub's bounds are exclusive and have microseconds, so it returns a row at `startTime` again.
  const rows = await fetchRows(context, source.entityId, {
    startTime,
    endTime: lastTime + 1,
    includesInitialState: followsGap,
    includesAttributeChanges: source.timeAttributeName !== undefined,
  });
  if (!rows) return { recordedChanges: [], endTime };
  const recordedChanges = rows
    .flatMap((row) => parseSourceChanges(source, row))
    .filter(({ changedAt }) => followsGap || changedAt > startTime);

  const lastRow = rows.at(-1);
  const recordedUntil = lastRow ? getChangeTime(source, lastRow) : startTime;
  const isRecorderBehind =
    lastTime === source.changedAt && recordedUntil < lastTime && isRecent(lastTime, now);
  return {
    recordedChanges,
    endTime: isRecorderBehind ? Math.max(recordedUntil, now - MAX_RECORDER_DELAY_MS) : endTime,
  };
}

function isRecent(time: number, now: number): boolean {
  return Math.abs(now - time) < MAX_RECORDER_DELAY_MS;
}

async function processChanges(
  context: FetchContext,
  cursor: Cursor,
  changes: SourceChange[],
  endTime: number,
): Promise<FetchResult> {
  if (changes.length === 0 && cursor.sourceState.unpairedChanges.length === 0) {
    return { cursor, updates: [] };
  }
  const { settings } = context;
  const { sourceState, readings } = detectReadings(settings, cursor.sourceState, changes, endTime);
  const { state: ruleState, updates } = deriveUpdates(cursor.ruleState, readings, {
    settings,
    timeZone: await context.getTimeZone(),
    hubStartTimes: await fetchStartTimes(context, readings),
    excludedIntervals: cursor.excludedIntervals,
  });
  return { cursor: { ...cursor, sourceState, ruleState }, updates };
}

/** The logbook cannot be filtered, so only the times around a possibly restored state are read. */
async function fetchStartTimes(
  context: FetchContext,
  readings: SensorReading[],
): Promise<number[]> {
  const intervals = readings.filter(({ isEarlierValue }) => isEarlierValue).map(getRestoreInterval);
  const startTimes: number[] = [];
  for (const interval of mergeIntervals(intervals, MAX_LOGBOOK_GAP_MS)) {
    const request = context.client.getStartTimes(interval, context.signal);
    startTimes.push(...((await fetchUnlessBlocked(context, request)) ?? []));
  }
  return startTimes;
}
