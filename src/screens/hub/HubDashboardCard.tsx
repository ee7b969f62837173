import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { usePushState } from '@/data/metrics';
import { usePreference } from '@/data/preferences';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { useSavePreferences } from '@/screens/shared/userActions';

import { DashboardActions } from './DashboardActions';

/** Offers the hub dashboard from the first delivered push until the user dismisses it. */
export function HubDashboardCard(): ReactElement | null {
  const { translate } = useLocalizer();
  const context = useSyncContext();
  const isDismissed = usePreference('isHubDashboardCardDismissed');
  const savePreferences = useSavePreferences();
  const sensorCount = usePushState(
    ({ deliveries }) =>
      context.selectionStore.getState().pushedMetrics.filter(({ key }) => deliveries[key]).length,
  );
  if (context.mode !== 'connected' || isDismissed || sensorCount === 0) return null;

  return (
    <ListGroup>
      <ListRow
        icon={LayoutDashboard}
        iconColor="hub"
        title={translate('hubSettings.dashboard.sensorCount', { count: sensorCount })}
        subtitle={translate('hubSettings.dashboard.description')}
        control={
          <IconButton
            variant="plain"
            icon={X}
            label={translate('hubSettings.dashboard.dismiss')}
            onPress={() => savePreferences({ isHubDashboardCardDismissed: true })}
          />
        }
      />
      <DashboardActions />
    </ListGroup>
  );
}
