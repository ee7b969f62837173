import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { useLocalizer } from '@/data/runtime';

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

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('hubSettings.addresses.remote')}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={
        <Button
          label={translate('hubSettings.remote.submit')}
          isLoading={form.isSaving}
          onPress={form.saveAddress}
        />
      }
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
      {/* A second footer button would hide the field on a small phone with the keyboard open. */}
      {remoteUrl !== null && (
        <Button
          variant="text"
          icon={Trash}
          label={translate('hubSettings.remote.remove')}
          isDisabled={form.isSaving}
          onPress={form.removeAddress}
        />
      )}
    </BottomSheet>
  );
}
