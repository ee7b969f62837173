import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useLocalizer } from '@/data/runtime';

/** Asks before the back button, a swipe or Android's back removes a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={translate('connect.discard.title')}
      description={translate('connect.discard.description')}
      confirmLabel={translate('connect.discard.confirm')}
      cancelLabel={translate('connect.discard.cancel')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
