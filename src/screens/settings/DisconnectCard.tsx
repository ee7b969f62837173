import { useMutation } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer, useRuntime } from '@/data/runtime';

/** A successful disconnect unmounts this card and its dialog, because the router leaves Settings. */
export function DisconnectCard(): ReactElement {
  const { translate } = useLocalizer();
  const { disconnectHub } = useRuntime();
  const disconnection = useMutation({ mutationFn: () => disconnectHub() });
  const [isConfirming, setIsConfirming] = useState(false);
  const failureMessage = {
    title: translate('settings.disconnect.failed'),
    hint: translate('settings.disconnect.failedHint'),
  };

  function openDialog(): void {
    disconnection.reset();
    setIsConfirming(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={Unplug}
        iconColor="error"
        title={translate('settings.disconnect.action')}
        titleColor="error"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('settings.disconnect.title')}
        description={translate('settings.disconnect.description')}
        confirmLabel={translate('settings.disconnect.action')}
        cancelLabel={translate('common.cancel')}
        isLoading={disconnection.isPending}
        error={disconnection.isError ? failureMessage : undefined}
        onConfirm={() => disconnection.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
