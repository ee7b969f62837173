import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { getMaxFontScale } from '@/theme/textScale';
import { useTheme } from '@/theme/theme';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text in one of the theme's type styles and colors. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
