import { openURL } from 'expo-linking';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer } from '@/data/runtime';

const SHORTCUTS_APP_URL = 'shortcuts://';

export function OpenShortcutsButton(): ReactElement {
  const { translate } = useLocalizer();
  const showToast = useShowToast();

  function openShortcutsApp(): void {
    openURL(SHORTCUTS_APP_URL).catch(() =>
      showToast({ message: translate('shortcuts.ios.shortcutsMissing') }),
    );
  }

  return (
    <Button
      variant="secondary"
      icon={ArrowUpRight}
      label={translate('shortcuts.ios.openShortcuts')}
      onPress={openShortcutsApp}
    />
  );
}
