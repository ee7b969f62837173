import type { Billing, Ownership, PurchaseOutcome } from '@/billing/Billing';
import type { NetworkMonitor } from '@/hub/NetworkMonitor';
import type { ReportError } from '@/stores/diagnostics';
import type { Entitlement, EntitlementStore, ProAction } from '@/stores/entitlementStore';
import type { Clock } from '@/time/clock';
import { DAY_MS, hasElapsed } from '@/time/durations';

/** An Ask to Buy request expires after this time. StoreKit reports neither that nor a refusal. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

/** An action that calls the app store rejects when that fails, and leaves Pro unchanged. */
export interface PurchaseActions {
  buyPro: () => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<Ownership | 'cancelled'>;
  /** Reads ownership again. It does not query StoreKit before a first purchase or restore. */
  refreshEntitlement: () => Promise<void>;
  /** Reads ownership after the store reported a transaction. */
  readOwnership: () => Promise<void>;
  /** Records the action that opens the Paywall. It is persisted when a purchase starts. */
  addPendingAction: (action: ProAction) => Promise<void>;
  removePendingAction: (action: ProAction) => Promise<void>;
  /** Removes the pending actions, unless a purchase has completed or can still complete. */
  discardDeclinedActions: () => Promise<void>;
}

interface PurchaseDependencies {
  billing: Billing;
  entitlementStore: EntitlementStore;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  diagnostics: { reportError: ReportError };
}

export function createPurchaseActions({
  billing,
  entitlementStore,
  networkMonitor,
  clock,
  diagnostics,
}: PurchaseDependencies): PurchaseActions {
  let isBuying = false;
  let ownershipRevision = 0;

  /** Applies `change` before it is saved: a user who has paid has Pro even when the write fails. */
  function saveChange(change: Partial<Entitlement>): Promise<void> {
    entitlementStore.setState(change);
    return entitlementStore.saveState();
  }

  function saveOwnership(ownership: Ownership): Promise<void> {
    ownershipRevision += 1;
    return saveChange({
      pro: ownership === 'owned',
      isPurchasePending: ownership === 'pending',
      hasStartedPurchase: false,
      verifiedAt: clock.getTime(),
    });
  }

  function isAwaitingApproval(): boolean {
    const { isPurchasePending, verifiedAt } = entitlementStore.getState();
    if (billing.provider === 'googlePlay' || !isPurchasePending) return false;
    return !hasElapsed(verifiedAt, APPROVAL_TIMEOUT_MS, clock.getTime());
  }

  /** Offline, the stores respond from a cache that can omit a valid purchase. */
  async function isAuthoritativeResult(ownership: Ownership): Promise<boolean> {
    return ownership !== 'notOwned' || (await networkMonitor.getNetworkState()).type !== 'none';
  }

  async function readOwnership(): Promise<void> {
    const revisionBeforeRead = ownershipRevision;
    const ownership = await billing.getOwnership();
    if (!(await isAuthoritativeResult(ownership))) return;
    // The purchase sheet closing is a foreground event, whose read can be older than the purchase.
    if (ownershipRevision !== revisionBeforeRead) return;
    if (ownership !== 'owned' && (isBuying || isAwaitingApproval())) return;
    await saveOwnership(ownership);
  }

  async function discardDeclinedActions(): Promise<void> {
    const { pro, isPurchasePending, hasStartedPurchase } = entitlementStore.getState();
    if (!pro && !isPurchasePending && !hasStartedPurchase) await saveChange({ pendingActions: [] });
  }

  async function buyPro(): Promise<PurchaseOutcome> {
    isBuying = true;
    try {
      // A failed write must not prevent the purchase.
      await saveChange({ hasStartedPurchase: true }).catch((error: unknown) =>
        diagnostics.reportError(error, 'savePurchaseStart'),
      );
      const outcome = await billing.buyProduct();
      if (outcome === 'cancelled') {
        await saveChange({ hasStartedPurchase: false });
        await discardDeclinedActions();
      } else {
        await saveOwnership(outcome === 'purchased' ? 'owned' : 'pending');
      }
      return outcome;
    } finally {
      isBuying = false;
    }
  }

  async function restorePurchases(): Promise<Ownership | 'cancelled'> {
    const ownership = await billing.restorePurchases();
    if (ownership === 'cancelled') return ownership;
    if (!(await isAuthoritativeResult(ownership))) {
      throw new Error('Cannot restore purchases: the network type is "none"');
    }
    if (ownership !== 'owned' && isAwaitingApproval()) return 'pending';
    await saveOwnership(ownership);
    return ownership;
  }

  return {
    buyPro,
    restorePurchases,
    readOwnership,
    async refreshEntitlement() {
      const { hasStartedPurchase, verifiedAt } = entitlementStore.getState();
      const isReadNeeded =
        billing.provider === 'googlePlay' || hasStartedPurchase || verifiedAt !== null;
      if (isReadNeeded) await readOwnership();
    },
    async addPendingAction(action) {
      const { pendingActions, isPurchasePending } = entitlementStore.getState();
      entitlementStore.setState({ pendingActions: [...pendingActions, action] });
      if (isPurchasePending) await entitlementStore.saveState();
    },
    removePendingAction(action) {
      const { pendingActions } = entitlementStore.getState();
      return saveChange({ pendingActions: pendingActions.filter((other) => other !== action) });
    },
    discardDeclinedActions,
  };
}
