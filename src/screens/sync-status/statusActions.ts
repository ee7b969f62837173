import { useRouter } from 'expo-router';

import type { Action } from '@/components/core/PressableScale';
import { useShowToast } from '@/components/core/Toast';
import { useConnection } from '@/data/connection';
import { useLocalizer, useRuntime, useSyncContext } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import { useManualSync } from '@/screens/shared/useManualSync';
import { useErrorToast, useOpenHealthSettings } from '@/screens/shared/userActions';

import type { StatusActionName } from './statusText';

/** Returns the action named `actionName`, or null for none. `metricKey` is the metric that it concerns. */
export function useStatusAction(
  actionName: StatusActionName | null,
  metricKey?: MetricKey,
): Action | null {
  const { translate } = useLocalizer();
  const { addHomeNetwork } = useRuntime();
  const { claimEntities } = useSyncContext().household;
  const router = useRouter();
  const runManualSync = useManualSync();
  const openHealthSettings = useOpenHealthSettings();
  const showErrorOnFailure = useErrorToast();
  const showToast = useShowToast();

  async function addHomeNetworkOrShowReason(): Promise<void> {
    if (!(await addHomeNetwork())) showToast({ message: translate('syncStatus.noWifi') });
  }

  const handlers: Record<StatusActionName, () => void> = {
    retry: () => void runManualSync(),
    updateToken: () => router.navigate('/connect?focus=token'),
    addHomeNetwork: () => showErrorOnFailure(addHomeNetworkOrShowReason()),
    resolveConflict: () => showErrorOnFailure(claimEntities()),
    openHubSettings: () => router.navigate('/settings/hub'),
    openLog: () => router.navigate('/log'),
    openMetric: () => router.navigate(`/metric/${metricKey}`),
    openMetrics: () => router.navigate('/metrics'),
    openBindings: () => router.navigate('/bindings'),
    openPaywall: () => router.navigate('/paywall'),
    openHealthSettings,
  };
  return (
    actionName && {
      label: translate(`syncStatus.actions.${actionName}`),
      onPress: handlers[actionName],
    }
  );
}

/** Returns the action that leaves demo mode: to the saved hub, or to Connect without one. */
export function useLeaveDemoAction(): Action {
  const { translate } = useLocalizer();
  const { setDemoMode } = useRuntime();
  const router = useRouter();
  const showErrorOnFailure = useErrorToast();

  return useConnection()
    ? {
        label: translate('syncStatus.demoCard.exit'),
        onPress: () => showErrorOnFailure(setDemoMode(false)),
      }
    : { label: translate('common.connectHub'), onPress: () => router.navigate('/connect') };
}
