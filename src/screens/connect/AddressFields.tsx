import { openSettings } from 'expo-linking';
import Cloud from 'lucide-react-native/icons/cloud';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { Banner } from '@/components/core/Banner';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useLocalizer } from '@/data/runtime';
import type { ConnectionKind } from '@/hub/hubAddress';
import { hasHubErrorCode } from '@/hub/HubError';
import { useErrorToast } from '@/screens/shared/userActions';

import { ConnectField } from './ConnectField';
import type { ConnectForm } from './connectForm';

const EXAMPLE_URLS: Record<ConnectionKind, string> = {
  local: 'http://homeassistant.local:8123',
  remote: 'https://example.ui.nabu.casa',
};

/** iOS fails a LAN request while its Local Network prompt is open, and after the user declines. */
function LocalNetworkHint({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { translate } = useLocalizer();
  const showErrorOnFailure = useErrorToast();
  if (Platform.OS === 'android') return null;

  return (
    <Banner
      tone="info"
      icon={Router}
      title={translate('connect.localNetwork.title')}
      description={translate('connect.localNetwork.description')}
      action={{ label: translate('common.tryAgain'), onPress: onRetry }}
      secondaryAction={{
        label: translate('common.openSettings'),
        onPress: () => showErrorOnFailure(openSettings()),
      }}
    />
  );
}

/** The connection type and the hub URL. */
export function AddressFields({ form }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  const kind = useWatch({ control: form.fields.control, name: 'kind' });
  const isUnreachable = hasHubErrorCode(form.submitError, 'unreachable', 'nameNotResolved');

  return (
    <>
      <SegmentedControl
        label={translate('connect.kind.label')}
        options={[
          { value: 'local', label: translate('connect.kind.local'), icon: Wifi },
          { value: 'remote', label: translate('connect.kind.remote'), icon: Cloud },
        ]}
        value={kind}
        onChange={form.selectKind}
      />
      <ConnectField
        isMono
        form={form}
        name="baseUrl"
        label={translate('connect.urlLabel')}
        placeholder={EXAMPLE_URLS[kind]}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.fields.setFocus(form.step === 'token' ? 'token' : 'username')}
      />
      {kind === 'local' && isUnreachable && <LocalNetworkHint onRetry={form.submitForm} />}
    </>
  );
}
