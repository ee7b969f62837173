import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRowLink } from '@/components/core/ListRow';
import { ToggleRow } from '@/components/core/ToggleRow';
import { useStoppedNotification } from '@/data/background';
import { useLocalizer } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';

/** The Settings switch for the notification about a stopped sync, for a `ListGroup`. */
export function NotificationRow(): ReactElement {
  const { translate } = useLocalizer();
  const { isEnabled, isBlocked, enableNotification, disableNotification, openSettings } =
    useStoppedNotification();
  const showErrorOnFailure = useErrorToast();
  const title = translate('background.setting.title');

  return (
    <View>
      <ToggleRow
        icon={isBlocked ? BellOff : Bell}
        iconColor={isBlocked ? 'warning' : 'accent'}
        title={title}
        subtitle={translate(
          isBlocked ? 'background.setting.blocked' : 'background.setting.description',
        )}
        isOn={isEnabled}
        onChange={(isOn) => showErrorOnFailure(isOn ? enableNotification() : disableNotification())}
      />
      {isBlocked && (
        <ListRowLink
          label={translate('common.openSettings')}
          onPress={() => showErrorOnFailure(openSettings())}
        />
      )}
    </View>
  );
}
