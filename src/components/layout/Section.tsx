import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { SectionLabel, type SectionLabelProps } from './SectionLabel';

interface SectionProps extends SectionLabelProps {
  children: ReactNode;
}

/** A labeled group of cards in a `ScrollScreen` or a `BottomSheet`. */
export function Section({ children, ...labelProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label has its own space above it, which replaces most of the parent's gap.
  section: { marginTop: -SPACING.small },
  content: { gap: SPACING.medium },
});
