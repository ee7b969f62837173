import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_GRADIENT } from '@/theme/tokens';

/** Fills its parent with the brand gradient. Render it before the parent's other children. */
export function BrandFill({ borderRadius }: { borderRadius: number }): ReactElement {
  return <LinearGradient {...BRAND_GRADIENT} style={[StyleSheet.absoluteFill, { borderRadius }]} />;
}
