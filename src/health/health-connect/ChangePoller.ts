import { getChanges, type RecordType } from 'react-native-health-connect';

import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { Clock } from '@/time/clock';
import { SECOND_MS } from '@/time/durations';

import type { AccessManager } from './AccessManager';
import { convertError } from './errors';

/** 90 requests per 15 minutes leave most of the foreground quota to queries. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

interface Dependencies {
  clock: Clock;
  appState: AppStateMonitor;
  accessManager: AccessManager;
  initializeClient: () => Promise<void>;
}

interface Subscriber {
  recordType: RecordType;
  callback: () => void;
}

/** Health Connect sends no notifications, so one changes token is polled for all subscribers. */
export class ChangePoller {
  private readonly dependencies: Dependencies;
  private readonly subscribers = new Set<Subscriber>();
  private cursor: { changesToken: string; recordTypes: RecordType[] } | null = null;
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
    try {
      await this.dependencies.initializeClient();
      const recordTypes = await this.getReadableTypes();
      let hasMore = recordTypes.length > 0;
      while (hasMore) hasMore = await this.readChangesPage(recordTypes);
    } catch (error) {
      // A revoked type or an unparsable record would fail every later request with this token.
      if (convertError(error, 'read').code !== 'deferred') {
        this.cursor = null;
        this.dependencies.accessManager.clearCache();
      }
    } finally {
      this.isPolling = false;
      this.updateTimer();
    }
  }

  /** One type without read access would fail the request for all of them. */
  private async getReadableTypes(): Promise<RecordType[]> {
    const recordTypes = new Set<RecordType>();
    for (const { recordType } of [...this.subscribers]) {
      if (await this.dependencies.accessManager.isGranted({ accessType: 'read', recordType })) {
        recordTypes.add(recordType);
      }
    }
    return [...recordTypes].sort();
  }

  /** Notifies the subscribers that one page of changes concerns. Returns whether more follow. */
  private async readChangesPage(recordTypes: RecordType[]): Promise<boolean> {
    const hasSameTypes = this.cursor?.recordTypes.join() === recordTypes.join();
    const changesToken = hasSameTypes ? this.cursor?.changesToken : undefined;
    const changes = await getChanges({ recordTypes, changesToken });
    if (changesToken && changes.changesTokenExpired) {
      this.cursor = null;
      return true;
    }
    this.cursor = { changesToken: changes.nextChangesToken, recordTypes };

    // A new token omits the changes before its creation, and a deletion does not name its type.
    const changedTypes =
      !changesToken || changes.deletionChanges.length > 0
        ? recordTypes
        : changes.upsertionChanges.map(({ record }) => record.recordType);
    for (const { recordType, callback } of [...this.subscribers]) {
      if (changedTypes.includes(recordType)) callback();
    }
    return changes.hasMore;
  }
}
