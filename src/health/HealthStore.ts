import type { MetricDef, MetricKey } from '@/metrics/catalog';
import type { Bucket, Sample } from '@/metrics/Sample';
import type { Workout } from '@/metrics/workouts';
import type { Interval } from '@/time/intervals';

export type HealthStoreAvailability = 'available' | 'missing' | 'outdated';

export type AccessType = 'read' | 'write';

/** `undisclosed`: the prompt was answered, but the platform hides the answer (HealthKit reads). */
export type AccessStatus = 'notRequested' | 'granted' | 'denied' | 'undisclosed';

export interface AccessRequest {
  read?: readonly MetricDef[];
  write?: readonly MetricDef[];
  /** Also asks to read while in the background, where that is a separate permission. */
  includesBackground?: boolean;
  /** Also asks to read data older than 30 days, where that is a separate permission. */
  includesHistory?: boolean;
}

export interface SampleFilter {
  /** Excludes the samples that this app wrote. Set in every query whose result goes to the hub. */
  excludesOwnSamples?: boolean;
}

export interface SampleQuery extends SampleFilter {
  /** Excludes the samples that start after this time. */
  maxStartTime?: number;
}

export interface StatisticsQuery extends Interval, SampleFilter {
  /**
   * `hour`: 60-minute buckets from `startTime`. `day`: local days; `startTime` is a local midnight.
   * `whole`: one bucket for the entire interval.
   */
  bucketSize: 'hour' | 'day' | 'whole';
}

/** The value of a sample to write, in the metric's catalog unit. */
export interface Measurement extends Interval {
  /** For blood pressure, the systolic value. */
  value: number;
  /** Required for `blood_pressure_systolic`, which writes both values as one correlation. */
  diastolicValue?: number;
}

export interface SampleMetadata {
  sourceEntity: string;
  sourceName: string;
  /** A write replaces the stored sample that has this identifier and a lower `syncVersion`. */
  syncIdentifier: string;
  /** A positive integer. */
  syncVersion: number;
}

export interface SampleWrite {
  measurement: Measurement;
  metadata: SampleMetadata;
}

/** The phone's health store. Values are in catalog units. Methods reject with `HealthStoreError`. */
export interface HealthStore {
  getAvailability(): Promise<HealthStoreAvailability>;
  /** Returns whether this platform can read, or write, the metric at all. */
  supportsMetric(metric: MetricDef, accessType: AccessType): boolean;
  getAccessStatus(metric: MetricDef, accessType: AccessType): Promise<AccessStatus>;
  /** Returns false where the platform lacks background reads, so that no setting grants them. */
  supportsBackgroundAccess(): boolean;
  hasBackgroundAccess(): Promise<boolean>;
  /** Opens the system prompt. Resolves when it closes, whatever the user chose. */
  requestAccess(request: AccessRequest): Promise<void>;
  /** Opens the system page where the user changes access, or installs or updates the store. */
  openSettings(): Promise<void>;

  /**
   * Returns the samples that end after `since`, by ascending end time. All sleep metrics share one
   * sample type, so each returns the samples of every stage.
   */
  querySamples(metric: MetricDef, since: number, query?: SampleQuery): Promise<Sample[]>;
  /** Returns the sample with the latest start time, however old. */
  queryLatestSample(metric: MetricDef, query?: SampleQuery): Promise<Sample | null>;
  /**
   * Returns the buckets that have data, in ascending order. Sums are de-duplicated across sources
   * by the platform. Not defined for sleep metrics.
   */
  queryStatistics(metric: MetricDef, query: StatisticsQuery): Promise<Bucket[]>;
  /**
   * Returns every source's workouts that end after `since`, by ascending end time. Their access and
   * change notifications belong to the metric `exercise_time`.
   */
  queryWorkouts(since: number): Promise<Workout[]>;
  /**
   * Returns an opaque value for each metric that stays equal while its samples and access are
   * unchanged. A metric is absent where the platform cannot tell.
   */
  getRevisions(metrics: readonly MetricDef[]): Promise<Partial<Record<MetricKey, string>>>;
  /** Deletes what `getRevisions` has stored. */
  clearRevisions(): Promise<void>;
  /** Validates every write first, and stores none when one is an `invalidSample`. */
  writeSamples(metric: MetricDef, writes: readonly SampleWrite[]): Promise<void>;
  /** Deletes the app's own samples. An identifier without a sample is ignored. */
  deleteSamples(metric: MetricDef, syncIdentifiers: readonly string[]): Promise<void>;

  /** Calls `callback` when the metric's samples change. Returns a function that unsubscribes. */
  subscribeToChanges(metric: MetricDef, callback: () => void): () => void;
  /** Sets the metrics whose changes launch the app in the background. Subscriptions stay active. */
  setBackgroundDelivery(metrics: readonly MetricDef[]): Promise<void>;
}
