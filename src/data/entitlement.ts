import { useStore } from 'zustand';

import { type Feature, isFeatureAllowed } from '@/billing/features';

import { useRuntime } from './runtime';

/** Follows the user's entitlement, also in demo mode, whose sync context allows everything. */
export function useIsEntitled(feature: Feature): boolean {
  return useStore(useRuntime().entitlementStore, ({ pro }) => isFeatureAllowed(feature, pro));
}
