import { z } from 'zod';

import type { HubEndpoint } from './HubEndpoint';
import { openHubSocket } from './openHubSocket';
import type { StatisticMetadata, StatisticRow, StatisticsSession } from './StatisticsSession';

/** Values of the recorder's `StatisticMeanType`. */
const MEAN_TYPES = { total: 0, measurement: 1 };

const metadataListSchema = z.array(
  z
    .object({
      statistic_id: z.string(),
      name: z.string().nullable(),
      has_sum: z.boolean(),
      statistics_unit_of_measurement: z.string().nullable(),
      unit_class: z.string().nullable(),
    })
    .transform((metadata): StatisticMetadata => ({
      statisticId: metadata.statistic_id,
      name: metadata.name,
      kind: metadata.has_sum ? 'total' : 'measurement',
      unit: metadata.statistics_unit_of_measurement,
      unitClass: metadata.unit_class,
    })),
);

/** A statistic without rows in the period has no key. */
const rowsByStatisticIdSchema = z.record(
  z.string(),
  z.array(z.object({ start: z.number(), sum: z.number().nullish() })),
);

export async function openStatisticsSession(
  endpoint: HubEndpoint,
  signal?: AbortSignal,
): Promise<StatisticsSession> {
  const socket = await openHubSocket(endpoint, signal);

  return {
    async importRows(metadata, rows) {
      const command = {
        type: 'recorder/import_statistics',
        metadata: serializeMetadata(metadata),
        stats: rows.map(serializeRow),
      };
      await socket.sendCommand(command, z.unknown());
    },

    async getMetadata(statisticId) {
      const command = { type: 'recorder/get_statistics_metadata', statistic_ids: [statisticId] };
      const [metadata] = await socket.sendCommand(command, metadataListSchema);
      return metadata ?? null;
    },

    async listTotalRows(statisticId, interval) {
      const command = {
        type: 'recorder/statistics_during_period',
        statistic_ids: [statisticId],
        start_time: new Date(interval.startTime).toISOString(),
        end_time: new Date(interval.endTime).toISOString(),
        period: 'hour',
        types: ['sum'],
      };
      const rowsByStatisticId = await socket.sendCommand(command, rowsByStatisticIdSchema);
      const rows = rowsByStatisticId[statisticId] ?? [];
      return rows.flatMap(({ start, sum }) =>
        typeof sum === 'number' ? { startTime: start, sum } : [],
      );
    },

    close: () => socket.close(),
  };
}

function serializeMetadata({
  statisticId,
  name,
  kind,
  unit,
  unitClass,
}: StatisticMetadata): object {
  return {
    source: statisticId.split(':')[0],
    statistic_id: statisticId,
    name,
    mean_type: MEAN_TYPES[kind],
    has_sum: kind === 'total',
    unit_class: unitClass,
    unit_of_measurement: unit,
  };
}

function serializeRow({ startTime, ...values }: StatisticRow): object {
  return { start: new Date(startTime).toISOString(), ...values };
}
