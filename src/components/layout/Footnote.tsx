import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { AppText } from '../core/AppText';

/** Explains the card above it. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.textInset } });
