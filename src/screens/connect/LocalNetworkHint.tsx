import { openSettings } from 'expo-linking';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/core/Banner';
import { useLocalizer } from '@/data/runtime';
import type { ConnectionKind } from '@/hub/hubAddress';
import { HubError } from '@/hub/HubError';
import { useErrorToast } from '@/screens/shared/userActions';

interface LocalNetworkHintProps {
  kind: ConnectionKind;
  testError: Error | null;
  onRetry: () => void;
}

/** iOS fails a LAN request while its Local Network prompt is open, and after the user declines. */
export function LocalNetworkHint({
  kind,
  testError,
  onRetry,
}: LocalNetworkHintProps): ReactElement | null {
  const { translate } = useLocalizer();
  const showErrorOnFailure = useErrorToast();
  const isUnreachable = testError instanceof HubError && testError.code === 'unreachable';
  if (Platform.OS === 'android' || kind !== 'local' || !isUnreachable) return null;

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
