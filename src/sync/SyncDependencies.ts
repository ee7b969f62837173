import type { QueryClient } from '@tanstack/query-core';

import type { Feature } from '@/billing/features';
import type { HealthStore } from '@/health/HealthStore';
import type { HubClient } from '@/hub/HubClient';
import type { Localizer } from '@/i18n/localizer';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { Clock } from '@/time/clock';

import type { SyncStores } from './syncStores';

/** What a sync context receives from the runtime. Demo mode passes synthetic implementations. */
export interface SyncServices {
  healthStore: HealthStore;
  hubClient: HubClient;
  queryClient: QueryClient;
  clock: Clock;
  appState: AppStateMonitor;
  createUuid: () => string;
  getLocalizer: () => Localizer;
  hasNetwork: () => Promise<boolean>;
  isAllowed: (feature: Feature) => boolean;
}

export type SyncDependencies = SyncServices & SyncStores;
