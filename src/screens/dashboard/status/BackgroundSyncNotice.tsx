import { useMutation } from '@tanstack/react-query';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { InlineMessage } from '@/components/core/InlineMessage';
import {
  useLocalizer,
  usePreference,
  useRuntime,
  useSyncContext,
} from '@/screens/shared/runtimeHooks';
import { useContextQuery } from '@/screens/shared/useContextQuery';
import { HEALTH_QUERY_KEY } from '@/sync/queryKeys';

/** Says when background sync or the health store's background access is off, and offers the fix. */
export function BackgroundSyncNotice(): ReactElement | null {
  const { translate } = useLocalizer();
  const { preferenceStore } = useRuntime();
  const { healthStore } = useSyncContext();
  const isSyncEnabled = usePreference('backgroundEnabled');
  const { data: hasAccess = true, refetch: refetchAccess } = useContextQuery({
    queryKey: [...HEALTH_QUERY_KEY, 'backgroundAccess'],
    queryFn: () => healthStore.hasBackgroundAccess(),
  });

  function enableSync(): Promise<void> {
    return preferenceStore.commitChange(() => ({ backgroundEnabled: true }));
  }

  async function requestAccess(): Promise<void> {
    await healthStore.requestAccess({ includesBackground: true });
    const { data: isGranted } = await refetchAccess();
    // After two refusals Android no longer shows the prompt.
    if (!isGranted) await healthStore.openSettings();
  }

  const fix = useMutation({ mutationFn: isSyncEnabled ? requestAccess : enableSync });
  if (isSyncEnabled && hasAccess) return null;

  const cause = isSyncEnabled ? 'accessOff' : 'syncOff';
  return (
    <>
      <Banner
        tone="warning"
        icon={RefreshCwOff}
        title={translate(`dashboard.background.${cause}.title`)}
        description={translate(`dashboard.background.${cause}.description`)}
        action={{
          label: translate(`dashboard.background.${cause}.action`),
          onPress: () => fix.mutate(),
        }}
      />
      {fix.isError && <InlineMessage tone="error" title={translate('common.actionFailed')} />}
    </>
  );
}
