import type { RecordType } from 'react-native-health-connect';

import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { Clock } from '@/time/clock';
import { SECOND_MS } from '@/time/durations';

/** 90 requests per 15 minutes leave most of the foreground quota to queries. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

interface Dependencies {
  clock: Clock;
  appState: AppStateMonitor;
  takeChangedTypes: () => Promise<RecordType[]>;
}

interface Subscriber {
  recordType: RecordType;
  callback: () => void;
}

/** Health Connect sends no notifications, so changes are polled while the app is open. */
export class ChangePoller {
  private readonly dependencies: Dependencies;
  private readonly subscribers = new Set<Subscriber>();
  private cancelTimer: (() => void) | null = null;
  private isPolling = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    dependencies.appState.subscribeToChanges(() => this.updateTimer());
  }

  addSubscriber(recordType: RecordType, callback: () => void): () => void {
    const subscriber = { recordType, callback };
    this.subscribers.add(subscriber);
    this.updateTimer();
    return () => {
      this.subscribers.delete(subscriber);
      this.updateTimer();
    };
  }

  notifySubscribers(recordTypes: RecordType[]): void {
    for (const { recordType, callback } of [...this.subscribers]) {
      if (recordTypes.includes(recordType)) callback();
    }
  }

  private updateTimer(): void {
    const { clock, appState } = this.dependencies;
    if (this.subscribers.size > 0 && appState.isInForeground() && !this.isPolling) {
      this.cancelTimer ??= clock.startTimer(() => void this.runPoll(), POLL_INTERVAL_MS);
    } else {
      this.cancelTimer?.();
      this.cancelTimer = null;
    }
  }

  private async runPoll(): Promise<void> {
    this.cancelTimer = null;
    this.isPolling = true;
    let changedTypes: RecordType[] = [];
    try {
      changedTypes = await this.dependencies.takeChangedTypes();
    } catch {
      // The next poll reads the same changes. A sync run makes this request too, and reports errors.
    }
    this.isPolling = false;
    this.updateTimer();
    this.notifySubscribers(changedTypes);
  }
}
