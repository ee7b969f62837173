import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Router from 'lucide-react-native/icons/router';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import type { Connection } from '@/hub/connection';
import type { HubRoute } from '@/hub/routes';
import { addLineBreakOpportunities } from '@/i18n/text';

import { RemoteAddressSheet } from './RemoteAddressSheet';
import { useActiveRoute } from './useActiveRoute';
import { useConnectionStatus } from './useConnectionStatus';

function AddressRow({ kind, baseUrl, onPress }: HubRoute & { onPress: () => void }): ReactElement {
  const { translate } = useLocalizer();
  const activeRoute = useActiveRoute();
  const isInUse = useConnectionStatus() === 'ok' && activeRoute?.kind === kind;
  return (
    <ListRow
      icon={kind === 'local' ? Router : Cloud}
      iconColor={kind === 'local' ? 'vitals' : 'info'}
      title={translate(`hubSettings.addresses.${kind}`)}
      subtitle={
        <>
          <AppText variant="mono" color="textTertiary">
            {addLineBreakOpportunities(baseUrl)}
          </AppText>
          {isInUse && (
            <Badge
              variant="plain"
              tone="success"
              icon={Check}
              label={translate('hubSettings.addresses.inUse')}
            />
          )}
        </>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

export function AddressSection({ connection }: { connection: Connection }): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { kind, baseUrl, remoteUrl } = connection;
  const editConnection = (): void => router.navigate('/connect');
  const editRemoteAddress = (): void => setIsSheetVisible(true);

  return (
    <Section
      title={translate('hubSettings.addresses.title')}
      action={{ label: translate('common.edit'), onPress: editConnection }}
    >
      <ListGroup>
        <AddressRow kind={kind} baseUrl={baseUrl} onPress={editConnection} />
        {remoteUrl !== null && (
          <AddressRow kind="remote" baseUrl={remoteUrl} onPress={editRemoteAddress} />
        )}
        {remoteUrl === null && kind === 'local' && (
          <ListRow
            icon={Cloud}
            title={translate('hubSettings.addresses.addRemote')}
            subtitle={translate('hubSettings.addresses.addRemoteHint')}
            hasChevron
            onPress={editRemoteAddress}
          />
        )}
      </ListGroup>
      <RemoteAddressSheet
        remoteUrl={remoteUrl}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
