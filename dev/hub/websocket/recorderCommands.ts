import { z } from 'zod';

import { HOUR_MS } from '@/time/durations';

import { CommandError } from '../errors';
import { createTimestampSchema } from '../formats';
import type { HubState } from '../HubState';
import {
  metadataSchema,
  rowSchema,
  type Statistic,
  type StatisticMetadata,
} from '../StatisticsStore';
import { UNITS_BY_CLASS } from '../units';
import { type Command, defineCommand } from './Command';

const STATISTIC_ID_PATTERN = /^[a-z0-9]+(_[a-z0-9]+)*:[a-z0-9]+(_[a-z0-9]+)*$/;

const rowQuerySchema = z.object({
  statistic_ids: z.array(z.string()).min(1),
  start_time: createTimestampSchema('Invalid start_time'),
  end_time: createTimestampSchema('Invalid end_time').default(Infinity),
  period: z.literal('hour'),
  types: z.array(z.enum(['min', 'mean', 'max', 'state', 'sum'])),
});

export const RECORDER_COMMANDS: Record<string, Command> = {
  'recorder/info': defineCommand('user', {}, ({ statisticsStore }) => ({
    backlog: statisticsStore.getQueuedWriteCount(),
    db_in_default_location: true,
    max_backlog: 65000,
    migration_in_progress: false,
    migration_is_live: false,
    recording: true,
    thread_running: true,
  })),

  'recorder/import_statistics': defineCommand(
    'administrator',
    { metadata: metadataSchema, stats: z.array(rowSchema) },
    ({ statisticsStore }, { metadata, stats: rows }) => {
      const errorMessage = findImportError({ metadata, rows });
      if (errorMessage) throw new CommandError('home_assistant_error', errorMessage);
      statisticsStore.importStatistic({ metadata, rows });
    },
  ),

  'recorder/clear_statistics': defineCommand(
    'administrator',
    { statistic_ids: z.array(z.string()) },
    ({ statisticsStore }, fields) => {
      for (const statisticId of fields.statistic_ids) statisticsStore.clearStatistic(statisticId);
    },
  ),

  'recorder/get_statistics_metadata': defineCommand(
    'user',
    { statistic_ids: z.array(z.string()).default([]) },
    ({ statisticsStore, entityStore }, { statistic_ids: statisticIds }) =>
      statisticsStore
        .listMetadata(entityStore.listEntities())
        .filter((item) => statisticIds.length === 0 || statisticIds.includes(item.statistic_id))
        .map(serializeMetadata),
  ),

  'recorder/list_statistic_ids': defineCommand(
    'user',
    { statistic_type: z.enum(['mean', 'sum']).optional() },
    ({ statisticsStore, entityStore }, { statistic_type: statisticType }) =>
      statisticsStore
        .listMetadata(entityStore.listEntities())
        .filter((item) => !statisticType || item.has_sum === (statisticType === 'sum'))
        .map(serializeMetadata),
  ),

  'recorder/statistics_during_period': defineCommand('user', rowQuerySchema.shape, listRows),
};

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

function serializeMetadata({ unit_of_measurement: unit, ...metadata }: StatisticMetadata): object {
  return {
    ...metadata,
    has_mean: metadata.mean_type === 1,
    display_unit_of_measurement: unit,
    statistics_unit_of_measurement: unit,
  };
}

function listRows(
  { statisticsStore }: HubState,
  query: z.infer<typeof rowQuerySchema>,
): Record<string, object[]> {
  const rowsByStatisticId: Record<string, object[]> = {};
  for (const statisticId of query.statistic_ids) {
    const rows = (statisticsStore.getStatistic(statisticId)?.rows ?? [])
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
