import { z } from 'zod';

import { DEFERRAL_CODES } from '@/health/HealthStoreError';
import { metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const triggerSchema = z.enum([
  'healthChange',
  'foreground',
  'manual',
  'networkRegained',
  'retryDue',
  'midnight',
  'backgroundTask',
  'settingsChange',
  'command',
]);

const interruptionSchema = z.enum([
  'offline',
  'awayFromHome',
  'unreachable',
  'unauthorized',
  'banned',
  'cancelled',
  'storageFailed',
]);

const runSummarySchema = z.object({
  id: z.string(),
  finishedAt: z.number(),
  trigger: triggerSchema,
  sentCount: z.number(),
  /** The number of bindings that wrote a sample. */
  savedCount: z.number(),
  failedCount: z.number(),
  pendingCount: z.number(),
  /** Why health data was not read, when the platform deferred the read. */
  readDeferral: z.enum(DEFERRAL_CODES).nullable(),
  interruption: interruptionSchema.nullable(),
});

const hubStatusSchema = z.enum([
  'unverified',
  'ok',
  'unauthorized',
  'banned',
  'unreachable',
  'awayFromHome',
]);

const schema = z.object({
  /** The result of the most recent hub request. */
  hubStatus: hubStatusSchema.catch('unverified'),
  /** When a sync run last ended with nothing left to send. */
  lastSyncAt: z.number().nullable().catch(null),
  /** Newest first. */
  recentRuns: createListSchema(runSummarySchema),
  /** A metric's entity whose state on the hub was not delivered by this phone. */
  overwrittenEntityId: z.string().nullable().catch(null),
  /** When a sync run last read each metric's entity from the hub. */
  entityCheckTimes: z.partialRecord(metricKeySchema, z.number()).catch({}),
});

export type SyncTrigger = z.infer<typeof triggerSchema>;
/** The reason for which a sync run ended early. */
export type SyncInterruption = z.infer<typeof interruptionSchema>;
export type SyncRunSummary = z.infer<typeof runSummarySchema>;
export type HubStatus = z.infer<typeof hubStatusSchema>;
export type StatusStore = PersistedStore<z.infer<typeof schema>>;

export function createStatusStore(storage: KeyValueStorage): StatusStore {
  return createPersistedStore({ storage, key: 'vitalume.status', schema });
}

/** While sync is paused no request is sent, because each 401 counts toward the hub's IP ban. */
export function isSyncPaused(hubStatus: HubStatus): hubStatus is 'unauthorized' | 'banned' {
  return hubStatus === 'unauthorized' || hubStatus === 'banned';
}
