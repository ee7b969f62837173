import type { ReadFailure } from '@/health/HealthStoreError';
import type { MetricKey } from '@/metrics/catalog';
import type { Binding } from '@/stores/bindingStore';
import { appendLogEntry, type SyncLogEntry } from '@/stores/logStore';
import type { SyncInterruption, SyncRunSummary } from '@/stores/statusStore';

import type { SyncDependencies } from './SyncDependencies';
import type { SyncOptions } from './syncOptions';

/** The result of reading one metric for a push. */
export type ReadOutcome =
  'queued' | 'unchanged' | 'noData' | 'outOfRange' | 'entityBound' | ReadFailure;

/** The result of one push request. After `retrying` the push is still in the queue. */
export type SendOutcome = 'sent' | 'retrying' | 'failed';

export type PullOutcome =
  | NonNullable<Binding['lastResult']>['outcome']
  | NonNullable<Binding['error']>
  | 'unchanged'
  | 'deferred'
  | 'hubFailed';

interface SyncOutcomes {
  readOutcomes: Map<MetricKey, ReadOutcome>;
  sendOutcomes: Map<MetricKey, SendOutcome>;
  /** Keyed by binding ID. */
  pullOutcomes: Map<string, PullOutcome>;
}

export type SyncResult = SyncRunSummary & SyncOutcomes;

/** The dependencies and the progress of one pass over pushes and pulls. */
export interface SyncRun extends SyncDependencies, SyncOutcomes {
  options: SyncOptions;
  signal: AbortSignal;
  /** Whether the last request before this run found the hub unreachable. */
  wasHubUnreachable: boolean;
  /** Whether a request of this run has succeeded. */
  hasHubResponded: boolean;
  /** Once set, the run sends no further request. */
  interruption: SyncInterruption | null;
}

export function logEvent(run: SyncRun, event: Omit<SyncLogEntry, 'id' | 'at'>): void {
  appendLogEntry(run.logStore, { id: run.createUuid(), at: run.clock.getTime(), ...event });
}
