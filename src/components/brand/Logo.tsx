import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { BrandFill } from './BrandFill';
import { LOGO_GEOMETRY } from './logoGeometry';

const VIEW_BOX = `0 0 ${LOGO_GEOMETRY.size} ${LOGO_GEOMETRY.size}`;

/** A house outline crossed by a pulse line, on the brand gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors, shadows } = useTheme();
  const borderRadius = (size * LOGO_GEOMETRY.cornerRadius) / LOGO_GEOMETRY.size;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius, boxShadow: shadows.brandGlow }}
    >
      <BrandFill borderRadius={borderRadius} />
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d={LOGO_GEOMETRY.path}
          fill="none"
          stroke={colors.textOnBrand}
          strokeWidth={LOGO_GEOMETRY.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
