import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { SPACING } from '@/theme/dimensions';
import type { TextVariant } from '@/theme/typography';

interface InsetTextProps {
  variant?: TextVariant;
  children: string;
}

/** Secondary text outside a card, aligned with a sheet's title and field labels. */
export function InsetText(props: InsetTextProps): ReactElement {
  return <AppText color="textSecondary" style={styles.text} {...props} />;
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.textInset } });
