import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import {
  type ConnectionStatus,
  useActiveRoute,
  useCanAddHomeNetwork,
  useConnection,
  useConnectionStatus,
  useHubName,
} from '@/data/connection';
import { useAppMode, useLocalizer, useNow } from '@/data/runtime';
import { useSyncStatus } from '@/data/syncStatus';
import { isHubErrorCode } from '@/hub/HubError';
import type { hubSettings } from '@/i18n/locales/en/hubSettings';
import { NavigationRow } from '@/screens/shared/navigation';
import { useStatusAction } from '@/screens/sync-status/statusActions';
import {
  describeStatus,
  formatLastSync,
  LAST_SYNC_RESOLUTION_MS,
} from '@/screens/sync-status/statusText';
import { SPACING, type Tone } from '@/theme/tokens';

interface StatusBadge {
  labelName: keyof typeof hubSettings.status;
  tone: Tone;
}

const FAILURE_BADGE: StatusBadge = { labelName: 'failed', tone: 'error' };

const BADGES_BY_STATUS: Partial<Record<ConnectionStatus, StatusBadge>> = {
  ok: { labelName: 'ok', tone: 'success' },
  unverified: { labelName: 'unverified', tone: 'neutral' },
  demo: { labelName: 'demo', tone: 'info' },
  unauthorized: { labelName: 'unauthorized', tone: 'error' },
  banned: { labelName: 'banned', tone: 'error' },
  unreachable: { labelName: 'unreachable', tone: 'warning' },
  offline: { labelName: 'offline', tone: 'warning' },
  awayFromHome: { labelName: 'awayFromHome', tone: 'warning' },
  deviceUnknown: { labelName: 'awayFromHome', tone: 'warning' },
};

const HUB_ICON = <IconTile icon={House} color="hub" size="large" />;

function ConnectionBadge(): ReactElement {
  const { translate } = useLocalizer();
  const { labelName, tone } = BADGES_BY_STATUS[useConnectionStatus()] ?? FAILURE_BADGE;
  return <Badge tone={tone} label={translate(`hubSettings.status.${labelName}`)} />;
}

/** Summarizes the connection and opens the Hub page. Without a connection it opens Connect. */
export function HubCard(): ReactElement {
  const { translate } = useLocalizer();
  const connection = useConnection();
  const activeRoute = useActiveRoute();
  const hubName = useHubName();
  const hasConnectionError = isHubErrorCode(useConnectionStatus());

  return (
    <Card isPadded={false}>
      {connection ? (
        <NavigationRow
          href="/settings/hub"
          leading={HUB_ICON}
          title={hubName ?? translate('hubSettings.defaultName')}
          subtitle={
            <AppText variant="mono" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
              {new URL((activeRoute ?? connection).baseUrl).host}
            </AppText>
          }
          isSubtitleMono
          accessory={<ConnectionBadge />}
          hasChevron={hasConnectionError}
        />
      ) : (
        <NavigationRow
          href="/connect"
          leading={HUB_ICON}
          title={translate('common.connectHub')}
          subtitle={translate('hubSettings.notConnected')}
        />
      )}
    </Card>
  );
}

function SyncStatusSummary(): ReactElement {
  const { translate } = useLocalizer();
  const status = useSyncStatus();
  const now = useNow(LAST_SYNC_RESOLUTION_MS);
  const { title, hint, actionName } = describeStatus(status, translate);
  const canAddHomeNetwork = useCanAddHomeNetwork();
  const opensThisPage =
    actionName === 'openHubSettings' || (actionName === 'addHomeNetwork' && !canAddHomeNetwork);
  const action = useStatusAction(opensThisPage ? 'retry' : actionName);
  // The hub rejects the valid token of a local-only user who is away, so a retry can succeed.
  const retryAction = useStatusAction(actionName === 'updateToken' ? 'retry' : null);

  return (
    <>
      <View role="status" style={styles.statusText}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {hint ?? formatLastSync(status.lastSyncAt, now, translate)}
        </AppText>
      </View>
      {action && <Button variant={retryAction ? 'primary' : 'secondary'} {...action} />}
      {retryAction && <Button variant="secondary" {...retryAction} />}
    </>
  );
}

/** The Hub page's first card: the hub's name, the sync status and its action. */
export function HubStatusCard(): ReactElement {
  const { translate } = useLocalizer();
  const hubName = useHubName();
  const isDemo = useAppMode() === 'demo';

  return (
    <Card isPadded={false}>
      <ListRow
        leading={HUB_ICON}
        title={hubName ?? translate('hubSettings.defaultName')}
        accessory={<ConnectionBadge />}
      />
      <Divider />
      <View style={styles.status}>
        {isDemo ? (
          <AppText variant="bodySmall" color="textSecondary">
            {translate('hubSettings.demoNote')}
          </AppText>
        ) : (
          <SyncStatusSummary />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.medium, padding: SPACING.cardPadding },
  statusText: { gap: SPACING.micro },
});
