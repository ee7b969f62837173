import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Footnote, Section } from '@/components/layout/Section';
import { useLocalizer, useRuntime } from '@/data/runtime';
import type { Connection } from '@/hub/connection';
import { getWifiSubnet, requiresHomeNetwork } from '@/hub/routes';
import { useErrorToast } from '@/screens/shared/userActions';

/** Renders nothing for a connection whose only address is used on every network. */
export function HomeNetworkSection({
  connection,
}: {
  connection: Connection;
}): ReactElement | null {
  const { translate } = useLocalizer();
  const { networkStore, addHomeNetwork, removeHomeNetwork } = useRuntime();
  const currentSubnet = useStore(networkStore, getWifiSubnet);
  const showErrorOnFailure = useErrorToast();
  const { baseUrl, remoteUrl, homeSubnets } = connection;
  const isUnencrypted = requiresHomeNetwork(baseUrl);
  if (!isUnencrypted && remoteUrl === null) return null;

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
      <Footnote
        text={translate(
          `hubSettings.networks.${isUnencrypted ? 'unencryptedNote' : 'encryptedNote'}`,
        )}
      />
    </Section>
  );
}
