import { range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { ScrubTarget } from './layout/ChartLayout';

const LEGEND_DASH_COUNT = 3;

/** Sits on its parent's bottom edge, centered on the target as far as the parent's width allows. */
function ChartTooltip({ target }: { target: ScrubTarget }): ReactElement {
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

interface ChartHeaderProps {
  title: string;
  period: string;
  axisUnit: string;
  /** The legend of the dashed average line, if the chart has one. */
  averageLabel: string | undefined;
  /** Its tooltip replaces the text, which keeps its height so that the chart does not move. */
  selectedTarget: ScrubTarget | undefined;
}

export function ChartHeader({
  title,
  period,
  axisUnit,
  averageLabel,
  selectedTarget,
}: ChartHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.row, selectedTarget && styles.hidden]}>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textTertiary">
            {period}
          </AppText>
        </View>
        <View aria-hidden style={styles.captions}>
          {averageLabel !== undefined && (
            <View style={styles.legend}>
              {range(LEGEND_DASH_COUNT).map((index) => (
                <View key={index} style={styles.dash} />
              ))}
              <AppText variant="footnote" color="textSecondary">
                {averageLabel}
              </AppText>
            </View>
          )}
          {axisUnit !== '' && (
            <AppText variant="footnote" color="textTertiary">
              {axisUnit}
            </AppText>
          )}
        </View>
      </View>
      {selectedTarget && <ChartTooltip target={selectedTarget} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    paddingBottom: SPACING.small,
  },
  text: { flex: 1 },
  hidden: { opacity: 0 },
  captions: { alignItems: 'flex-end', gap: SPACING.micro },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  dash: { width: SPACING.tiny, height: SIZES.border, backgroundColor: colors.textSecondary },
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
