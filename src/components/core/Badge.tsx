import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING, type Tone } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** "plain" has no background or padding. */
  variant?: 'tinted' | 'plain';
}

/** A status as an icon and a word. Wrap it in `PressableScale` for a small button. */
export function Badge({ label, tone, icon, variant = 'tinted' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const tintedStyle = [styles.tinted, { backgroundColor: getTint(colors, tone) }];
  return (
    <View style={[styles.badge, variant === 'tinted' && tintedStyle]}>
      {icon && <Icon icon={icon} size="tiny" color={tone} isBold />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  tinted: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
