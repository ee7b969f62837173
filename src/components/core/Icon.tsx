import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { type ColorName, ICON_SIZES } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isBold?: boolean;
}

/** A decorative Lucide icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'textSecondary',
  isBold = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[color]} strokeWidth={isBold ? 2.6 : 2} />
    </View>
  );
}
