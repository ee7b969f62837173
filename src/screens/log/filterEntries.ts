import type { SyncLogEntry } from '@/stores/logStore';

export type LogFilter = 'all' | SyncLogEntry['result'];

export function filterEntries(entries: readonly SyncLogEntry[], filter: LogFilter): SyncLogEntry[] {
  return entries.filter((entry) => filter === 'all' || entry.result === filter);
}
