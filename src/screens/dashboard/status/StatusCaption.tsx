import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/core/AppText';
import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';
import { isHealthyStatus, type OverallStatus } from '@/screens/dashboard/getSyncOverview';

import { formatLastSync, LAST_SYNC_RESOLUTION_MS } from './formatLastSync';

interface StatusCaptionProps {
  status: OverallStatus;
  metricCount: number;
}

export function StatusCaption({ status, metricCount }: StatusCaptionProps): ReactElement {
  const { translate } = useLocalizer();
  const { mode, statusStore } = useSyncContext();
  const lastSyncAt = useStore(statusStore, (state) => state.lastSyncAt);
  const now = useNow(LAST_SYNC_RESOLUTION_MS);

  function getCaption(): string {
    if (mode === 'demo') return translate('dashboard.status.demoSummary', { count: metricCount });
    if (status === 'nothingSent') return translate('dashboard.status.nothingSentSummary');
    const lastSync = formatLastSync(lastSyncAt, now, translate);
    if (!isHealthyStatus(status)) return lastSync;
    return translate('dashboard.status.summary', { lastSync, count: metricCount });
  }

  return (
    <AppText variant="caption" color="textTertiary">
      {getCaption()}
    </AppText>
  );
}
