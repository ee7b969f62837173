import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';

import { playErrorHaptic } from '@/components/core/feedback';
import { useRuntime, useSyncContext } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';

export interface SetupCompletion {
  isPending: boolean;
  error: Error | null;
  foreignEntityIds: string[];
  isAskingOwnership: boolean;
  /** Completes the setup, unless the hub has entities that may be someone else's. */
  continueSetup: () => void;
  /** Completes the setup without checking the hub. */
  finishSetup: () => void;
  dismissQuestion: () => void;
}

export function useSetupCompletion(metricKeys: MetricKey[]): SetupCompletion {
  const { completeSetup } = useRuntime();
  const { household, metricStore } = useSyncContext();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const [isAskingOwnership, setIsAskingOwnership] = useState(false);
  const completion = useMutation({
    async mutationFn(claimsEntities: boolean) {
      if (claimsEntities) await household.claimEntities();
      await completeSetup(metricKeys);
    },
    onError: playErrorHaptic,
  });
  const hubCheck = useMutation({
    mutationFn: async () =>
      (await household.findExistingEntities(metricStore.getState().personName))?.entityIds ?? [],
    onError: playErrorHaptic,
  });

  function finishSetup(): void {
    setIsAskingOwnership(false);
    // With no screen below this one, the change of mode shows the dashboard instead of Connect.
    navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ key, name }] }));
    completion.mutate(isAskingOwnership);
  }

  function handleCheckResult(foreignEntityIds: string[]): void {
    if (foreignEntityIds.length > 0) setIsAskingOwnership(true);
    else finishSetup();
  }

  return {
    isPending: hubCheck.isPending || completion.isPending,
    error: hubCheck.error ?? completion.error,
    foreignEntityIds: hubCheck.data ?? [],
    isAskingOwnership,
    // A callback passed to `mutate` does not run once the user has left the screen.
    continueSetup: () => hubCheck.mutate(undefined, { onSuccess: handleCheckResult }),
    finishSetup,
    dismissQuestion: () => setIsAskingOwnership(false),
  };
}
