import type { Interval } from '@/time/intervals';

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
  /** Returns the rows of a `total` statistic that start inside `interval`, oldest first. */
  listTotalRows(statisticId: string, interval: Interval): Promise<TotalRow[]>;
  /** Closes the socket. Pending calls reject with `cancelled`. */
  close(): void;
}
