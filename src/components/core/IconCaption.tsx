import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/dimensions';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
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
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <View style={styles.icon}>
        <Icon icon={icon} size="tiny" color={iconColor} />
      </View>
      <AppText variant="caption" color="textTertiary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tiny },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: SPACING.micro, paddingRight: SPACING.micro },
  text: { flexShrink: 1 },
});
