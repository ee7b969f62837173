import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { isHealthyStatus, type OverallStatus } from '@/screens/dashboard/getSyncOverview';
import { useTheme } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { PulseLine } from './PulseLine';

const DASH_PATTERN = [2, 7];

const GAP_ICONS = {
  waiting: { icon: X, color: 'warning' },
  paused: { icon: Pause, color: 'error' },
  failed: { icon: TriangleAlert, color: 'error' },
  overwritten: { icon: TriangleAlert, color: 'warning' },
  readDeferred: { icon: Hourglass, color: 'warning' },
  nothingSent: { icon: Hourglass, color: 'neutral' },
} as const;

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
export function SyncDiagram({ status }: { status: OverallStatus }): ReactElement {
  const isHealthy = isHealthyStatus(status);
  return (
    <View aria-hidden style={styles.diagram}>
      <IconTile icon={Heart} color="heart" size="large" />
      {isHealthy ? (
        <PulseLine isAnimating={status === 'syncing'} />
      ) : (
        <>
          <DashedLine />
          <Icon {...GAP_ICONS[status]} isBold />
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
