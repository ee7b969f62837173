import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { HEALTH_QUERY_KEY } from '@/sync/queryKeys';

import { useLocalizer, usePreference, useRuntime, useSyncContext } from '../shared/runtimeHooks';
import { useReportFailure } from '../shared/useReportFailure';
import { ToggleRow } from './ToggleRow';

export function BackgroundSyncRow(): ReactElement {
  const { translate } = useLocalizer();
  const { preferenceStore } = useRuntime();
  const { healthStore, invalidateQueries } = useSyncContext();
  const isEnabled = usePreference('backgroundEnabled');
  const reportFailure = useReportFailure();

  async function setEnabled(backgroundEnabled: boolean): Promise<void> {
    if (backgroundEnabled) {
      await healthStore.requestAccess({ includesBackground: true });
      invalidateQueries(HEALTH_QUERY_KEY);
    }
    await preferenceStore.commitChange(() => ({ backgroundEnabled }));
  }

  return (
    <ToggleRow
      icon={RefreshCw}
      iconColor="activity"
      title={translate('settings.backgroundSync.title')}
      isOn={isEnabled}
      onChange={(isOn) => reportFailure(setEnabled(isOn))}
    />
  );
}
