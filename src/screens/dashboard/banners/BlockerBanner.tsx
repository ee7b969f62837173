import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { useLocalizer } from '@/data/runtime';
import type { TranslationKey } from '@/i18n/translation';
import type { SyncBlocker } from '@/screens/dashboard/getSyncOverview';
import { useSyncOverview } from '@/screens/dashboard/useSyncOverview';
import type { Tone } from '@/theme/tokens';

import { type RecoveryActionName, useRecoveryActions } from './useRecoveryActions';

interface BannerContent {
  tone: Tone;
  icon: LucideIcon;
  titleKey: TranslationKey;
  descriptionKey: TranslationKey;
  actionNames: RecoveryActionName[];
}

const CONTENT_BY_BLOCKER = {
  offline: {
    tone: 'warning',
    icon: WifiOff,
    titleKey: 'dashboard.banners.offline.title',
    descriptionKey: 'dashboard.banners.offline.description',
    actionNames: ['retrySync'],
  },
  unreachable: {
    tone: 'warning',
    icon: Unplug,
    titleKey: 'dashboard.banners.unreachable.title',
    descriptionKey: 'dashboard.banners.unreachable.description',
    actionNames: ['retrySync'],
  },
  awayFromHome: {
    tone: 'warning',
    icon: MapPinOff,
    titleKey: 'dashboard.banners.awayFromHome.title',
    descriptionKey: 'dashboard.banners.awayFromHome.description',
    actionNames: ['addHomeNetwork'],
  },
  unauthorized: {
    tone: 'error',
    icon: KeyRound,
    titleKey: 'hubError.unauthorized.title',
    descriptionKey: 'dashboard.banners.unauthorized.description',
    actionNames: ['resumeSync', 'updateToken'],
  },
  banned: {
    tone: 'error',
    icon: ShieldBan,
    titleKey: 'hubError.banned.title',
    descriptionKey: 'hubError.banned.hint',
    actionNames: ['resumeSync'],
  },
  storageFailed: {
    tone: 'error',
    icon: HardDrive,
    titleKey: 'dashboard.banners.storageFailed.title',
    descriptionKey: 'dashboard.banners.storageFailed.description',
    actionNames: ['retrySync'],
  },
} satisfies Record<SyncBlocker, BannerContent>;

/** Names what stops sync, and offers the fix. */
export function BlockerBanner(): ReactElement | null {
  const { translate } = useLocalizer();
  const { blocker, pendingCount } = useSyncOverview();
  const recoveryActions = useRecoveryActions();
  if (!blocker) return null;

  const { tone, icon, titleKey, descriptionKey, actionNames } = CONTENT_BY_BLOCKER[blocker];
  const [action, secondaryAction] = actionNames.map((name) => recoveryActions[name]);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={translate(titleKey, { count: pendingCount })}
      description={translate(descriptionKey)}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
