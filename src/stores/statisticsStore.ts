import { z } from 'zod';

import { HUB_ERROR_CODES } from '@/hub/HubError';
import { metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export const IMPORT_RANGES = ['month', 'year'] as const;

const rangeSchema = z.enum(IMPORT_RANGES);

const checkpointSchema = z.object({
  statisticId: z.string(),
  importedAt: z.number(),
  /** The start of the interval that this import read. */
  startTime: z.number(),
  /** The start of the oldest row of this and all earlier imports. */
  oldestRowTime: z.number(),
  /** Null for a measurement. */
  lastTotalRow: z.object({ startTime: z.number(), sum: z.number() }).nullable(),
});

const outcomeSchema = z.enum([
  'sent',
  'noData',
  'noAccess',
  'readFailed',
  /** The statistic ID belongs to another kind of data. */
  'idConflict',
  'rejected',
]);

const interruptionSchema = z.enum([
  ...HUB_ERROR_CODES,
  /** The background timeout elapsed, or the phone was locked. */
  'suspended',
  /** The health store's quota is exhausted. */
  'deferred',
  /** Another phone pushes to this phone's entities, so it has the same statistic IDs. */
  'entityOverwritten',
]);

const schema = z.object({
  /** The range of the last completed import. While it is set, the statistics are kept current. */
  completedRange: rangeSchema.nullable().catch(null),
  /** The range of an import that the user started and that has not completed. */
  requestedRange: rangeSchema.nullable().catch(null),
  /** The metrics whose next import covers the whole range, even if they have a checkpoint. */
  backfillMetricKeys: createListSchema(metricKeySchema),
  checkpoints: z.partialRecord(metricKeySchema, checkpointSchema).catch({}),
  /** The start of each import of totals that the hub may have received, but did not acknowledge. */
  unacknowledgedStartTimes: z.partialRecord(metricKeySchema, z.number().nullable()).catch({}),
  outcomes: z.partialRecord(metricKeySchema, outcomeSchema).catch({}),
  lastAttemptAt: z.number().nullable().catch(null),
  lastCompletedAt: z.number().nullable().catch(null),
  interruption: interruptionSchema.nullable().catch(null),
});

export type ImportRange = z.infer<typeof rangeSchema>;
/** The last import of a metric whose rows the hub acknowledged. */
export type ImportCheckpoint = z.infer<typeof checkpointSchema>;
/** The result of a metric's most recent import. */
export type ImportOutcome = z.infer<typeof outcomeSchema>;
/** The reason for which an attempt ended before its last metric. */
export type ImportInterruption = z.infer<typeof interruptionSchema>;
export type StatisticsState = z.infer<typeof schema>;
export type StatisticsStore = PersistedStore<StatisticsState>;

export function createStatisticsStore(storage: KeyValueStorage): StatisticsStore {
  return createPersistedStore({ storage, key: 'vitalume.statistics', schema });
}

/** Returns null while the import is off. */
export function getActiveRange(state: StatisticsState): ImportRange | null {
  return state.requestedRange ?? state.completedRange;
}
