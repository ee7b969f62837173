import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BrandFill } from '@/components/brand/BrandFill';
import { applyOpacity, getTint } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, OPACITIES, RADII, SIZES, SPACING } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** "gradient" has a brand gradient border; "inset" is a panel inside another card. */
  variant?: 'plain' | 'gradient' | 'inset';
  /** Colors the background and border of a plain or inset card. */
  tint?: ColorName;
  /** Pass false when the children have their own padding, as `ListRow` does. */
  isPadded?: boolean;
}

/** A rounded surface. Wrap it in `PressableScale` to make it a button. */
export function Card({
  variant = 'plain',
  tint,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tintStyle = tint && {
    backgroundColor: getTint(colors, tint),
    borderColor: applyOpacity(colors[tint], OPACITIES.tintBorder),
  };
  return (
    <View
      {...viewProps}
      style={[styles.card, styles[variant], isPadded && styles.padded, tintStyle, style]}
    >
      {variant === 'gradient' && (
        <View style={styles.gradientBorder}>
          <BrandFill borderRadius={RADII.card} />
          <View style={styles.gradientInterior} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.cardPadding },
  plain: { boxShadow: shadows.card },
  gradient: { boxShadow: shadows.softGlow },
  inset: { borderRadius: RADII.input, borderWidth: 0, backgroundColor: colors.inputBackground },
  gradientBorder: { position: 'absolute', inset: -SIZES.border, padding: SIZES.border },
  gradientInterior: {
    flex: 1,
    borderRadius: RADII.card - SIZES.border,
    backgroundColor: colors.surface,
  },
}));
