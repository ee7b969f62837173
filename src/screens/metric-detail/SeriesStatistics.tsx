import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartSeries } from '@/components/charts/layout/ChartLayout';
import { AppText } from '@/components/core/AppText';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import type { metricDetail } from '@/i18n/locales/en/metricDetail';
import type { Localizer } from '@/i18n/localizer';
import type { ValuePart } from '@/i18n/valueFormatter';
import type { MetricDef } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

const SUMMARY_NAMES = ['min', 'average', 'max'] as const;

interface Statistic {
  name: keyof typeof metricDetail.statistics;
  parts: ValuePart[];
}

interface SeriesStatisticsProps {
  metric: MetricDef;
  series: ChartSeries;
}

function getStatistics(
  metric: MetricDef,
  series: ChartSeries,
  { formatValueParts, formatTime }: Localizer,
): Statistic[] {
  if (series.kind !== 'timeline') {
    return SUMMARY_NAMES.map((name) => ({
      name,
      parts: formatValueParts(metric, series.summary[name]),
    }));
  }
  return [
    { name: 'bedtime', parts: [{ number: formatTime(series.bedtime, 'time'), unit: '' }] },
    { name: 'total', parts: formatValueParts(metric, series.summary.average) },
    { name: 'wakeTime', parts: [{ number: formatTime(series.wakeTime, 'time'), unit: '' }] },
  ];
}

/** Min, average and max. For a single night, where those are equal, its bedtime and wake time. */
export function SeriesStatistics({ metric, series }: SeriesStatisticsProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <View style={styles.row}>
      {getStatistics(metric, series, localizer).map(({ name, parts }) => (
        <View key={name} accessible style={styles.statistic}>
          <AppText variant="caption" color="textTertiary">
            {localizer.translate(`metricDetail.statistics.${name}`)}
          </AppText>
          <ValueText size="row" parts={parts} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.small, columnGap: SPACING.tiny },
  statistic: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: SPACING.micro },
});
