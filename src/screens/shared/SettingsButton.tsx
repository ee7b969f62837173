import { useRouter } from 'expo-router';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { useLocalizer } from '@/data/runtime';

export function SettingsButton(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <IconButton
      icon={SettingsIcon}
      label={translate('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
