import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface WrappingRowProps {
  /** The width that `children` need at 100% text size. Defaults to their unwrapped width. */
  minContentWidth?: number;
  children: ReactNode;
  trailing: ReactNode;
}

/** Fills the rest of a row with `children` and `trailing`, which moves below when space is short. */
export function WrappingRow({
  minContentWidth,
  children,
  trailing,
}: WrappingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minContentWidth === undefined ? 'auto' : minContentWidth * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  content: { flexGrow: 1, maxWidth: '100%', gap: SPACING.micro },
});
