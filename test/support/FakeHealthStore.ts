import { InMemoryHealthStore } from '@/demo/InMemoryHealthStore';
import { SOURCE_NAMES } from '@/demo/profileBuilders';
import { SAMPLE_TYPES, type SampleRecord } from '@/demo/SampleRepository';
import { hasMapping } from '@/health/health-connect/mappingTable';
import type {
  AccessRequest,
  AccessStatus,
  AccessType,
  HealthStoreAvailability,
  SampleQuery,
  SampleWrite,
} from '@/health/HealthStore';
import { HealthStoreError, type HealthStoreErrorCode } from '@/health/HealthStoreError';
import { getMetric, METRIC_KEYS, type MetricDef, type MetricKey } from '@/metrics/catalog';
import type { Sample, SleepStage } from '@/metrics/Sample';
import type { Workout } from '@/metrics/workouts';
import type { Interval } from '@/time/intervals';

export interface SampleInput extends Interval {
  metricKey: MetricKey;
  value: number;
  /** Defaults to the source of generated activity, so the value adds to a seeded total in full. */
  sourceName?: string | null;
  /** Defaults to `asleep` for a sleep metric. */
  sleepStage?: SleepStage;
}

export interface WrittenSample extends Interval {
  metricKey: MetricKey;
  value: number;
  metadata: {
    source_entity: string;
    source_name: string;
    sync_identifier: string;
    sync_version: number;
  };
}

function createRecord(input: SampleInput): SampleRecord {
  const { metricKey, value, startTime, endTime, sourceName = SOURCE_NAMES.watch } = input;
  const sample: Sample = { value, startTime, endTime, sourceName, isOwn: false };
  if (getMetric(metricKey).category === 'sleep') sample.sleepStage = input.sleepStage ?? 'asleep';
  return { metricKey, sample };
}

/** The in-memory health store, with controls for its samples, permissions and failures. */
export class FakeHealthStore extends InMemoryHealthStore {
  readonly accessRequests: AccessRequest[] = [];
  backgroundMetricKeys: MetricKey[] = [];
  openSettingsCount = 0;
  hasAndroidMetrics = false;
  /** Counts the calls of every `HealthStore` method except the static lookup `supportsMetric`. */
  callCount = 0;

  private readonly unsubscribeFunctions = new Set<() => void>();
  private readonly deniedMetricKeys = new Set<MetricKey>();
  private readonly readErrorCodes = new Map<MetricKey, HealthStoreErrorCode | null>();
  private writeErrorCode: HealthStoreErrorCode | null = null;
  private unsupportedMetricKeys: readonly MetricKey[] = [];
  private availability: HealthStoreAvailability = 'available';
  private isDeviceLocked = false;
  private isBackgroundAccessGranted = true;
  private isBackgroundAccessSupported = true;
  private isReadAccessDisclosed = true;

  /** Returns a function that deletes the sample. */
  addSample(input: SampleInput): () => void {
    const records = [createRecord(input)];
    this.repository.replaceRecords([], records);
    return () => this.repository.replaceRecords(records, []);
  }

  addSamples(inputs: readonly SampleInput[]): void {
    this.repository.replaceRecords([], inputs.map(createRecord));
  }

  clearSamples(): void {
    this.workouts = [];
    this.repository.replaceRecords(this.getAllRecords(), []);
  }

  /** Returns the stored samples that the app wrote, each metric's by ascending end time. */
  getWrittenSamples(): WrittenSample[] {
    return this.getAllRecords().flatMap(({ metricKey, sample, metadata }) => {
      if (!metadata) return [];
      return {
        metricKey,
        value: sample.value,
        startTime: sample.startTime,
        endTime: sample.endTime,
        metadata: {
          source_entity: metadata.sourceEntity,
          source_name: metadata.sourceName,
          sync_identifier: metadata.syncIdentifier,
          sync_version: metadata.syncVersion,
        },
      };
    });
  }

  /** Denies both reading and writing. */
  setAccessDenied(metricKey: MetricKey, isDenied: boolean): void {
    if (isDenied) this.deniedMetricKeys.add(metricKey);
    else this.deniedMetricKeys.delete(metricKey);
    this.repository.notifySubscribers([metricKey]);
  }

  /** As on an iPhone, reads fail while locked, writes succeed, and unlocking notifies nobody. */
  setDeviceLocked(isLocked: boolean): void {
    this.isDeviceLocked = isLocked;
  }

  setReadError(metricKey: MetricKey, code: HealthStoreErrorCode | null): void {
    this.readErrorCodes.set(metricKey, code);
    this.repository.notifySubscribers([metricKey]);
  }

  setWriteError(code: HealthStoreErrorCode | null): void {
    this.writeErrorCode = code;
  }

  setAvailability(availability: HealthStoreAvailability): void {
    this.availability = availability;
    this.repository.notifySubscribers(METRIC_KEYS);
  }

  setUnsupportedMetrics(metricKeys: readonly MetricKey[]): void {
    this.unsupportedMetricKeys = metricKeys;
    this.repository.notifySubscribers(METRIC_KEYS);
  }

  /** Limits the metrics that can be read and written to those of Health Connect. */
  setAndroidMetrics(isEnabled: boolean): void {
    this.hasAndroidMetrics = isEnabled;
    this.repository.notifySubscribers(METRIC_KEYS);
  }

