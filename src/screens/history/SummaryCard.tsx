import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { useAnnouncement } from '@/components/core/feedback';
import { IconTile } from '@/components/core/IconTile';
import { SPACING, type Tone } from '@/theme/tokens';

export interface Summary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
}

interface SummaryCardProps extends Summary {
  subtitle: string | null;
  children: ReactNode;
}

export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  children,
}: SummaryCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color={tone} size="large" />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle !== null && (
            <AppText variant="bodySmall" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1, gap: SPACING.micro },
});
