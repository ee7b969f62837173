import { useMutation } from '@tanstack/react-query';

import type { Ownership, PurchaseOutcome } from '@/billing/Billing';
import { playErrorHaptic } from '@/components/core/feedback';
import type { Message } from '@/components/core/InlineMessage';
import { useEntitlement, useProduct, usePurchaseActions } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import type { Translate } from '@/i18n/translation';
import { useGoBack } from '@/screens/shared/navigation';

const TONES = {
  restored: 'success',
  pending: 'warning',
  nothingToRestore: 'info',
  priceFailed: 'error',
  purchaseFailed: 'error',
  restoreFailed: 'error',
} as const;

type PurchaseNoticeName = keyof typeof TONES;

/** The props of the `InlineMessage` that reports a response from the app store. */
interface PurchaseNotice extends Required<Message> {
  tone: (typeof TONES)[PurchaseNoticeName];
}

function describePurchaseNotice(name: PurchaseNoticeName, translate: Translate): PurchaseNotice {
  return {
    tone: TONES[name],
    title: translate(`paywall.notices.${name}.title`),
    hint: translate(`paywall.notices.${name}.hint`),
  };
}

const NOTICE_NAMES: Record<Ownership | 'cancelled', PurchaseNoticeName | null> = {
  owned: 'restored',
  pending: 'pending',
  notOwned: 'nothingToRestore',
  revoked: 'nothingToRestore',
  cancelled: null,
};

interface PurchaseRestoration {
  restorePurchases: () => void;
  isRestoring: boolean;
  /** The outcome of the last restore. Null before one has finished, and after a cancelled one. */
  notice: PurchaseNotice | null;
  clearNotice: () => void;
}

export function useRestorePurchases(): PurchaseRestoration {
  const { translate } = useLocalizer();
  const { restorePurchases } = usePurchaseActions();
  const { pro } = useEntitlement();
  const restore = useMutation({ mutationFn: restorePurchases, onError: playErrorHaptic });
  const noticeName = restore.isError ? 'restoreFailed' : restore.data && NOTICE_NAMES[restore.data];
  // A purchase or a refund after the restore makes its outcome obsolete.
  const isCurrent = restore.isError || pro === (restore.data === 'owned');

  return {
    restorePurchases: () => restore.mutate(),
    isRestoring: restore.isPending,
    notice: noticeName && isCurrent ? describePurchaseNotice(noticeName, translate) : null,
    clearNotice: restore.reset,
  };
}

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
  const { buyPro } = usePurchaseActions();
  const { isPurchasePending } = useEntitlement();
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
