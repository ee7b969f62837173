import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Toggle } from '@/components/core/Toggle';
import { Section } from '@/components/layout/Section';
import { useConnection } from '@/data/connection';
import { usePersonName } from '@/data/household';
import { useLocalizer } from '@/data/runtime';
import { PersonNameSheet } from '@/screens/household/PersonNameSheet';

interface HubSetupSectionProps {
  addsDevice: boolean;
  onAddsDeviceChange: (addsDevice: boolean) => void;
}

/** Setup's choices about the hub: whether the phone becomes a device, and the user's name. */
export function HubSetupSection({
  addsDevice,
  onAddsDeviceChange,
}: HubSetupSectionProps): ReactElement {
  const { translate } = useLocalizer();
  const connection = useConnection();
  const personName = usePersonName();
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const isIntegrationMissing = connection?.hasMobileApp === false;
  const switchLabel = translate('permissions.device.title');

  return (
    <Section title={translate('permissions.hubSection')}>
      <ListGroup>
        <ListRow
          icon={Smartphone}
          iconColor="hub"
          title={switchLabel}
          subtitle={translate(
            `permissions.device.${isIntegrationMissing ? 'integrationMissing' : 'description'}`,
          )}
          control={
            <Toggle
              label={switchLabel}
              isOn={addsDevice}
              isDisabled={isIntegrationMissing || Boolean(connection?.device)}
              onChange={onAddsDeviceChange}
            />
          }
        />
        <ListRow
          icon={UserRound}
          iconColor="body"
          title={translate('permissions.name.title')}
          subtitle={personName ?? translate('permissions.name.description')}
          hasChevron
          onPress={() => setIsNameSheetVisible(true)}
        />
      </ListGroup>
      {!addsDevice && connection?.isAdministrator === false && (
        <InlineMessage
          tone="warning"
          title={translate('permissions.device.cannotPush')}
          hint={translate('device.statesNeedAdministrator')}
        />
      )}
      <PersonNameSheet
        isVisible={isNameSheetVisible}
        onClose={() => setIsNameSheetVisible(false)}
      />
    </Section>
  );
}
