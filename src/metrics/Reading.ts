import type { Interval } from '@/time/intervals';

/** A metric's current value: its latest sample, today's total or the last sleep period. */
export interface Reading {
  /** In the metric's catalog unit, unrounded. */
  value: number;
  /** The end of the newest sample in the reading. A total's lies between midnight and now. */
  sampleEnd: number;
  /** The local day of a total, or the sleep period. Null for a `latest` metric. */
  period: Interval | null;
  /** The `sourceName` of the newest sample in the reading. */
  sourceName: string | null;
  /** Whether that sample is one that this app pulled from the hub. */
  isOwn: boolean;
}
