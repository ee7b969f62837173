import { useRouter } from 'expo-router';

import type { Action } from '@/components/core/PressableScale';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useRuntime, useSyncContext } from '@/data/runtime';
import { useManualSync } from '@/screens/shared/useManualSync';
import { useErrorToast } from '@/screens/shared/userActions';

export type RecoveryActionName = 'retrySync' | 'resumeSync' | 'updateToken' | 'addHomeNetwork';

/** Returns the actions with which the user can clear a `SyncBlocker`. */
export function useRecoveryActions(): Record<RecoveryActionName, Action> {
  const { translate } = useLocalizer();
  const { addHomeNetwork } = useRuntime();
  const { resumeSync } = useSyncContext();
  const router = useRouter();
  const runManualSync = useManualSync();
  const showErrorOnFailure = useErrorToast();
  const showToast = useShowToast();

  async function addHomeNetworkOrShowReason(): Promise<void> {
    const wasAdded = await addHomeNetwork();
    if (!wasAdded) showToast({ message: translate('dashboard.banners.awayFromHome.noWifi') });
  }

  return {
    retrySync: { label: translate('dashboard.banners.retry'), onPress: () => void runManualSync() },
    resumeSync: { label: translate('common.tryAgain'), onPress: () => void resumeSync() },
    updateToken: {
      label: translate('dashboard.banners.unauthorized.action'),
      onPress: () => router.navigate('/connect?focus=token'),
    },
    addHomeNetwork: {
      label: translate('dashboard.banners.awayFromHome.action'),
      onPress: () => showErrorOnFailure(addHomeNetworkOrShowReason()),
    },
  };
}
