import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/dimensions';

import { BackgroundGlows } from './BackgroundGlows';
import { CenteredColumn } from './CenteredColumn';

/**
 * The root of a screen: the background, and a centered column below the status bar. It adds no
 * margins or bottom inset; a tab screen's list takes those from `useTabContentInsets`.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // A window without a status bar, as in split screen, has no top inset.
  const paddingTop = Math.max(top, SPACING.medium);
  return (
    <View style={[styles.screen, { paddingTop, paddingLeft: left, paddingRight: right }]}>
      <BackgroundGlows />
      <CenteredColumn style={styles.column}>{children}</CenteredColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1 },
}));
