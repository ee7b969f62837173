import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/core/Card';
import { Checkbox } from '@/components/core/Checkbox';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconCaption } from '@/components/core/IconCaption';
import { ListRow } from '@/components/core/ListRow';
import { useDisconnect } from '@/data/device';
import { useLocalizer } from '@/data/runtime';

/** A successful disconnect unmounts this card and its dialog, because the router leaves Settings. */
export function DisconnectCard(): ReactElement {
  const { translate } = useLocalizer();
  const { removalStep, isTokenCreatedByApp, disconnectHub } = useDisconnect();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removesSensors, setRemovesSensors] = useState(false);
  const disconnectMutation = useMutation({ mutationFn: () => disconnectHub({ removesSensors }) });
  const keepsDevice =
    removalStep === 'clearValues' || (removalStep === 'deleteDevice' && !removesSensors);
  const failureMessage = {
    title: translate('device.disconnect.failed'),
    hint: translate('device.disconnect.failedHint'),
  };

  function openDialog(): void {
    disconnectMutation.reset();
    setRemovesSensors(false);
    setIsConfirming(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={Unplug}
        iconColor="error"
        title={translate('device.disconnect.action')}
        titleColor="error"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('device.disconnect.title')}
        description={translate('device.disconnect.description')}
        confirmLabel={translate('device.disconnect.action')}
        cancelLabel={translate('common.cancel')}
        isLoading={disconnectMutation.isPending}
        error={disconnectMutation.isError ? failureMessage : undefined}
        onConfirm={() => disconnectMutation.mutate()}
        onCancel={() => setIsConfirming(disconnectMutation.isPending)}
      >
        {removalStep && (
          <Checkbox
            label={translate(`device.disconnect.options.${removalStep}`)}
            isChecked={removesSensors}
            onChange={setRemovesSensors}
          />
        )}
        {keepsDevice && (
          <IconCaption icon={Smartphone} text={translate('device.disconnect.deviceStays')} />
        )}
        <IconCaption
          icon={KeyRound}
          text={translate(
            `device.disconnect.${isTokenCreatedByApp ? 'tokenIsDeleted' : 'tokenStays'}`,
          )}
        />
      </ConfirmDialog>
    </Card>
  );
}
