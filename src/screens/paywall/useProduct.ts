import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/billing/Billing';
import { useRuntime } from '@/data/runtime';

/** The price follows the store account's region, so it is not cached after the Paywall closes. */
export function useProduct(): UseQueryResult<Product> {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct(), gcTime: 0 });
}
