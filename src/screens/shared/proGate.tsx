import { usePathname, useRouter } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';

import { type Feature, isFeatureAllowed } from '@/billing/features';
import { useIsInForeground } from '@/data/app';
import { useEntitlement, usePurchaseActions } from '@/data/entitlement';
import { useRuntime } from '@/data/runtime';
import type { ProAction } from '@/stores/entitlementStore';

import { useErrorToast } from './userActions';

interface ProGate {
  /** Opens the Paywall. `onUnlock` runs if the user gets Pro there. */
  openPaywall: (onUnlock?: () => void) => void;
  /** Runs `action` now when `feature` is allowed, and otherwise after a purchase on the Paywall. */
  runWithFeature: (feature: Feature, action: () => void) => void;
  /** Runs the action that opened the Paywall, at most once. */
  completePendingAction: () => void;
}

const ProGateContext = createContext<ProGate | null>(null);

export function ProGateProvider({ children }: { children: ReactNode }): ReactElement {
  const { entitlementStore } = useRuntime();
  const router = useRouter();
  const pendingActionRef = useRef<() => void>(undefined);

  const proGate = useMemo((): ProGate => {
    function openPaywall(onUnlock?: () => void): void {
      pendingActionRef.current = onUnlock;
      router.navigate('/paywall');
    }
    return {
      openPaywall,
      runWithFeature(feature, action) {
        if (isFeatureAllowed(feature, entitlementStore.getState().pro)) action();
        else openPaywall(action);
      },
      completePendingAction() {
        pendingActionRef.current?.();
        pendingActionRef.current = undefined;
      },
    };
  }, [entitlementStore, router]);

  return <ProGateContext value={proGate}>{children}</ProGateContext>;
}

export function useProGate(): ProGate {
  const proGate = use(ProGateContext);
  if (!proGate) throw new Error('useProGate was called outside ProGateProvider');
  return proGate;
}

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
