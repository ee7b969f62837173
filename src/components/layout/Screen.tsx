import { Fragment, type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { createThemedStyles } from '@/theme/theme';
import { BACKGROUND_GLOWS, SIZES, SPACING } from '@/theme/tokens';

const GLOW_HEIGHT = 340;

/** Draws the glows in the top corners of its parent. */
function BackgroundGlows(): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={GLOW_HEIGHT}>
        {BACKGROUND_GLOWS.map(({ centerX, color, opacity }, index) => (
          <Fragment key={centerX}>
            <Defs>
              <RadialGradient id={`${idPrefix}${index}`}>
                <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Ellipse
              cx={centerX}
              cy={0}
              rx="90%"
              ry={GLOW_HEIGHT}
              fill={`url(#${idPrefix}${index})`}
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

/** Fills the width of a phone, and is a centered column on a tablet. */
export function CenteredColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.centered, style]} />;
}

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
  centered: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1 },
}));
