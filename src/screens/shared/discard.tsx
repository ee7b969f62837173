import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { BottomSheet, type BottomSheetProps } from '@/components/core/BottomSheet';
import { type Confirmation, ConfirmDialog } from '@/components/core/ConfirmDialog';
import { useLocalizer } from '@/data/runtime';

function useDiscardConfirmation(onConfirm: () => void, onCancel: () => void): Confirmation {
  const { translate } = useLocalizer();

  return {
    title: translate('navigation.discard.title'),
    description: translate('navigation.discard.description'),
    confirmLabel: translate('navigation.discard.confirm'),
    cancelLabel: translate('navigation.discard.cancel'),
    isDestructive: true,
    onConfirm,
    onCancel,
  };
}

/** Requires confirmation before any back navigation removes a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmation = useDiscardConfirmation(dispatchBlockedAction, () => setBlockedAction(null));

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function dispatchBlockedAction(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return <ConfirmDialog isVisible={blockedAction !== null} {...confirmation} />;
}

interface FormSheetProps extends Omit<BottomSheetProps, 'closeLabel'> {
  hasUnsavedInput: boolean;
}

/** A `BottomSheet` that requires confirmation before it calls `onClose` with unsaved input. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  confirmation,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const [isCloseBlocked, setIsCloseBlocked] = useState(false);
  const discardConfirmation = useDiscardConfirmation(closeSheet, () => setIsCloseBlocked(false));

  function closeSheet(): void {
    setIsCloseBlocked(false);
    onClose();
  }

  // A save that was in progress can close the sheet while the confirmation is displayed.
  if (isCloseBlocked && !sheetProps.isVisible) setIsCloseBlocked(false);

  return (
    <BottomSheet
      {...sheetProps}
      closeLabel={translate('common.close')}
      onClose={hasUnsavedInput ? () => setIsCloseBlocked(true) : closeSheet}
      confirmation={isCloseBlocked ? discardConfirmation : confirmation}
    />
  );
}
