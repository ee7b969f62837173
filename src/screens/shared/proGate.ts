import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useIsInForeground } from '@/data/app';
import { useEntitlement, usePurchaseActions } from '@/data/entitlement';
import type { ProAction } from '@/stores/entitlementStore';

import { useErrorToast } from './userActions';

/** Returns a function that opens the Paywall. `useUnlockedAction` completes its `action`. */
export function useOpenPaywall(): (action?: ProAction) => void {
  const { addPendingAction } = usePurchaseActions();
  const showErrorOnFailure = useErrorToast();
  const router = useRouter();

  return (action) => {
    if (action) showErrorOnFailure(addPendingAction(action));
    router.navigate('/paywall');
  };
}

/**
 * Calls `completeAction` once for each pending action named `name` for which `isReady` is true,
 * when the user has Pro and has left the Paywall. It waits for the foreground, because an action
 * can show a permission prompt.
 */
export function useUnlockedAction<Name extends ProAction['name']>(
  name: Name,
  completeAction: (action: ProAction & { name: Name }) => unknown,
  isReady: (action: ProAction & { name: Name }) => boolean = () => true,
): void {
  const { pro, pendingActions } = useEntitlement();
  const { removePendingAction } = usePurchaseActions();
  const showErrorOnFailure = useErrorToast();
  const isInForeground = useIsInForeground();
  const canComplete = usePathname() !== '/paywall' && isInForeground && pro;
  const nextAction = pendingActions
    .filter((action): action is ProAction & { name: Name } => action.name === name)
    .find(isReady);

  const runAction = useEffectEvent((action: ProAction & { name: Name }) => {
    // Removed immediately: returning from a permission prompt would otherwise repeat the action.
    showErrorOnFailure(Promise.all([removePendingAction(action), completeAction(action)]));
  });

  useEffect(() => {
    if (canComplete && nextAction) runAction(nextAction);
  }, [canComplete, nextAction]);
}
