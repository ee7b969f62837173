import { Fragment, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { BACKGROUND_GLOWS } from '@/theme/backgroundGlows';

const GLOW_HEIGHT = 340;

/** Draws the glows in the top corners of its parent. */
export function BackgroundGlows(): ReactElement {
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
