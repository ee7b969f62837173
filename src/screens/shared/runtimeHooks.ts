import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type Feature, isFeatureAllowed } from '@/billing/isFeatureAllowed';
import type { Localizer } from '@/i18n/createLocalizer';
import type { MetricKey } from '@/metrics/catalog';
import type { ActiveContext } from '@/runtime/createActiveContext';
import type { Runtime } from '@/runtime/createRuntime';
import type { Connection } from '@/stores/connectionStore';
import type { MetricSetting } from '@/stores/metricStore';
import type { Preferences } from '@/stores/preferenceStore';

export const RuntimeProvider = createContext<Runtime | null>(null);
export const SyncContextProvider = createContext<ActiveContext | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeProvider);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useSyncContext(): ActiveContext {
  const context = use(SyncContextProvider);
  if (!context) throw new Error('useSyncContext was called outside SyncContextProvider');
  return context;
}

export function useLocalizer(): Localizer {
  return useStore(useRuntime().localizerStore);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().preferenceStore, (preferences) => preferences[name]);
}

export function useConnection(): Connection | null {
  return useStore(useRuntime().connectionStore, (state) => state.connection);
}

/** Follows the user's entitlement, also in demo mode, whose sync context allows everything. */
export function useIsAllowed(feature: Feature): boolean {
  return useStore(useRuntime().entitlementStore, ({ pro }) => isFeatureAllowed(feature, pro));
}

export function useMetricSetting(metricKey: MetricKey): MetricSetting {
  return useStore(useSyncContext().metricStore, (state) => state.settings[metricKey]);
}
