import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { useConnection } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import { NavigationRow } from '@/screens/shared/navigation';

import { ConnectionBadge } from './ConnectionBadge';
import { useActiveRoute } from './useActiveRoute';
import { useConnectionStatus } from './useConnectionStatus';
import { useHubName } from './useHubName';

/** Summarizes the connection and opens the Hub page. Without a connection it opens Connect. */
export function HubCard(): ReactElement {
  const { translate } = useLocalizer();
  const connection = useConnection();
  const activeRoute = useActiveRoute();
  const hubName = useHubName();
  const status = useConnectionStatus();
  const hasProblem = status !== 'ok' && status !== 'unverified';
  const icon = <IconTile icon={House} color="hub" size="large" />;

  return (
    <Card isPadded={false}>
      {connection ? (
        <NavigationRow
          href="/settings/hub"
          leading={icon}
          title={hubName}
          subtitle={
            <AppText variant="mono" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
              {new URL((activeRoute ?? connection).baseUrl).host}
            </AppText>
          }
          isSubtitleMono
          accessory={<ConnectionBadge />}
          hasChevron={hasProblem}
        />
      ) : (
        <NavigationRow
          href="/connect"
          leading={icon}
          title={translate('common.connectHub')}
          subtitle={translate('hubSettings.notConnected')}
        />
      )}
    </Card>
  );
}
