import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { blendColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { type ColorName, OPACITIES } from '@/theme/tokens';

import { Icon } from './Icon';

export type IconTileSize = 'small' | 'medium' | 'large' | 'huge';

interface IconTileProps {
  icon: LucideIcon;
  color: ColorName;
  size?: IconTileSize;
}

/** An icon on a rounded square in a tint of the same color. */
export function IconTile({ icon, color, size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = blendColors(colors.surface, colors[color], OPACITIES.iconTile);
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon icon={icon} color={color} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 28, height: 28, borderRadius: 9 },
  medium: { width: 36, height: 36, borderRadius: 12 },
  large: { width: 44, height: 44, borderRadius: 15 },
  huge: { width: 56, height: 56, borderRadius: 18 },
});
