import { z } from 'zod';

import { DEFERRAL_CODES } from '@/health/HealthStoreError';
import { HUB_ERROR_CODES, HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';

import { createPersistedLog, type LogServices, type PersistedLog } from './persistedLog';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

/** Covers a day of background runs, and of the runs that an hour in the foreground starts. */
const MAX_RUN_COUNT = 500;

/** When requests merge into one run, the run gets the trigger that comes first in this list. */
export const SYNC_TRIGGERS = [
  'manual',
  'command',
  'networkChange',
  'foreground',
  'backgroundTask',
  'launch',
  'midnight',
  'settingsChange',
  'retryDue',
  'healthChange',
] as const;

const failureCodeSchema = z.enum([...HUB_ERROR_CODES, 'storageFailed', 'unexpected']);

const runSummarySchema = z.object({
  finishedAt: z.number(),
  trigger: z.enum(SYNC_TRIGGERS),
  isInBackground: z.boolean(),
  /** Counts metrics, as does `pendingCount`. */
  sentCount: z.number(),
  /** The number of samples written to the health store. */
  savedCount: z.number(),
  /** The number of metrics and bindings that had failed when the run ended. */
  failedCount: z.number(),
  pendingCount: z.number(),
  /** Why health data was not read, when the platform deferred a read. */
  readDeferral: z.enum(DEFERRAL_CODES).nullable(),
  failureCode: failureCodeSchema.nullable(),
});

const schema = z.object({
  /** The hub error since which no request is sent. */
  pauseCode: z.enum(HUB_ERROR_CODES).nullable().catch(null),
  /** The last failure of a run or a command. Only a full run without one clears it. */
  failureCode: failureCodeSchema.nullable().catch(null),
  /** When the hub last responded to a run that left nothing queued. */
  lastSyncAt: z.number().nullable().catch(null),
  lastFullRunAt: z.number().nullable().catch(null),
});

export type SyncTrigger = (typeof SYNC_TRIGGERS)[number];
export type FailureCode = z.infer<typeof failureCodeSchema>;
export type SyncRunSummary = z.infer<typeof runSummarySchema>;
export type StatusState = z.infer<typeof schema>;
export type StatusStore = PersistedStore<StatusState>;

const version1Schema = z.object({
  hubStatus: z.string(),
  lastSyncAt: z.number().nullable(),
  recentRuns: z.array(z.looseObject({ trigger: z.string(), interruption: z.string().nullable() })),
});

function migrateVersion1Status(state: unknown): StatusState {
  const { hubStatus, lastSyncAt } = version1Schema.parse(state);
  const failureCode = isHubErrorCode(hubStatus) ? hubStatus : null;
  const isPaused = failureCode !== null && HUB_ERROR_POLICIES[failureCode].status === 'paused';
  return { pauseCode: isPaused ? failureCode : null, failureCode, lastSyncAt, lastFullRunAt: null };
}

function migrateVersion1Runs(state: unknown): unknown {
  const entries = version1Schema.parse(state).recentRuns.map(({ interruption, ...run }, index) => ({
    ...run,
    id: -index,
    trigger: run.trigger === 'networkRegained' ? 'networkChange' : run.trigger,
    isInBackground: run.trigger === 'backgroundTask',
    failureCode: interruption,
  }));
  return { entries };
}

export function createStatusStore(storage: KeyValueStorage): StatusStore {
  const migrations = [migrateVersion1Status];
  return createPersistedStore({ storage, key: 'vitalume.status', schema, migrations });
}

export function createRunHistory(services: LogServices): PersistedLog<SyncRunSummary> {
  return createPersistedLog<SyncRunSummary>(services, {
    key: 'vitalume.runs',
    entrySchema: runSummarySchema.extend({ id: z.number() }),
    migrations: [migrateVersion1Runs],
    segmentCount: 17,
    insertEntry: (entries, entry) => [entry, ...entries],
    evictEntries: (entries) => entries.slice(0, MAX_RUN_COUNT),
  });
}
