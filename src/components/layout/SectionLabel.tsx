import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/core/Action';
import { AppText } from '@/components/core/AppText';
import { TextLink } from '@/components/core/TextLink';
import { SIZES, SPACING } from '@/theme/dimensions';

export interface SectionLabelProps {
  title: string;
  action?: Action;
}

/** A section's heading, including the space above and below it. In a `ScrollScreen`, use `Section`. */
export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="sectionLabel" color="textTertiary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} align="flex-end" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.textInset,
    paddingTop: SPACING.tiny,
  },
  title: { flex: 1, paddingVertical: SPACING.small },
});
