import type { Billing, Ownership, PurchaseOutcome } from '@/billing/Billing';
import type { NetworkMonitor } from '@/hub/NetworkMonitor';
import type { EntitlementStore } from '@/stores/entitlementStore';
import type { Clock } from '@/time/clock';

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
  /** Google Play's offline cache can omit a valid purchase. */
  async function isConclusive(ownership: Ownership): Promise<boolean> {
    return ownership !== 'notOwned' || (await networkMonitor.getNetworkState()).type !== 'none';
  }

  async function saveOwnership(ownership: Ownership): Promise<void> {
    // Set before it is saved: a user who has paid has Pro even when the write fails.
    entitlementStore.setState({
      pro: ownership === 'owned',
      isPurchasePending: ownership === 'pending',
      hasStartedPurchase: false,
      verifiedAt: clock.getTime(),
    });
    await entitlementStore.saveState();
  }

  /** Never rejects, so that a failed write does not prevent a purchase. */
  async function setPurchaseStarted(hasStartedPurchase: boolean): Promise<void> {
    entitlementStore.setState({ hasStartedPurchase });
    await Promise.allSettled([entitlementStore.saveState()]);
  }

  async function readOwnership(): Promise<void> {
    const entitlementBeforeRead = entitlementStore.getState();
    const ownership = await billing.getOwnership();
    if (!(await isConclusive(ownership))) return;
    // The purchase sheet closing is a foreground event, whose read can be older than the purchase.
    if (entitlementStore.getState() === entitlementBeforeRead) await saveOwnership(ownership);
  }

  return {
    readOwnership,
    async buyPro() {
      await setPurchaseStarted(true);
      const outcome = await billing.buyProduct();
      if (outcome === 'purchased') await saveOwnership('owned');
      if (outcome === 'pending') await saveOwnership('pending');
      if (outcome === 'cancelled') await setPurchaseStarted(false);
      return outcome;
    },
    async restorePurchases() {
      const ownership = await billing.restorePurchases();
      if (ownership !== 'cancelled' && (await isConclusive(ownership))) {
        await saveOwnership(ownership);
      }
      return ownership;
    },
    async refreshEntitlement() {
      const { hasStartedPurchase, verifiedAt } = entitlementStore.getState();
      if (hasStartedPurchase || verifiedAt !== null) await readOwnership();
    },
  };
}
