import { usePreference } from '@/data/preferences';
import { useContextQuery, useRuntime, useSyncContext } from '@/data/runtime';
import { HEALTH_QUERY_KEY } from '@/sync/queryKeys';

import { useErrorToast, useOpenHealthSettings } from './userActions';

const ACCESS_QUERY_KEY = [...HEALTH_QUERY_KEY, 'backgroundAccess'];

interface BackgroundSync {
  isEnabled: boolean;
  /** Whether background sync is on although the health store refuses background reads. */
  isAccessMissing: boolean;
  /** Enabling also requests background access. */
  setEnabled: (isEnabled: boolean) => void;
  openAccessSettings: () => void;
}

export function useBackgroundSync(): BackgroundSync {
  const { preferenceStore } = useRuntime();
  const { healthStore, invalidateQueries } = useSyncContext();
  const isEnabled = usePreference('backgroundEnabled');
  const showErrorOnFailure = useErrorToast();
  const openHealthSettings = useOpenHealthSettings();
  const { data: hasAccess = true } = useContextQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => healthStore.hasBackgroundAccess(),
  });

  async function saveEnabled(backgroundEnabled: boolean): Promise<void> {
    if (backgroundEnabled) {
      await healthStore.requestAccess({ includesBackground: true });
      invalidateQueries(ACCESS_QUERY_KEY);
    }
    await preferenceStore.commitChange(() => ({ backgroundEnabled }));
  }

  return {
    isEnabled,
    isAccessMissing: isEnabled && !hasAccess,
    setEnabled: (backgroundEnabled) => showErrorOnFailure(saveEnabled(backgroundEnabled)),
    openAccessSettings: openHealthSettings,
  };
}
