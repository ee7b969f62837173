import { useLocalSearchParams, useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { IconCaption } from '@/components/core/IconCaption';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useConnection } from '@/data/connection';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';

import { AddressFields } from './AddressFields';
import { ConnectHeader } from './ConnectHeader';
import { describeFieldErrors } from './describeFieldErrors';
import { DiscardGuard } from './DiscardGuard';
import { LocalNetworkHint } from './LocalNetworkHint';
import { TokenField } from './TokenField';
import { TokenHelp } from './TokenHelp';
import { useConnectForm } from './useConnectForm';

/** Makes a first connection or edits the saved one. `?focus=token` asks for a new token. */
export function ConnectScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const { connectionStore } = useRuntime();
  const goBack = useGoBack();
  const isEditing = useConnection()?.isSetupComplete ?? false;
  const isReplacingToken = useLocalSearchParams().focus === 'token';
  const { form, isTesting, testError, submitForm } = useConnectForm({
    isReplacingToken,
    onConnected() {
      if (connectionStore.getState().connection?.isSetupComplete) goBack();
      else router.navigate('/permissions');
    },
  });
  const errors = describeFieldErrors(form.formState.errors, testError, translate);

  return (
    <ScrollScreen
      header={<ConnectHeader isEditing={isEditing} />}
      overlay={<DiscardGuard hasUnsavedInput={form.formState.isDirty} />}
      footer={
        <>
          <IconCaption isCentered icon={ShieldCheck} text={translate('connect.keychainNote')} />
          <Button
            label={translate(isTesting ? 'connect.testing' : 'connect.test')}
            isLoading={isTesting}
            onPress={submitForm}
          />
        </>
      }
    >
      <PageTitle
        title={translate(isEditing ? 'connect.editTitle' : 'connect.title')}
        description={translate(isEditing ? 'connect.editDescription' : 'connect.description')}
      />
      <AddressFields
        form={form}
        error={errors.baseUrl}
        readOnly={isTesting}
        onSubmitEditing={() => form.setFocus('token')}
      />
      <LocalNetworkHint kind={form.getValues('kind')} testError={testError} onRetry={submitForm} />
      <TokenField
        form={form}
        error={errors.token}
        readOnly={isTesting}
        autoFocus={isReplacingToken}
        onSubmitEditing={submitForm}
      />
      <TokenHelp form={form} />
    </ScrollScreen>
  );
}
