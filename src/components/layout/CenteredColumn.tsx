import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZES } from '@/theme/dimensions';

/** Fills the width of a phone, and is a centered column on a tablet. */
export function CenteredColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
});
