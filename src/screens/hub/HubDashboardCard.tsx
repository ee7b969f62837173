import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { useMetricSelection, usePushState } from '@/data/metrics';
import { usePreference } from '@/data/preferences';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { useSavePreferences } from '@/screens/shared/userActions';

import { DashboardCard } from './DashboardCard';

/** Offers the hub dashboard from the first delivered push until the user dismisses it. */
export function HubDashboardCard(): ReactElement | null {
  const { translate } = useLocalizer();
  const mode = useAppMode();
  const isDismissed = usePreference('isHubDashboardCardDismissed');
  const savePreferences = useSavePreferences();
  const { pushedMetrics } = useMetricSelection();
  const metricCount = usePushState(
    ({ deliveries }) => pushedMetrics.filter(({ key }) => deliveries[key]).length,
  );
  if (mode !== 'connected' || isDismissed || metricCount === 0) return null;

  return (
    <DashboardCard
      title={translate('hubDashboard.metricCount', { count: metricCount })}
      control={
        <IconButton
          variant="plain"
          icon={X}
          label={translate('hubDashboard.dismiss')}
          onPress={() => savePreferences({ isHubDashboardCardDismissed: true })}
        />
      }
    />
  );
}
