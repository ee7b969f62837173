import { z } from 'zod';

import { HUB_ERROR_CODES } from '@/hub/HubError';
import { metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export const IMPORT_RANGES = ['month', 'year'] as const;

const rangeSchema = z.enum(IMPORT_RANGES);

const rowSchema = z.union([
  z.object({ startTime: z.number(), sum: z.number() }),
  z.object({ startTime: z.number(), min: z.number(), mean: z.number(), max: z.number() }),
]);

const checkpointSchema = z.object({
  statisticId: z.string(),
  importedAt: z.number(),
  /** The start of the time for which this phone has kept the metric's statistics without a gap. */
  coverageStart: z.number(),
  /** The metric's entry in `enabledTimes` at this import. Another value starts a new coverage. */
  enabledAt: z.number().nullable(),
  /** The start of the oldest row of this and all earlier imports. */
  oldestRowTime: z.number(),
  /** A hub that lacks this row has lost the import. Version 1 stored none for a measurement. */
  lastRow: rowSchema.nullable(),
});

const outcomeSchema = z.enum([
  'stored',
  'noData',
  'accessDenied',
  'readFailed',
  /** The statistic ID belongs to another kind of data. */
  'idConflict',
  'rejected',
]);

const resultSchema = z.object({
  outcome: outcomeSchema,
  statisticId: z.string(),
  checkedAt: z.number(),
  /** While the metric's last read has this fingerprint, an import would give the same rows. */
  fingerprint: z.string().nullable(),
});

const interruptionSchema = z.enum([
  ...HUB_ERROR_CODES,
  /** The app left the foreground, or the phone was locked. */
  'suspended',
  /** The health store's quota is exhausted. */
  'deferred',
  /** The hub acknowledged rows and did not store them in time. */
  'hubBusy',
  'unexpected',
]);

const schema = z.object({
  isEnabled: z.boolean().catch(true),
  /** The range of the last "Send history" that completed. */
  completedRange: rangeSchema.nullable().catch(null),
  /** The range of a "Send history" that has not completed. */
  requestedRange: rangeSchema.nullable().catch(null),
  /** The metrics whose next import covers the range of "Send history". */
  backfillMetricKeys: createListSchema(metricKeySchema),
  checkpoints: z.partialRecord(metricKeySchema, checkpointSchema).catch({}),
  /** The start of each backfill that was sent, but that the hub is not known to have stored. */
  unconfirmedStartTimes: z.partialRecord(metricKeySchema, z.number().nullable()).catch({}),
  results: z.partialRecord(metricKeySchema, resultSchema).catch({}),
  lastAttemptAt: z.number().nullable().catch(null),
  lastCompletedAt: z.number().nullable().catch(null),
  interruption: interruptionSchema.nullable().catch(null),
});

export type ImportRange = z.infer<typeof rangeSchema>;
/** The last import of a metric whose rows the hub stored. */
export type ImportCheckpoint = z.infer<typeof checkpointSchema>;
export type ImportOutcome = z.infer<typeof outcomeSchema>;
/** The result of a metric's most recent import. */
export type ImportResult = z.infer<typeof resultSchema>;
/** The reason for which an attempt ended before its last metric. */
export type ImportInterruption = z.infer<typeof interruptionSchema>;
export type StatisticsState = z.infer<typeof schema>;
export type StatisticsStore = PersistedStore<StatisticsState>;

const version1CheckpointSchema = z
  .looseObject({ startTime: z.number(), oldestRowTime: z.number(), lastTotalRow: z.unknown() })
  .transform(({ startTime, lastTotalRow, ...checkpoint }) => ({
    ...checkpoint,
    coverageStart: Math.min(startTime, checkpoint.oldestRowTime),
    enabledAt: null,
    lastRow: lastTotalRow,
  }));

/** Omits the outcomes and the interruption, which the next attempt determines again. */
const version1Schema = z.object({
  completedRange: z.unknown(),
  requestedRange: z.unknown(),
  backfillMetricKeys: z.unknown(),
  checkpoints: z.record(z.string(), version1CheckpointSchema),
  unacknowledgedStartTimes: z.unknown(),
  lastCompletedAt: z.unknown(),
});

function migrateVersion1(storedState: unknown): unknown {
  const { unacknowledgedStartTimes, ...state } = version1Schema.parse(storedState);
  const wasTurnedOff = state.lastCompletedAt && !state.completedRange && !state.requestedRange;
  return { ...state, isEnabled: !wasTurnedOff, unconfirmedStartTimes: unacknowledgedStartTimes };
}

export function createStatisticsStore(storage: KeyValueStorage): StatisticsStore {
  const migrations = [migrateVersion1];
  return createPersistedStore({ storage, key: 'vitalume.statistics', schema, migrations });
}
