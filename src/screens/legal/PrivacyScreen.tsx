import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { useLocalizer } from '@/data/runtime';
import { PLATFORM_NAME } from '@/screens/shared/platformName';

import { LegalDocument, usePlatformNames } from './LegalDocument';

const SECTIONS = [
  { name: 'healthData', icon: HeartPulse, color: 'heart' },
  { name: 'hub', icon: House, color: 'hub' },
  { name: 'device', icon: KeyRound, color: 'success' },
  { name: 'network', icon: Wifi, color: 'info' },
  { name: 'storage', icon: Smartphone, color: 'body' },
  { name: `companions.${PLATFORM_NAME}`, icon: Watch, color: 'vitals' },
  { name: `purchases.${PLATFORM_NAME}`, icon: ShoppingBag, color: 'accent' },
  { name: 'control', icon: Trash, color: 'neutral' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { translate } = useLocalizer();
  const platformNames = usePlatformNames();
  return (
    <LegalDocument
      title={translate('legal.privacy.title')}
      summary={translate('legal.privacy.summary')}
      sections={SECTIONS.map(({ name, ...tile }) => ({
        ...tile,
        title: translate(`legal.privacy.sections.${name}.title`),
        body: translate(`legal.privacy.sections.${name}.body`, platformNames),
      }))}
    />
  );
}
