import { type Binding, isRecorded } from '@/bindings/binding';
import { type PulledReading, resolveUpdates } from '@/bindings/pulledReadings';
import type { SourceRole } from '@/bindings/sourceChanges';
import { getDayStart } from '@/time/days';
import { SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import {
  DEFAULT_RETENTION_DAY_COUNT,
  type FetchContext,
  fetchHistory,
  fetchSources,
  hasHistoryAt,
  processObservedChanges,
  type SourceClient,
} from './fetch';
import { MAX_LOOKBACK_DAY_COUNT, prepareCursor } from './preparation';

/** Long enough for the previews of one form, which read the same history after each keystroke. */
const HISTORY_CACHE_MS = 30 * SECOND_MS;

export interface PreviewOptions {
  /** Whether a new binding starts with the hub's recorded history. */
  includesHistory: boolean;
}

/** What the next pull of a binding would do. */
export interface BindingPreview {
  /** Oldest first. */
  readings: PulledReading[];
  /** False when the history has more changes than one pull reads. */
  isComplete: boolean;
  /** With `includesHistory`, the argument of `saveBinding` that imports these readings. */
  historyStartTime: number | null;
  missingRoles: SourceRole[];
}

/** Runs the steps of a pull without writing or storing anything. */
export async function previewPull(
  dependencies: SyncDependencies,
  binding: Binding,
  { includesHistory }: PreviewOptions,
  signal: AbortSignal,
): Promise<BindingPreview> {
  const client = createCachingClient(dependencies, binding.id);
  const { context, missingRoles } = await fetchSources(client, dependencies.clock, binding, signal);
  if (!context) return { readings: [], isComplete: true, historyStartTime: null, missingRoles };

  const historyStartTime = includesHistory
    ? await fetchHistoryStartTime(context)
    : binding.historyStartTime;
  let cursor = await prepareCursor(dependencies, { ...binding, historyStartTime }, context);
  let updates = cursor.pendingUpdates;
  const isComplete = await fetchHistory(context, cursor, (result) => {
    updates = [...updates, ...result.updates];
    cursor = result.cursor;
    return cursor;
  });
  if (isComplete) {
    updates = [...updates, ...(await processObservedChanges(context, cursor)).updates];
  }

  const readings = resolveUpdates(updates).filter((reading) => !isRecorded(binding, reading));
  return { readings, isComplete, historyStartTime, missingRoles };
}

/** Avoids the requests for 30 days on a hub that keeps only the default 10. */
async function fetchHistoryStartTime(context: FetchContext): Promise<number> {
  const timeZone = await context.getTimeZone();
  const defaultStartTime = getDayStart(context.now, timeZone, -DEFAULT_RETENTION_DAY_COUNT - 1);
  const hasOlderHistory = await hasHistoryAt(context, defaultStartTime);
  return hasOlderHistory
    ? getDayStart(context.now, timeZone, 1 - MAX_LOOKBACK_DAY_COUNT)
    : defaultStartTime;
}

function createCachingClient(
  { hub: { client }, queryClient }: SyncDependencies,
  bindingId: string,
): SourceClient {
  // A cached request has no signal, because it outlives the preview that started it.
  function fetchCached<Data>(requestKey: unknown[], queryFn: () => Promise<Data>): Promise<Data> {
    return queryClient.fetchQuery({
      queryKey: ['bindingHistory', bindingId, ...requestKey],
      queryFn,
      staleTime: HISTORY_CACHE_MS,
      structuralSharing: false,
    });
  }
  return {
    getState: (entityId, signal) => client.getState(entityId, signal),
    getConfig: () => fetchCached(['config'], () => client.getConfig()),
    getHistory: (entityId, query) =>
      fetchCached([entityId, query], () => client.getHistory(entityId, query)),
    getStartTimes: (interval) =>
      fetchCached(['startTimes', interval], () => client.getStartTimes(interval)),
  };
}
