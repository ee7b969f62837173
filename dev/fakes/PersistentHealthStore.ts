import AsyncStorage from '@react-native-async-storage/async-storage';

import { generateSamples } from '@/demo/generateSamples';
import type { AccessRequest, HealthStore } from '@/health/HealthStore';
import { systemClock } from '@/time/clock';

import { FakeHealthStore, type SampleInput } from '../../test/support/FakeHealthStore';

const STORAGE_KEY = 'dev.healthStore';

type WriteParameters = Parameters<HealthStore['writeSample']>;

interface Journal {
  isSeeded: boolean;
  addedSamples: SampleInput[];
  writes: WriteParameters[];
  accessRequests: AccessRequest[];
}

/** A health store with 30 days of generated samples, which replays later changes after a reload. */
export class PersistentHealthStore extends FakeHealthStore {
  private journal: Journal = { isSeeded: true, addedSamples: [], writes: [], accessRequests: [] };

  async loadSamples(): Promise<void> {
    const text = await AsyncStorage.getItem(STORAGE_KEY);
    if (text !== null) this.journal = JSON.parse(text) as Journal;

    if (this.journal.isSeeded) {
      this.addSamples(generateSamples(systemClock.getTime(), systemClock.getTimeZone()));
    }
    this.addSamples(this.journal.addedSamples);
    this.accessRequests.push(...this.journal.accessRequests);
    for (const parameters of this.journal.writes) await super.writeSample(...parameters);
  }

  override addSample(input: SampleInput): () => void {
    this.saveJournal({ addedSamples: [...this.journal.addedSamples, input] });
    return super.addSample(input);
  }

  override clearSamples(): void {
    this.saveJournal({ isSeeded: false, addedSamples: [], writes: [] });
    super.clearSamples();
  }

  override async writeSample(...parameters: WriteParameters): Promise<void> {
    await super.writeSample(...parameters);
    this.saveJournal({ writes: [...this.journal.writes, parameters] });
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
