import type { NetworkMonitor } from '@/hub/NetworkMonitor';
import type { EntitlementStore } from '@/stores/entitlementStore';
import type { Clock } from '@/time/Clock';

import type { Billing, Ownership, PurchaseOutcome } from './Billing';

/** Each action rejects when the app store fails, and then leaves the entitlement unchanged. */
export interface PurchaseActions {
  buyPro: () => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<Ownership | 'cancelled'>;
  /** Reads ownership again. It does not contact the store before a first purchase or restore. */
  refreshEntitlement: () => Promise<void>;
  /** Reads ownership after the store reported a transaction. */
  readOwnership: () => Promise<void>;
}

interface PurchaseDependencies {
  billing: Billing;
  entitlementStore: EntitlementStore;
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

export function createPurchaseActions({
  billing,
  entitlementStore,
  networkMonitor,
  clock,
}: PurchaseDependencies): PurchaseActions {
  async function saveOwnership(ownership: Ownership): Promise<void> {
    if (ownership === 'notOwned') {
      // Google Play's offline cache can omit a valid purchase.
      const network = await networkMonitor.getNetworkState();
      if (network.type === 'none') return;
    }
    // Set before it is saved: a user who has paid has Pro even when the write fails.
    entitlementStore.setState({
      pro: ownership === 'owned',
      isPurchasePending: ownership === 'pending',
      verifiedAt: clock.getTime(),
    });
    await entitlementStore.saveState();
  }

  async function readOwnership(): Promise<void> {
    const entitlementBeforeRead = entitlementStore.getState();
    const ownership = await billing.getOwnership();
    // The purchase sheet closing is a foreground event, whose read can be older than the purchase.
    if (entitlementStore.getState() === entitlementBeforeRead) await saveOwnership(ownership);
  }

  return {
    readOwnership,
    async buyPro() {
      const outcome = await billing.buyProduct();
      if (outcome === 'purchased') await saveOwnership('owned');
      if (outcome === 'pending') await saveOwnership('pending');
      return outcome;
    },
    async restorePurchases() {
      const ownership = await billing.restorePurchases();
      if (ownership !== 'cancelled') await saveOwnership(ownership);
      return ownership;
    },
    async refreshEntitlement() {
      if (entitlementStore.getState().verifiedAt !== null) await readOwnership();
    },
  };
}
