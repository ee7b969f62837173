import AsyncStorage from '@react-native-async-storage/async-storage';

import { generateSamples, generateWorkouts } from '@/demo/demoHealthStore';
import type { AccessRequest, SampleWrite } from '@/health/HealthStore';
import { getMetric, type MetricDef, type MetricKey } from '@/metrics/catalog';
import type { Workout } from '@/metrics/workouts';

import { FakeHealthStore, type SampleInput } from '../../test/support/FakeHealthStore';

const STORAGE_KEY = 'dev.healthJournal';

interface Journal {
  isSeeded: boolean;
  hasAndroidMetrics: boolean;
  addedSamples: SampleInput[];
  addedWorkouts: Workout[];
  batches: { metricKey: MetricKey; writes: readonly SampleWrite[] }[];
  accessRequests: AccessRequest[];
}

/** A health store with 30 days of generated samples, which replays later changes after a reload. */
export class PersistentHealthStore extends FakeHealthStore {
  private journal: Journal = {
    isSeeded: true,
    hasAndroidMetrics: false,
    addedSamples: [],
    addedWorkouts: [],
    batches: [],
    accessRequests: [],
  };

  async loadSamples(): Promise<void> {
    const text = await AsyncStorage.getItem(STORAGE_KEY);
    if (text !== null) this.journal = JSON.parse(text) as Journal;

    if (this.journal.isSeeded) {
      const now = this.clock.getTime();
      this.addSamples(generateSamples(now, this.clock.getTimeZone()));
      this.workouts.push(...generateWorkouts(now, this.clock.getTimeZone()));
    }
    this.addSamples(this.journal.addedSamples);
    this.workouts.push(...this.journal.addedWorkouts);
    this.accessRequests.push(...this.journal.accessRequests);
    for (const { metricKey, writes } of this.journal.batches) {
      await super.writeSamples(getMetric(metricKey), writes);
    }
    super.setAndroidMetrics(this.journal.hasAndroidMetrics);
  }

  override addSample(input: SampleInput): () => void {
    this.saveJournal({ addedSamples: [...this.journal.addedSamples, input] });
    return super.addSample(input);
  }

  override addWorkout(workout: Workout): void {
    this.saveJournal({ addedWorkouts: [...this.journal.addedWorkouts, workout] });
    super.addWorkout(workout);
  }

  override clearSamples(): void {
    this.saveJournal({ isSeeded: false, addedSamples: [], addedWorkouts: [], batches: [] });
    super.clearSamples();
  }

  override setAndroidMetrics(isEnabled: boolean): void {
    this.saveJournal({ hasAndroidMetrics: isEnabled });
    super.setAndroidMetrics(isEnabled);
  }

  override async writeSamples(metric: MetricDef, writes: readonly SampleWrite[]): Promise<void> {
    await super.writeSamples(metric, writes);
    this.saveJournal({ batches: [...this.journal.batches, { metricKey: metric.key, writes }] });
  }

  override async deleteSamples(
    metric: MetricDef,
    syncIdentifiers: readonly string[],
  ): Promise<void> {
    await super.deleteSamples(metric, syncIdentifiers);
    const batches = this.journal.batches.map(({ metricKey, writes }) => ({
      metricKey,
      writes: writes.filter(({ metadata }) => !syncIdentifiers.includes(metadata.syncIdentifier)),
    }));
    this.saveJournal({ batches });
  }

  override async requestAccess(request: AccessRequest): Promise<void> {
    await super.requestAccess(request);
    this.saveJournal({ accessRequests: this.accessRequests });
  }

  private saveJournal(change: Partial<Journal>): void {
    this.journal = { ...this.journal, ...change };
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(this.journal));
  }
}
