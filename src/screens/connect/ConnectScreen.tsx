import { useLocalSearchParams, useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { IconCaption } from '@/components/core/IconCaption';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useConnection, useGetConnection } from '@/data/connection';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { DiscardGuard } from '@/screens/shared/discard';
import { BackHeader, SetupHeader } from '@/screens/shared/headers';
import { useGoBack } from '@/screens/shared/navigation';

import { AddressFields } from './AddressFields';
import { AdvancedFields } from './AdvancedFields';
import { type ConnectForm, useConnectForm } from './connectForm';
import { CodeFields, PasswordFields } from './SignInFields';
import { TokenFields } from './TokenFields';

function ConnectHeader({
  form,
  isEditing,
}: {
  form: ConnectForm;
  isEditing: boolean;
}): ReactElement {
  const { translate } = useLocalizer();
  const mode = useAppMode();
  const router = useRouter();
  const goBack = useGoBack();

  function handleBack(): void {
    if (form.step === 'code') form.selectStep('password');
    // During setup, Welcome is not on the stack after a relaunch or after demo mode.
    else if (mode === 'setup') router.dismissTo('/welcome');
    else goBack();
  }

  return isEditing ? (
    <BackHeader backAction={{ label: translate('common.back'), onPress: handleBack }} />
  ) : (
    <SetupHeader currentStep={1} onBack={handleBack} />
  );
}

function ConnectFooter({ form }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  const { step, isSubmitting, submitForm } = form;
  const testLabel = translate(isSubmitting ? 'connect.testing' : 'connect.test');
  const signInLabel = translate(`connect.signIn.${isSubmitting ? 'submitting' : 'submit'}`);

  return (
    <>
      <IconCaption
        isCentered
        icon={ShieldCheck}
        text={translate(step === 'token' ? 'connect.keychainNote' : 'connect.signIn.privacyNote')}
      />
      <Button
        label={step === 'token' ? testLabel : signInLabel}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

/**
 * Makes a first connection or edits the saved one. `?kind=` selects the address to edit, and
 * `?focus=token` asks for a new token.
 */
export function ConnectScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const goBack = useGoBack();
  const getConnection = useGetConnection();
  const isEditing = useConnection()?.isSetupComplete ?? false;
  const { kind, focus } = useLocalSearchParams();
  const isReplacingToken = focus === 'token';
  const form = useConnectForm({
    initialKind: kind === 'local' || kind === 'remote' ? kind : undefined,
    isReplacingToken,
    onConnected() {
      if (getConnection()?.isSetupComplete) goBack();
      else router.navigate('/permissions');
    },
  });

  return (
    <ScrollScreen
      header={<ConnectHeader form={form} isEditing={isEditing} />}
      overlay={<DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />}
      footer={<ConnectFooter form={form} />}
    >
      {form.step === 'code' ? (
        <CodeFields form={form} />
      ) : (
        <>
          <PageTitle
            title={translate(isEditing ? 'connect.editTitle' : 'connect.title')}
            description={translate(isEditing ? 'connect.editDescription' : 'connect.description')}
          />
          <AddressFields form={form} />
          {form.step === 'token' && <TokenFields form={form} autoFocus={isReplacingToken} />}
          {form.step === 'password' && <PasswordFields form={form} />}
          <AdvancedFields form={form} />
        </>
      )}
    </ScrollScreen>
  );
}
