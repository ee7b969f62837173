import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Entrance } from '@/components/core/Entrance';
import { MetricIcon } from '@/components/core/MetricIcon';
import { clampToRange } from '@/metrics/catalog';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { OPACITIES, RADII, SIZES } from '@/theme/tokens';

/** The height that the rest of the Welcome screen needs, with the system bars. */
const RESERVED_HEIGHT = 600;
const DIAMETER_RANGE = { min: 128, max: 270 };
const MIN_DIAMETER_FOR_LARGE_ICONS = 200;
const LOGO_SIZE_RATIO = 0.37;

/** Angles run clockwise from the right. */
const ORBITING_METRICS = [
  { metricKey: 'steps', angleDegrees: 211 },
  { metricKey: 'heart_rate', angleDegrees: 320 },
  { metricKey: 'sleep_duration', angleDegrees: 24 },
  { metricKey: 'weight', angleDegrees: 143 },
] as const;

function getOrbitTransform(angleDegrees: number, radius: number): ViewStyle {
  const angle = (angleDegrees * Math.PI) / 180;
  return {
    transform: [{ translateX: radius * Math.cos(angle) }, { translateY: radius * Math.sin(angle) }],
  };
}

/** The logo inside two rings, with metric icons on the outer one. */
export function OrbitIllustration(): ReactElement {
  const styles = useStyles();
  const diameter = clampToRange(useWindowDimensions().height - RESERVED_HEIGHT, DIAMETER_RANGE);
  const iconSize = diameter < MIN_DIAMETER_FOR_LARGE_ICONS ? 'small' : 'large';

  return (
    <View aria-hidden style={[styles.outerRing, { width: diameter, height: diameter }]}>
      <View style={styles.innerRing} />
      <Logo size={diameter * LOGO_SIZE_RATIO} />
      {ORBITING_METRICS.map(({ metricKey, angleDegrees }, index) => (
        <View
          key={metricKey}
          style={[styles.iconPosition, getOrbitTransform(angleDegrees, diameter / 2)]}
        >
          <Entrance index={index + 1} style={styles.iconBackground}>
            <MetricIcon metricKey={metricKey} size={iconSize} />
          </Entrance>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outerRing: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: applyOpacity(colors.accent, OPACITIES.tint),
  },
  innerRing: {
    position: 'absolute',
    width: '66%',
    height: '66%',
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: applyOpacity(colors.accent, OPACITIES.tintBorder),
  },
  iconPosition: { position: 'absolute' },
  // Hides the ring behind the translucent icon tile.
  iconBackground: { borderRadius: RADII.input, backgroundColor: colors.background },
}));
