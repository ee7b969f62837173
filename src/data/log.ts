import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SyncLogEntry } from '@/stores/logStore';
import type { PersistedLog, StoredEntry } from '@/stores/persistedLog';
import type { SyncRunSummary } from '@/stores/statusStore';

import { useSyncContext } from './runtime';

function useEntries<Entry>(log: PersistedLog<Entry>): StoredEntry<Entry>[] | null {
  useEffect(() => void log.saveEntries(), [log]);
  return useStore(log.store, (state) => state.entries);
}

/** Returns the sync log, newest first, or null while it loads. */
export function useLogEntries(): SyncLogEntry[] | null {
  return useEntries(useSyncContext().log);
}

export function useClearLog(): () => Promise<void> {
  return useSyncContext().log.deleteEntries;
}

/** Returns the recorded sync runs, newest first, or null while they load. */
export function useSyncRuns(): StoredEntry<SyncRunSummary>[] | null {
  return useEntries(useSyncContext().runHistory);
}
