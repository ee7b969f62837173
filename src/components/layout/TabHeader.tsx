import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { SPACING } from '@/theme/dimensions';

interface TabHeaderProps {
  eyebrow: string;
  title: string;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
}

/** The large title of a tab screen. Render it inside the screen margins. */
export function TabHeader({ eyebrow, title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="sectionLabel" color="textTertiary">
          {eyebrow}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.textInset,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1, gap: SPACING.micro },
});
