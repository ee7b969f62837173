import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocalizer } from '@/data/runtime';
import { ColorSchemeContext, createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

const CASE_WIDTH = 236;
/** Fits three readings, so that removing one does not move the list below the watch. */
const CASE_MIN_HEIGHT = 278;
const CASE_RADIUS = 58;
const CASE_THICKNESS = 7;
const CROWN_SIZE = { width: 6, height: 40 };

/** A watch around `children`, whose screen is dark in both color schemes. */
export function WatchCase({ children }: { children: ReactNode }): ReactElement {
  const { translate } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const width = CASE_WIDTH * Math.max(1, fontScale);
  return (
    <View role="group" aria-label={translate('watch.preview')} style={[styles.case, { width }]}>
      <View style={styles.crown} />
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  case: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: CASE_MIN_HEIGHT,
    gap: SPACING.small,
    marginTop: SPACING.medium,
    marginBottom: SPACING.tiny,
    padding: SPACING.cardPadding,
    borderRadius: CASE_RADIUS,
    borderWidth: CASE_THICKNESS,
    borderColor: colors.track,
    backgroundColor: colors.watchScreen,
    boxShadow: shadows.softGlow,
  },
  crown: {
    ...CROWN_SIZE,
    position: 'absolute',
    top: CASE_RADIUS,
    right: -(CASE_THICKNESS + CROWN_SIZE.width),
    borderTopRightRadius: RADII.small,
    borderBottomRightRadius: RADII.small,
    backgroundColor: colors.track,
  },
}));
