import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

/** A horizontal rule. `isInset` indents both ends by the card padding. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: SIZES.border, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.cardPadding },
}));
