import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import type { SyncStatus, SyncStatusCode } from '@/sync/status';
import { useTheme } from '@/theme/theme';
import { SIZES, SPACING, type Tone } from '@/theme/tokens';

import { PulseLine } from './PulseLine';

const DASH_PATTERN = [2, 7];

const ICONS_BY_CODE: Partial<Record<SyncStatusCode, LucideIcon>> = {
  offline: WifiOff,
  unreachable: Unplug,
  awayFromHome: MapPinOff,
  unauthorized: KeyRound,
  banned: ShieldBan,
  storageFailed: HardDrive,
  entityConflict: Users,
  accessDenied: EyeOff,
  deviceLocked: Lock,
  proRequired: Pause,
  pending: Hourglass,
  deferred: Hourglass,
  notSynced: Hourglass,
  noData: Hourglass,
  nothingEnabled: Pause,
};

interface SyncDiagramProps {
  status: SyncStatus;
  tone: Tone;
}

function DashedLine(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.dashedLine}>
      <Svg width="100%" height={SIZES.borderThick}>
        <Line
          x1={SIZES.border}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors.textTertiary}
          strokeWidth={SIZES.borderThick}
          strokeDasharray={DASH_PATTERN}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The health store and the hub, joined by a pulse line or separated by a broken one. */
export function SyncDiagram({ status, tone }: SyncDiagramProps): ReactElement {
  const isHealthy = tone === 'success';
  return (
    <View aria-hidden style={styles.diagram}>
      <IconTile icon={Heart} color="heart" size="large" />
      {isHealthy ? (
        <PulseLine isAnimating={status.isSyncing} />
      ) : (
        <>
          <DashedLine />
          <Icon icon={ICONS_BY_CODE[status.code] ?? TriangleAlert} color={tone} isBold />
          <DashedLine />
        </>
      )}
      <IconTile icon={House} color={isHealthy ? 'hub' : 'neutral'} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  dashedLine: { flex: 1 },
});
