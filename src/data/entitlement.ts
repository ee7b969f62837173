import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Product } from '@/billing/Billing';
import { type Feature, isFeatureAllowed } from '@/billing/features';
import type { PurchaseActions } from '@/runtime/purchases';
import type { Entitlement } from '@/stores/entitlementStore';

import { useRuntime } from './runtime';

/** Follows the user's entitlement, also in demo mode, whose sync context allows everything. */
export function useIsEntitled(feature: Feature): boolean {
  return useStore(useRuntime().entitlementStore, ({ pro }) => isFeatureAllowed(feature, pro));
}

export function useEntitlement(): Entitlement {
  return useStore(useRuntime().entitlementStore);
}

export function usePurchaseActions(): PurchaseActions {
  return useRuntime();
}

/** The price follows the store account's region, so it is not cached after the Paywall closes. */
export function useProduct(): UseQueryResult<Product> {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct(), gcTime: 0 });
}
