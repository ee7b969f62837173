import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMaxFontScale } from '@/theme/textScale';
import { type ColorName, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string | ReactElement;
  iconColor?: ColorName;
  isCentered?: boolean;
}

/** A caption after a small icon. Unlike `InlineMessage`, it is not announced. */
export function IconCaption({
  icon,
  text,
  iconColor = 'textTertiary',
  isCentered = false,
}: IconCaptionProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('caption'));
  const lineHeight = TYPOGRAPHY.caption.lineHeight * fontScale;
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size="tiny" color={iconColor} />
      </View>
      {typeof text === 'string' ? (
        <AppText variant="caption" color="textTertiary" style={styles.text}>
          {text}
        </AppText>
      ) : (
        text
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tiny },
  centered: { justifyContent: 'center' },
  icon: { justifyContent: 'center', paddingRight: SPACING.micro },
  text: { flexShrink: 1 },
});
