import HeartOff from 'lucide-react-native/icons/heart-off';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/core/Banner';
import { useLocalizer } from '@/data/runtime';

import type { AccessPrompt } from './useAccessPrompt';

const MESSAGE_NAMES = {
  missing: Platform.OS === 'android' ? 'healthConnectMissing' : 'appleHealthMissing',
  outdated: 'healthConnectOutdated',
} as const;

/** Explains a health store that cannot be used, or background access that was not granted. */
export function AccessBanner({ prompt }: { prompt: AccessPrompt }): ReactElement | null {
  const { translate } = useLocalizer();
  const { availability, requestStatus, hasBackgroundAccess, openSettings } = prompt;

  if (availability !== 'available') {
    return (
      <Banner
        tone="warning"
        icon={HeartOff}
        title={translate(`permissions.${MESSAGE_NAMES[availability]}.title`)}
        description={translate(`permissions.${MESSAGE_NAMES[availability]}.description`)}
      />
    );
  }
  if (requestStatus !== 'success' || hasBackgroundAccess) return null;
  return (
    <Banner
      tone="info"
      icon={RefreshCwOff}
      title={translate('permissions.backgroundOff.title')}
      description={translate('permissions.backgroundOff.description')}
      action={{ label: translate('common.openSettings'), onPress: openSettings }}
    />
  );
}
