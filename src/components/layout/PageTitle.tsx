import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { SPACING } from '@/theme/tokens';

interface PageTitleProps {
  title: string;
  description: string;
  align?: 'left' | 'center';
}

/** A large title and its introduction, at the top of a screen whose header has no title. */
export function PageTitle({ title, description, align }: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" align={align}>
        {title}
      </AppText>
      <AppText color="textSecondary" align={align}>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small, padding: SPACING.textInset },
});
