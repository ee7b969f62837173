import type { Interval } from '@/time/intervals';

/** `asleep` is sleep of an unspecified stage. `inBed` can overlap every other stage. */
export type SleepStage = 'inBed' | 'asleep' | 'awake' | 'light' | 'deep' | 'rem';

/** One record in the health store. */
export interface Sample extends Interval {
  /** In the metric's catalog unit. For sleep and mindful sessions, the length in minutes. */
  value: number;
  /** Present on every sample of a sleep metric. */
  sleepStage?: SleepStage;
  /** The device or app that recorded the sample; for an own sample, the binding's name. */
  sourceName: string | null;
  /** The recording app's package or bundle ID, which separates sources that have no name. */
  sourceId?: string;
  /** Whether this app wrote the sample during a pull. */
  isOwn: boolean;
}

/** The statistics of one interval that has data. */
export interface Bucket extends Interval {
  /** The sum for a `daily_sum` metric; the mean for a `latest` metric. */
  value: number;
  /** The lowest sample of a `latest` metric; equal to `value` for a sum. */
  min: number;
  /** The highest sample of a `latest` metric; equal to `value` for a sum. */
  max: number;
}

/** Returns a value that is equal for the samples of one device and app. */
export function getSourceKey({ sourceId, sourceName }: Sample): string {
  return `${sourceName} ${sourceId}`;
}
