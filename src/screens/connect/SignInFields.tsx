import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { PageTitle } from '@/components/layout/PageTitle';
import { useLocalizer } from '@/data/runtime';

import { ConnectField, SecretField } from './ConnectField';
import type { ConnectForm } from './connectForm';

export function PasswordFields({ form }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <>
      <ConnectField
        form={form}
        name="username"
        label={translate('connect.signIn.usernameLabel')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.fields.setFocus('password')}
      />
      <SecretField
        form={form}
        name="password"
        label={translate('connect.signIn.passwordLabel')}
        helperText={translate('connect.signIn.passwordNote')}
        showLabel={translate('connect.signIn.showPassword')}
        hideLabel={translate('connect.signIn.hidePassword')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={translate('connect.signIn.selectToken')}
        isDisabled={form.isSubmitting}
        onPress={() => form.selectStep('token')}
      />
    </>
  );
}

export function CodeFields({ form }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <>
      <PageTitle
        title={translate('connect.code.title')}
        description={translate('connect.code.description')}
      />
      <ConnectField
        isMono
        autoFocus
        form={form}
        name="code"
        label={translate('connect.code.label')}
        helperText={translate('connect.code.note')}
        placeholder="123456"
        leading={<Icon icon={LockKeyhole} color="textTertiary" />}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
