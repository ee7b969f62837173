import { z } from 'zod';

import { PRO_PRODUCT_ID } from '@/billing/Billing';
import { metricKeySchema } from '@/metrics/catalog';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import { IMPORT_RANGES } from './statisticsStore';
import type { KeyValueStorage } from './storage';

const proActionSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('enablePushes'), metricKeys: z.array(metricKeySchema) }),
  z.object({ name: z.literal('addWatchMetric'), metricKey: metricKeySchema }),
  z.object({ name: z.literal('sendHistory'), range: z.enum(IMPORT_RANGES) }),
  z.object({ name: z.literal('openBindings') }),
  z.object({ name: z.literal('openBindingSheet'), bindingId: z.string().nullable() }),
  z.object({ name: z.literal('saveSkippedReading'), bindingId: z.string(), readingId: z.number() }),
  z.object({ name: z.literal('enableBinding'), bindingId: z.string() }),
  z.object({ name: z.enum(['runShortcut', 'pinShortcut']), commandName: z.string() }),
]);

/** What the user requested when the Paywall opened instead. */
export type ProAction = z.infer<typeof proActionSchema>;

const schema = z.object({
  pro: z.boolean().catch(false),
  isPurchasePending: z.boolean().catch(false),
  /** True until the app store reports the outcome. The OS can end the process during a payment. */
  hasStartedPurchase: z.boolean().catch(false),
  productId: z.string().catch(PRO_PRODUCT_ID),
  /** When the app store last reported ownership. Null until a purchase or a restore. */
  verifiedAt: z.number().nullable().catch(null),
  /** The actions to complete once the user has Pro. */
  pendingActions: z.array(proActionSchema).catch([]),
});

export type Entitlement = z.infer<typeof schema>;
export type EntitlementStore = PersistedStore<Entitlement>;

export function createEntitlementStore(storage: KeyValueStorage): EntitlementStore {
  return createPersistedStore({ storage, key: 'vitalume.entitlement', schema });
}
