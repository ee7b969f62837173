import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { PurchaseOutcome } from '@/billing/Billing';
import { playErrorHaptic } from '@/components/core/feedback';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';

import { describePurchaseNotice, type PurchaseNotice } from './describePurchaseNotice';
import { useProduct } from './useProduct';
import { useRestorePurchases } from './useRestorePurchases';

interface Checkout {
  buyPro: () => void;
  isBuying: boolean;
  restorePurchases: () => void;
  isRestoring: boolean;
  /** The outcome of the last action, or else the condition that delays a purchase. */
  notice: PurchaseNotice | null;
}

export function useCheckout(): Checkout {
  const { translate } = useLocalizer();
  const { buyPro, entitlementStore } = useRuntime();
  const isPurchasePending = useStore(entitlementStore, (state) => state.isPurchasePending);
  const product = useProduct();
  const purchase = useMutation({ mutationFn: buyPro, onError: playErrorHaptic });
  const restoration = useRestorePurchases();
  const goBack = useGoBack();

  function getNotice(): PurchaseNotice | null {
    if (restoration.notice) return restoration.notice;
    if (purchase.isError) return describePurchaseNotice('purchaseFailed', translate);
    if (product.isError) return describePurchaseNotice('priceFailed', translate);
    return isPurchasePending ? describePurchaseNotice('pending', translate) : null;
  }

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome === 'cancelled') goBack();
  }

  return {
    buyPro() {
      restoration.clearNotice();
      // Unlike an option of `useMutation`, this callback does not run after the Paywall has closed.
      purchase.mutate(undefined, { onSuccess: handleOutcome });
    },
    isBuying: purchase.isPending,
    restorePurchases() {
      purchase.reset();
      restoration.restorePurchases();
    },
    isRestoring: restoration.isRestoring,
    notice: getNotice(),
  };
}
