import { z } from 'zod';

import type { HubSocket } from './hubSocket';

export interface StatisticMetadata {
  /** "<source>:<object ID>", such as "vitalume:health_steps". */
  statisticId: string;
  name: string | null;
  /** A `measurement` statistic has `MeasurementRow`s, and a `total` one has `TotalRow`s. */
  kind: 'measurement' | 'total';
  unit: string | null;
  /** The name of the hub's unit converter ("mass"), not a device class ("weight"). */
  unitClass: string | null;
}

export interface MeasurementRow {
  /** A whole UTC hour. */
  startTime: number;
  min: number;
  mean: number;
  max: number;
}

export interface TotalRow {
  /** A whole UTC hour. */
  startTime: number;
  /** The running sum of the whole statistic at the end of this hour. */
  sum: number;
}

export type StatisticRow = MeasurementRow | TotalRow;

/**
 * One WebSocket connection to the hub's recorder. Methods reject with `HubError`. It never
 * reconnects: after a timeout, a dropped socket or `close`, every call rejects.
 */
export interface StatisticsSession {
  /**
   * Overwrites the metadata and the rows of the same hours; other rows stay, unconverted. It
   * resolves when the hub has queued the write, which can be seconds before it is readable.
   */
  importRows(metadata: StatisticMetadata, rows: readonly StatisticRow[]): Promise<void>;
  /** Returns null when the hub has no such statistic. */
  getMetadata(statisticId: string): Promise<StatisticMetadata | null>;
  /** Returns the rows from `startTime` on, oldest first. */
  listRows(statisticId: string, startTime: number): Promise<StatisticRow[]>;
  /** Closes the socket. Pending calls reject with `cancelled`. */
  close(): void;
}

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

const totalRowSchema = z
  .object({ start: z.number(), sum: z.number() })
  .transform(({ start, sum }): TotalRow => ({ startTime: start, sum }));

const measurementRowSchema = z
  .object({ start: z.number(), min: z.number(), mean: z.number(), max: z.number() })
  .transform(({ start, ...values }): MeasurementRow => ({ startTime: start, ...values }));

/** A statistic without rows in the period has no key. A row of neither kind is null. */
const rowsByStatisticIdSchema = z.record(
  z.string(),
  z.array(z.union([totalRowSchema, measurementRowSchema]).nullable().catch(null)),
);

/** Includes the rows that a phone with a wrong clock dated in the future. */
const MAX_ROW_TIME = Date.UTC(2100, 0);

/** Returns "vitalume:health_steps" for "sensor.health_steps". */
export function getStatisticId(entityId: string): string {
  return entityId.replace(/^\w+\./, 'vitalume:');
}

export function createStatisticsSession(socket: HubSocket): StatisticsSession {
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

    async listRows(statisticId, startTime) {
      const command = {
        type: 'recorder/statistics_during_period',
        statistic_ids: [statisticId],
        start_time: new Date(startTime).toISOString(),
        end_time: new Date(MAX_ROW_TIME).toISOString(),
        period: 'hour',
        types: ['min', 'mean', 'max', 'sum'],
      };
      const rowsByStatisticId = await socket.sendCommand(command, rowsByStatisticIdSchema);
      return rowsByStatisticId[statisticId]?.filter((row) => row !== null) ?? [];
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
