import Cloud from 'lucide-react-native/icons/cloud';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '@/components/core/SegmentedControl';
import { TextField } from '@/components/core/TextField';
import { useLocalizer } from '@/data/runtime';
import type { ConnectionKind } from '@/hub/hubAddress';

import type { ConnectFieldProps } from './ConnectFieldProps';

const EXAMPLE_URLS: Record<ConnectionKind, string> = {
  local: 'http://homeassistant.local:8123',
  remote: 'https://example.ui.nabu.casa',
};

/** The connection type and the hub URL. */
export function AddressFields({ form, ...fieldProps }: ConnectFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { control, trigger } = form;
  const { value: kind, onChange: setKind } = useController({
    control,
    name: 'kind',
    rules: { deps: 'baseUrl' },
  }).field;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'baseUrl' });

  function handleChangeText(text: string): void {
    onChange(text);
    // The form revalidates only after a submit, but `TokenHelp` can report an error before one.
    if (fieldState.invalid) void trigger('baseUrl');
  }

  return (
    <>
      <SegmentedControl
        label={translate('connect.kind.label')}
        options={[
          { value: 'local', label: translate('connect.kind.local'), icon: Wifi },
          { value: 'remote', label: translate('connect.kind.remote'), icon: Cloud },
        ]}
        value={kind}
        onChange={setKind}
      />
      <TextField
        {...fieldProps}
        isMono
        ref={ref}
        label={translate('connect.urlLabel')}
        placeholder={EXAMPLE_URLS[kind]}
        value={value}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
      />
    </>
  );
}
