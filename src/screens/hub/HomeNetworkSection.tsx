import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Footnote, Section } from '@/components/layout/Section';
import { useConnectionActions, useWifiSubnet } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import type { Connection } from '@/hub/connection';
import { usesHomeNetworks } from '@/hub/routes';
import { useErrorToast } from '@/screens/shared/userActions';

/** Renders nothing for a connection whose addresses are allowed on every network. */
export function HomeNetworkSection({
  connection,
}: {
  connection: Connection;
}): ReactElement | null {
  const { translate } = useLocalizer();
  const { addHomeNetwork, removeHomeNetwork } = useConnectionActions();
  const currentSubnet = useWifiSubnet();
  const showErrorOnFailure = useErrorToast();
  const { homeSubnets } = connection;
  if (!usesHomeNetworks(connection)) return null;

  return (
    <Section title={translate('hubSettings.networks.title')}>
      <ListGroup>
        {homeSubnets.map((subnet) => (
          <ListRow
            key={subnet}
            icon={Wifi}
            iconColor={subnet === currentSubnet ? 'success' : 'neutral'}
            title={translate(
              `hubSettings.networks.${subnet === currentSubnet ? 'current' : 'saved'}`,
            )}
            subtitle={subnet}
            isSubtitleMono
            control={
              <IconButton
                variant="plain"
                icon={Trash}
                label={translate('hubSettings.networks.remove', { subnet })}
                onPress={() => showErrorOnFailure(removeHomeNetwork(subnet))}
              />
            }
          />
        ))}
        {currentSubnet !== null && !homeSubnets.includes(currentSubnet) && (
          <ListRow
            icon={Plus}
            iconColor="accent"
            title={translate('hubSettings.networks.add')}
            titleColor="accent"
            subtitle={currentSubnet}
            isSubtitleMono
            onPress={() => showErrorOnFailure(addHomeNetwork())}
          />
        )}
        {currentSubnet === null && homeSubnets.length === 0 && (
          <ListRow
            icon={WifiOff}
            title={translate('hubSettings.networks.empty')}
            subtitle={translate('hubSettings.networks.emptyHint')}
          />
        )}
      </ListGroup>
      <Footnote text={translate('hubSettings.networks.note')} />
    </Section>
  );
}
