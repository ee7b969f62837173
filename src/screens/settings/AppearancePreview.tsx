import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Preferences } from '@/stores/preferenceStore';
import { ColorSchemeContext, createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES, SPACING } from '@/theme/tokens';

const ASPECT_RATIO = 0.66;

function PreviewColumn({ cardColors }: { cardColors: ColorName[] }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {cardColors.map((color) => (
        <View key={color} style={styles.card}>
          <View style={[styles.icon, { backgroundColor: colors[color] }]} />
          <View style={styles.value} />
        </View>
      ))}
    </View>
  );
}

/** A miniature dashboard. For `system` its left column is dark and its right column light. */
export function AppearancePreview({ appearance }: Pick<Preferences, 'appearance'>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.preview}>
      <ColorSchemeContext value={appearance === 'system' ? 'dark' : appearance}>
        <PreviewColumn cardColors={['activity', 'sleep', 'nutrition']} />
      </ColorSchemeContext>
      <ColorSchemeContext value={appearance === 'system' ? 'light' : appearance}>
        <PreviewColumn cardColors={['heart', 'body', 'vitals']} />
      </ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flexDirection: 'row',
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
  },
  column: {
    flex: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.medium,
    backgroundColor: colors.background,
  },
  card: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.small,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: { width: SPACING.small, height: SPACING.small, borderRadius: RADII.full },
  value: { height: SIZES.track, borderRadius: RADII.full, backgroundColor: colors.track },
}));
