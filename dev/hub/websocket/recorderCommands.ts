import { z } from 'zod';

import { HOUR_MS } from '@/time/durations';

import { createTimestampSchema } from '../createTimestampSchema';
import {
  metadataSchema,
  rowSchema,
  type Statistic,
  type StatisticsStore,
} from '../StatisticsStore';
import { CommandError } from './CommandError';
import { UNITS_BY_CLASS } from './unitsByClass';

interface RecorderCommand {
  requiresAdministrator: boolean;
  /** Returns the command's result. Throws `ZodError` or `CommandError`. */
  handleMessage: (store: StatisticsStore, message: unknown) => unknown;
}

export const RECORDER_COMMANDS = new Map<string, RecorderCommand>([
  ['recorder/import_statistics', { requiresAdministrator: true, handleMessage: importRows }],
  ['recorder/clear_statistics', { requiresAdministrator: true, handleMessage: clearStatistics }],
  [
    'recorder/get_statistics_metadata',
    { requiresAdministrator: false, handleMessage: listMetadata },
  ],
  ['recorder/statistics_during_period', { requiresAdministrator: false, handleMessage: listRows }],
]);

const STATISTIC_ID_PATTERN = /^[a-z0-9]+(_[a-z0-9]+)*:[a-z0-9]+(_[a-z0-9]+)*$/;

const importSchema = z.object({ metadata: metadataSchema, stats: z.array(rowSchema) });
const selectionSchema = z.object({ statistic_ids: z.array(z.string()) });
const periodSchema = selectionSchema.extend({
  start_time: createTimestampSchema('Invalid start_time'),
  end_time: createTimestampSchema('Invalid end_time').default(Infinity),
  period: z.literal('hour'),
  types: z.array(z.enum(['min', 'mean', 'max', 'sum'])),
});

function importRows(store: StatisticsStore, message: unknown): null {
  const { metadata, stats: rows } = importSchema.parse(message);
  const errorMessage = findImportError({ metadata, rows });
  if (errorMessage) throw new CommandError('home_assistant_error', errorMessage);
  store.importStatistic({ metadata, rows });
  return null;
}

function findImportError({ metadata, rows }: Statistic): string | null {
  const { statistic_id: statisticId, unit_class: unitClass, unit_of_measurement: unit } = metadata;
  if (!STATISTIC_ID_PATTERN.test(statisticId)) return 'Invalid statistic_id';
  if (!statisticId.startsWith(`${metadata.source}:`)) return 'Invalid source';
  if (unitClass !== null) {
    const units = UNITS_BY_CLASS[unitClass];
    if (!units) return `Unsupported unit_class: '${unitClass}'`;
    if (!units.includes(unit)) {
      return `Unsupported unit_of_measurement '${unit}' for unit_class '${unitClass}'`;
    }
  }
  if (rows.some((row) => row.start % HOUR_MS !== 0)) {
    return 'Invalid timestamp: timestamps must be from the top of the hour (minutes and seconds = 0)';
  }
  return null;
}

function clearStatistics(store: StatisticsStore, message: unknown): null {
  for (const statisticId of selectionSchema.parse(message).statistic_ids) {
    store.clearStatistic(statisticId);
  }
  return null;
}

function listMetadata(store: StatisticsStore, message: unknown): object[] {
  const statisticIds = selectionSchema.parse(message).statistic_ids;
  return store
    .listStatistics()
    .filter(({ metadata }) => statisticIds.includes(metadata.statistic_id))
    .map(({ metadata: { unit_of_measurement: unit, ...metadata } }) => ({
      ...metadata,
      has_mean: metadata.mean_type === 1,
      display_unit_of_measurement: unit,
      statistics_unit_of_measurement: unit,
    }));
}

function listRows(store: StatisticsStore, message: unknown): Record<string, object[]> {
  const query = periodSchema.parse(message);
  const rowsByStatisticId: Record<string, object[]> = {};
  for (const statisticId of query.statistic_ids) {
    const rows = (store.getStatistic(statisticId)?.rows ?? [])
      .filter((row) => row.start >= query.start_time && row.start < query.end_time)
      .map((row) => ({
        start: row.start,
        end: row.start + HOUR_MS,
        ...Object.fromEntries(query.types.map((type) => [type, row[type] ?? null])),
      }));
    if (rows.length > 0) rowsByStatisticId[statisticId] = rows;
  }
  return rowsByStatisticId;
}
