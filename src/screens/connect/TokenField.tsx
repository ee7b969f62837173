import { getStringAsync } from 'expo-clipboard';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { PressableScale } from '@/components/core/PressableScale';
import { TextField } from '@/components/core/TextField';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';

import type { ConnectFieldProps } from './ConnectFieldProps';

interface TokenFieldProps extends ConnectFieldProps {
  autoFocus: boolean;
}

export function TokenField({ form, ...fieldProps }: TokenFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const { ref, value, onChange } = useController({ control: form.control, name: 'token' }).field;
  const [isRevealed, setIsRevealed] = useState(false);

  async function pasteToken(): Promise<void> {
    const text = (await getStringAsync()).trim();
    if (text === '') showToast({ message: translate('connect.clipboardEmpty') });
    else onChange(text);
  }

  return (
    <TextField
      {...fieldProps}
      isMono
      ref={ref}
      label={translate('connect.tokenLabel')}
      helperText={translate('connect.testSaves')}
      value={value}
      secureTextEntry={!isRevealed}
      autoComplete="off"
      importantForAutofill="no"
      enterKeyHint="done"
      onChangeText={onChange}
      trailing={
        <>
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={translate(isRevealed ? 'connect.hideToken' : 'connect.showToken')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
          <PressableScale
            disabled={fieldProps.readOnly}
            onPress={() => showErrorOnFailure(pasteToken())}
          >
            <Badge tone="accent" icon={Clipboard} label={translate('connect.paste')} />
          </PressableScale>
        </>
      }
    />
  );
}
