import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import { useIsNarrowWindow } from '@/theme/textScale';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import type { StackedSeries, TimelineSeries } from './layout/ChartLayout';
import { getStageDurations, STAGE_COLORS } from './sleepStages';

const SWATCH_SIZE = 8;
const MAX_NARROW_COLUMN_COUNT = 3;

interface StageLegendProps {
  metric: MetricDef;
  series: StackedSeries | TimelineSeries;
  selectedIndex: number | null;
  localizer: Localizer;
}

/** Names the color of each sleep stage and gives its duration. */
export function StageLegend({
  metric,
  series,
  selectedIndex,
  localizer,
}: StageLegendProps): ReactElement {
  const { colors } = useTheme();
  const { translate, formatTime, formatValue } = localizer;
  const isStacked = series.kind === 'stackedBars';
  const selectedBucket =
    isStacked && selectedIndex !== null ? series.buckets[selectedIndex] : undefined;
  const durations = getStageDurations(series, selectedBucket);
  const hasTwoColumns = useIsNarrowWindow() && durations.length > MAX_NARROW_COLUMN_COUNT;
  return (
    <Card variant="inset" style={styles.legend}>
      {isStacked && (
        <AppText variant="footnote" color="textTertiary">
          {selectedBucket
            ? formatTime(selectedBucket.startTime, 'longDate')
            : translate('metricDetail.chart.averageNight')}
        </AppText>
      )}
      <View style={styles.entries}>
        {durations.map(({ stage, minutes }) => (
          <View
            key={stage}
            accessible
            style={[styles.entry, hasTwoColumns && styles.halfWidthEntry]}
          >
            <View style={styles.name}>
              <View style={[styles.swatch, { backgroundColor: colors[STAGE_COLORS[stage]] }]} />
              <AppText variant="footnote" color="textSecondary">
                {translate(`metric.sleepStages.${stage}`)}
              </AppText>
            </View>
            <AppText variant="captionStrong">{formatValue(metric, minutes)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.tiny, marginTop: SPACING.medium, padding: SPACING.rowPadding },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.small,
    columnGap: SPACING.tiny,
  },
  entry: { flexGrow: 1, gap: SPACING.micro },
  halfWidthEntry: { flexBasis: '40%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.full },
});
