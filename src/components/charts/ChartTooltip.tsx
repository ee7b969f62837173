import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import type { ScrubTarget } from './layout/ChartLayout';

/** Sits on its parent's bottom edge, centered on the target as far as the parent's width allows. */
export function ChartTooltip({ target }: { target: ScrubTarget }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.track, width === 0 && styles.unmeasured]}>
      <View style={[styles.offset, { width: Math.max(target.x - width / 2, 0) }]} />
      <View
        accessible
        role="tooltip"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.tooltip}
      >
        <AppText variant="captionStrong" color="surface" align="center">
          {target.title}
        </AppText>
        {target.detail !== undefined && (
          <AppText variant="footnote" color="surface" align="center">
            {target.detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  unmeasured: { opacity: 0 },
  offset: { flexShrink: 1 },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.input,
    backgroundColor: colors.textPrimary,
  },
}));
