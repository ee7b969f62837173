import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { BrandFill } from '@/components/brand/BrandFill';
import { getTint } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Action, PressableScale } from './PressableScale';

const CONTENT_COLORS = {
  brand: 'textOnBrand',
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  text: 'textSecondary',
  destructive: 'error',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Action {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A labeled button that stretches to the width of a column. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'brand' && <BrandFill borderRadius={RADII.button} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon icon={icon} color={contentColor} />}
      <AppText
        variant={variant === 'text' ? 'row' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    maxWidth: '100%',
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.extraLarge,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
  brand: { boxShadow: shadows.brandGlow },
  primary: { backgroundColor: colors.buttonFill },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
  },
  text: { minHeight: SIZES.touchTarget },
  destructive: { backgroundColor: getTint(colors, 'error') },
}));
