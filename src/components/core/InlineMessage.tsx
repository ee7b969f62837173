import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useAnnouncement } from './feedback';
import { Icon } from './Icon';

const ICONS_BY_TONE = {
  error: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
  info: Info,
} satisfies Record<string, LucideIcon>;

export interface Message {
  /** What happened. */
  title: string;
  /** What to do next. */
  hint?: string;
}

interface InlineMessageProps extends Message {
  tone: keyof typeof ICONS_BY_TONE;
}

/** The result of an action, shown beside its control and announced to screen readers. */
export function InlineMessage({ tone, title, hint }: InlineMessageProps): ReactElement {
  useAnnouncement(hint === undefined ? title : `${title}\n${hint}`);
  return (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.message}>
      <View style={styles.icon}>
        <Icon icon={ICONS_BY_TONE[tone]} size="small" color={tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.small, paddingHorizontal: SPACING.textInset },
  icon: { paddingTop: SPACING.micro },
  text: { flex: 1, gap: SPACING.micro },
});
