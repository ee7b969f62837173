import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';

import { useLocalizer } from '../shared/runtimeHooks';
import { useRemoteAddressForm } from './useRemoteAddressForm';

const URL_PLACEHOLDER = 'https://example.ui.nabu.casa';

interface RemoteAddressSheetProps {
  remoteUrl: string | null;
  isVisible: boolean;
  onClose: () => void;
}

/** Adds, changes or removes the hub's second address. */
export function RemoteAddressSheet({
  remoteUrl,
  isVisible,
  onClose,
}: RemoteAddressSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const form = useRemoteAddressForm(remoteUrl, onClose);
  const buttons = (
    <>
      <Button
        label={translate('hubSettings.remote.submit')}
        isLoading={form.isSaving}
        onPress={form.saveAddress}
      />
      {remoteUrl !== null && (
        <Button
          variant="destructive"
          label={translate('hubSettings.remote.remove')}
          isDisabled={form.isSaving}
          onPress={form.removeAddress}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('hubSettings.addresses.remote')}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={buttons}
    >
      <AppText color="textSecondary">{translate('hubSettings.remote.description')}</AppText>
      <TextField
        isMono
        label={translate('hubSettings.remote.field')}
        helperText={translate('hubSettings.remote.helper')}
        placeholder={URL_PLACEHOLDER}
        inputMode="url"
        enterKeyHint="go"
        value={form.url}
        error={form.error}
        onChangeText={form.setUrl}
        onSubmitEditing={form.saveAddress}
      />
    </BottomSheet>
  );
}
