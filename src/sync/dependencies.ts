import type { QueryClient } from '@tanstack/query-core';
import type { StoreApi } from 'zustand/vanilla';

import type { Feature } from '@/billing/features';
import type { HealthStore } from '@/health/HealthStore';
import type { SyncPause } from '@/hub/hubRouter';
import type { Hub } from '@/hub/transport';
import type { Localizer } from '@/i18n/localizer';
import type { MetricKey } from '@/metrics/catalog';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { BackgroundDeadline, RunProtected } from '@/scheduling/backgroundDeadline';
import type { StopFunction } from '@/scheduling/subscriptions';
import type { BindingStore } from '@/stores/bindingStore';
import type { SyncLog } from '@/stores/logStore';
import type { MetricStore } from '@/stores/metricStore';
import type { LogServices, PersistedLog } from '@/stores/persistedLog';
import type { StatisticsStore } from '@/stores/statisticsStore';
import type { StatusStore, SyncRunSummary } from '@/stores/statusStore';
import type { WatchReadingStore } from '@/stores/watchReadingStore';
import type { Clock } from '@/time/clock';

import type { PushQueue } from './push/pushQueue';
import type { MetricSelection } from './selection';

/** What a sync context receives from the runtime. Demo mode passes synthetic implementations. */
export interface SyncServices extends LogServices {
  healthStore: HealthStore;
  createHub: (pause: SyncPause) => Hub;
  queryClient: QueryClient;
  clock: Clock;
  appState: AppStateMonitor;
  runProtected: RunProtected;
  createUuid: () => string;
  getLocalizer: () => Localizer;
  isAllowed: (feature: Feature) => boolean;
  subscribeToEntitlement: (callback: () => void) => StopFunction;
  /** Whether the token belongs to an administrator of the hub. */
  isAdministrator: () => boolean;
}

/** The part of the sync state that ends with the process. */
export interface SyncActivity {
  isSyncing: boolean;
  isOffline: boolean;
  /** The number of each metric's change notifications that no read has covered yet. */
  unreadChangeCounts: Partial<Record<MetricKey, number>>;
  hasBackgroundRegistrationFailed: boolean;
}

/** What the parts of a sync context share. */
export interface SyncDependencies extends Pick<
  SyncServices,
  | 'healthStore'
  | 'queryClient'
  | 'clock'
  | 'appState'
  | 'createUuid'
  | 'getLocalizer'
  | 'isAllowed'
  | 'isAdministrator'
  | 'reportError'
> {
  hub: Hub;
  deadline: BackgroundDeadline;
  pushQueue: PushQueue;
  log: SyncLog;
  runHistory: PersistedLog<SyncRunSummary>;
  metricStore: MetricStore;
  bindingStore: BindingStore;
  statusStore: StatusStore;
  statisticsStore: StatisticsStore;
  watchReadingStore: WatchReadingStore;
  selectionStore: StoreApi<MetricSelection>;
  activityStore: StoreApi<SyncActivity>;
}
