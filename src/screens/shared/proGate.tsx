import { useRouter } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useMemo, useRef } from 'react';

import { type Feature, isFeatureAllowed } from '@/billing/features';
import { useRuntime } from '@/data/runtime';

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
