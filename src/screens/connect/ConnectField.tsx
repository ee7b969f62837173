import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from '@/components/core/IconButton';
import type { Message } from '@/components/core/InlineMessage';
import { VERBATIM_INPUT_PROPS } from '@/components/core/InputBox';
import { TextField } from '@/components/core/TextField';
import { useLocalizer } from '@/data/runtime';
import { ConnectError, type ConnectErrorCode } from '@/hub/ConnectError';
import type { CustomHeader, InputIssueCode } from '@/hub/connectionInput';
import { hasHubErrorCode } from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';
import { describeHubError } from '@/screens/shared/errorText';

import type { ConnectForm } from './connectForm';

type FieldName =
  | 'baseUrl'
  | 'token'
  | 'username'
  | 'password'
  | 'code'
  | `headers.${number}.${keyof CustomHeader}`;

/** Every other failure concerns the address. */
const FIELDS_BY_ERROR_CODE: Partial<Record<ConnectErrorCode, FieldName>> = {
  signInUnavailable: 'password',
  loginRejected: 'password',
  loginBlocked: 'password',
  loginExpired: 'password',
  tooManyCodes: 'password',
  codeRejected: 'code',
};

function describeCode(code: InputIssueCode | ConnectErrorCode, translate: Translate): Message {
  return {
    title: translate(`connect.errors.${code}.title`),
    hint: translate(`connect.errors.${code}.hint`),
  };
}

function getFailedField({ submitError, step }: ConnectForm): FieldName | null {
  if (!submitError) return null;
  if (submitError instanceof ConnectError) {
    return FIELDS_BY_ERROR_CODE[submitError.code] ?? 'baseUrl';
  }
  return hasHubErrorCode(submitError, 'unauthorized') ? step : 'baseUrl';
}

function describeSubmitError({ submitError, fields }: ConnectForm, translate: Translate): Message {
  if (submitError instanceof ConnectError) return describeCode(submitError.code, translate);

  const message = describeHubError(submitError, translate);
  const { dirtyFields } = fields.formState;
  // The saved address accepts the saved token, so the usual advice to replace it does not apply.
  if (hasHubErrorCode(submitError, 'unauthorized') && dirtyFields.baseUrl && !dirtyFields.token) {
    return { ...message, hint: translate('connect.savedTokenRejectedHint') };
  }
  return message;
}

interface ConnectFieldProps extends ComponentProps<typeof TextField> {
  form: ConnectForm;
  name: FieldName;
}

/** A field of `form`, with its validation issue or the submit error that it caused. */
export function ConnectField({ form, name, ...fieldProps }: ConnectFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.fields.control, name });
  const issueCode = fieldState.error?.message as InputIssueCode | undefined;

  function getError(): Message | undefined {
    if (issueCode) return describeCode(issueCode, translate);
    return getFailedField(form) === name ? describeSubmitError(form, translate) : undefined;
  }

  function handleChangeText(text: string): void {
    onChange(text);
    if (issueCode) form.fields.clearErrors(name);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={getError()}
      readOnly={form.isSubmitting}
      onChangeText={handleChangeText}
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

interface SecretFieldProps extends ConnectFieldProps {
  showLabel: string;
  hideLabel: string;
}

/** A `ConnectField` whose text is hidden until the user reveals it. */
export function SecretField({
  showLabel,
  hideLabel,
  trailing,
  ...fieldProps
}: SecretFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ConnectField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <>
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? hideLabel : showLabel}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          {trailing}
        </>
      }
    />
  );
}
