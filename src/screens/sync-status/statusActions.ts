import { type Href, useRouter } from 'expo-router';

import type { Action } from '@/components/core/PressableScale';
import { useSetDemoMode } from '@/data/app';
import { useCanAddHomeNetwork, useConnection, useConnectionActions } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import { useSyncStatusValue } from '@/data/syncStatus';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useManualSync } from '@/screens/shared/syncActions';
import { useErrorToast, useOpenHealthSettings } from '@/screens/shared/userActions';

import type { StatusActionName } from './statusText';

/** Returns the action named `actionName`, or null for none. */
export function useStatusAction(actionName: StatusActionName | null): Action | null {
  const { translate } = useLocalizer();
  const { addHomeNetwork } = useConnectionActions();
  const canAddHomeNetwork = useCanAddHomeNetwork();
  const router = useRouter();
  const metricKey = useSyncStatusValue((status) => status.metricKeys[0]);
  const openPaywall = useOpenPaywall();
  const runManualSync = useManualSync();
  const openHealthSettings = useOpenHealthSettings();
  const showErrorOnFailure = useErrorToast();

  /** From a screen above the tabs, navigating would add a second tab navigator. */
  function openTab(href: Href): void {
    if (router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  }

  const handlers: Record<StatusActionName, () => void> = {
    retry: () => void runManualSync(),
    updateToken: () => router.navigate('/connect?focus=token'),
    addHomeNetwork: () => showErrorOnFailure(addHomeNetwork()),
    resolveConflict: () => openTab('/?sheet=conflict'),
    openHubSettings: () => router.navigate('/settings/hub'),
    openLog: () => openTab('/log'),
    openMetric: () => router.navigate(`/metric/${metricKey}`),
    openMetrics: () => openTab('/metrics'),
    openBindings: () => openTab('/bindings'),
    openPaywall: () => openPaywall(),
    openHealthSettings,
  };
  const name =
    actionName === 'addHomeNetwork' && !canAddHomeNetwork ? 'openHubSettings' : actionName;
  return name && { label: translate(`syncStatus.actions.${name}`), onPress: handlers[name] };
}

/** Returns the action that leaves demo mode: to the saved hub, or to Connect without one. */
export function useLeaveDemoAction(): Action {
  const { translate } = useLocalizer();
  const setDemoMode = useSetDemoMode();
  const router = useRouter();
  const showErrorOnFailure = useErrorToast();

  return useConnection()
    ? {
        label: translate('syncStatus.demoCard.exit'),
        onPress: () => showErrorOnFailure(setDemoMode(false)),
      }
    : { label: translate('common.connectHub'), onPress: () => router.navigate('/connect') };
}
