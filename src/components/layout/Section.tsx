import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import type { Action } from '@/components/core/PressableScale';
import { TextLink } from '@/components/core/TextLink';
import { SIZES, SPACING, type TextVariant } from '@/theme/tokens';

export interface SectionAction extends Action {
  'aria-label'?: string;
}

interface SectionLabelProps {
  title: string;
  action?: SectionAction;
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

/** Explains the card above it. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.insetText}>
      {text}
    </AppText>
  );
}

interface InsetTextProps {
  variant?: TextVariant;
  children: string;
}

/** Secondary text outside a card, aligned with a sheet's title and field labels. */
export function InsetText(props: InsetTextProps): ReactElement {
  return <AppText color="textSecondary" style={styles.insetText} {...props} />;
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
  // The label has its own space above it, which replaces most of the parent's gap.
  section: { marginTop: -SPACING.small },
  content: { gap: SPACING.medium },
  insetText: { paddingHorizontal: SPACING.textInset },
});
