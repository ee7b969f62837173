import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { useLocalizer, useSyncContext } from '@/data/runtime';

interface ClearLogButtonProps {
  isDisabled: boolean;
  onCleared: () => void;
}

/** Deletes every log entry after a confirmation. */
export function ClearLogButton({ isDisabled, onCleared }: ClearLogButtonProps): ReactElement {
  const { translate } = useLocalizer();
  const { logStore } = useSyncContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => logStore.commitChange(() => ({ entries: [] })),
    onSuccess() {
      setIsConfirming(false);
      onCleared();
    },
  });

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={translate('log.clear.action')}
        isDisabled={isDisabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={translate('log.clear.title')}
        description={translate('log.clear.description')}
        confirmLabel={translate('log.clear.action')}
        cancelLabel={translate('common.cancel')}
        isLoading={deletion.isPending}
        error={deletion.isError ? { title: translate('common.actionFailed') } : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
