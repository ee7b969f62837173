import { useMutation } from '@tanstack/react-query';

import type { Ownership } from '@/billing/Billing';
import { playErrorHaptic } from '@/components/core/feedback';
import { useLocalizer, useRuntime } from '@/data/runtime';

import {
  describePurchaseNotice,
  type PurchaseNotice,
  type PurchaseNoticeName,
} from './describePurchaseNotice';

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
  const { restorePurchases } = useRuntime();
  const restore = useMutation({ mutationFn: restorePurchases, onError: playErrorHaptic });
  const noticeName = restore.isError ? 'restoreFailed' : restore.data && NOTICE_NAMES[restore.data];
  return {
    restorePurchases: () => restore.mutate(),
    isRestoring: restore.isPending,
    notice: noticeName ? describePurchaseNotice(noticeName, translate) : null,
    clearNotice: restore.reset,
  };
}
