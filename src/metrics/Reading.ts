import type { Interval } from '@/time/intervals';

/** A metric's current value: its latest sample, today's total or the last sleep period. */
export interface Reading {
  /** In the metric's catalog unit, unrounded. */
  value: number;
  /**
   * The end of the latest sample in the reading, or its start while a measurement dated for a whole
   * day has not ended. A total's lies between midnight and now.
   */
  sampleEnd: number;
  /** The local day of a total, or the sleep period. Null for a `latest` metric. */
  period: Interval | null;
  /** The `sourceName` of the latest sample, or of the highest-ranked sleep source. */
  sourceName: string | null;
  /** Whether that source is a binding of this app. */
  isOwn: boolean;
}
