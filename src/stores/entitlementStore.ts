import { z } from 'zod';

import { PRO_PRODUCT_ID } from '@/billing/Billing';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const schema = z.object({
  pro: z.boolean().catch(false),
  isPurchasePending: z.boolean().catch(false),
  /** True until the app store reports the outcome. The OS can end the process during a payment. */
  hasStartedPurchase: z.boolean().catch(false),
  productId: z.string().catch(PRO_PRODUCT_ID),
  /** When the app store last reported ownership. Null until a purchase or a restore. */
  verifiedAt: z.number().nullable().catch(null),
});

export type EntitlementStore = PersistedStore<z.infer<typeof schema>>;

export function createEntitlementStore(storage: KeyValueStorage): EntitlementStore {
  return createPersistedStore({ storage, key: 'vitalume.entitlement', schema });
}