  /** When false, as in an old Health Connect, no prompt or setting grants background access. */
  setBackgroundAccessSupported(isSupported: boolean): void {
    this.isBackgroundAccessSupported = isSupported;
  }

  setBackgroundAccess(isGranted: boolean): void {
    this.isBackgroundAccessGranted = isGranted;
    this.repository.notifySubscribers(METRIC_KEYS);
  }

  /** When false, as in HealthKit, a denied read succeeds and returns only the app's own samples. */
  setReadAccessDisclosed(isDisclosed: boolean): void {
    this.isReadAccessDisclosed = isDisclosed;
    this.repository.notifySubscribers(METRIC_KEYS);
  }

  removeSubscriptions(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    this.unsubscribeFunctions.clear();
  }

  getSubscriptionCount(): number {
    return this.unsubscribeFunctions.size;
  }

  override async getAvailability(): Promise<HealthStoreAvailability> {
    this.callCount += 1;
    return this.availability;
  }

  override supportsMetric(metric: MetricDef, accessType: AccessType): boolean {
    if (this.unsupportedMetricKeys.includes(metric.key)) return false;
    if (!this.hasAndroidMetrics) return super.supportsMetric(metric, accessType);
    return hasMapping(metric, accessType);
  }

  override async getAccessStatus(metric: MetricDef, accessType: AccessType): Promise<AccessStatus> {
    this.callCount += 1;
    const requestedMetrics = this.accessRequests.flatMap((request) => request[accessType] ?? []);
    if (!requestedMetrics.some(({ key }) => key === metric.key)) return 'notRequested';
    if (accessType === 'read' && !this.isReadAccessDisclosed) return 'undisclosed';
    return this.deniedMetricKeys.has(metric.key) ? 'denied' : 'granted';
  }

  override supportsBackgroundAccess(): boolean {
    return this.isBackgroundAccessSupported;
  }

  override async hasBackgroundAccess(): Promise<boolean> {
    this.callCount += 1;
    return this.isBackgroundAccessSupported && this.isBackgroundAccessGranted;
  }

  override async requestAccess(request: AccessRequest): Promise<void> {
    this.callCount += 1;
    this.assertAvailable();
    this.accessRequests.push(request);
  }

  override async openSettings(): Promise<void> {
    this.callCount += 1;
    this.openSettingsCount += 1;
  }

  /** `queryLatestSample` and `queryStatistics` call this, so they count and fail in the same way. */
  override async querySamples(
    metric: MetricDef,
    since: number,
    query?: SampleQuery,
  ): Promise<Sample[]> {
    this.simulateRead(metric);
    const samples = await super.querySamples(metric, since, query);
    const isDenied = this.deniedMetricKeys.has(metric.key);
    return isDenied ? samples.filter((sample) => sample.isOwn) : samples;
  }

  override async queryWorkouts(since: number): Promise<Workout[]> {
    this.simulateRead(getMetric('exercise_time'));
    return this.deniedMetricKeys.has('exercise_time') ? [] : super.queryWorkouts(since);
  }

  override async writeSamples(metric: MetricDef, writes: readonly SampleWrite[]): Promise<void> {
    this.simulateWrite(metric);
    await super.writeSamples(metric, writes);
  }

  override async deleteSamples(
    metric: MetricDef,
    syncIdentifiers: readonly string[],
  ): Promise<void> {
    this.simulateWrite(metric);
    await super.deleteSamples(metric, syncIdentifiers);
  }

  override subscribeToChanges(metric: MetricDef, callback: () => void): () => void {
    this.callCount += 1;
    const unsubscribe = super.subscribeToChanges(metric, callback);
    this.unsubscribeFunctions.add(unsubscribe);
    return () => {
      this.unsubscribeFunctions.delete(unsubscribe);
      unsubscribe();
    };
  }

  override async setBackgroundDelivery(metrics: readonly MetricDef[]): Promise<void> {
    this.callCount += 1;
    this.backgroundMetricKeys = metrics.map((metric) => metric.key);
  }

  private getAllRecords(): SampleRecord[] {
    return SAMPLE_TYPES.flatMap((sampleType) => this.repository.getRecords(sampleType));
  }

  private simulateRead(metric: MetricDef): void {
    this.callCount += 1;
    this.assertAvailable();
    this.assertSupported(metric, 'read');
    const code = this.getReadErrorCode(metric.key);
    if (code) throw new HealthStoreError(code, `Cannot read ${metric.key}: code=${code}`);
  }

  private simulateWrite(metric: MetricDef): void {
    this.callCount += 1;
    this.assertAvailable();
    const code = this.deniedMetricKeys.has(metric.key) ? 'accessDenied' : this.writeErrorCode;
    if (code) throw new HealthStoreError(code, `Cannot write ${metric.key}: code=${code}`);
  }

  private getReadErrorCode(metricKey: MetricKey): HealthStoreErrorCode | null {
    if (this.isDeviceLocked) return 'deviceLocked';
    if (this.isReadAccessDisclosed && this.deniedMetricKeys.has(metricKey)) return 'accessDenied';
    return this.readErrorCodes.get(metricKey) ?? null;
  }

  private assertAvailable(): void {
    if (this.availability !== 'available') {
      throw new HealthStoreError('unavailable', `The health store is ${this.availability}`);
    }
  }
}
