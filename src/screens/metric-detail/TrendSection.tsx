import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartSeries } from '@/components/charts/layout/ChartLayout';
import { TrendChart } from '@/components/charts/TrendChart';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Entrance } from '@/components/core/Entrance';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { ValueText } from '@/components/core/ValueText';
import { useSeries } from '@/data/readings';
import { useLocalizer, useTimeZone } from '@/data/runtime';
import type { metricDetail } from '@/i18n/locales/en/metricDetail';
import type { Localizer } from '@/i18n/localizer';
import { COMPOUND_UNITS, type ValuePart } from '@/i18n/valueFormatter';
import type { MetricDef } from '@/metrics/catalog';
import { SERIES_RANGES, type SeriesRange } from '@/metrics/Series';
import { getPreferredUnit } from '@/metrics/units';
import { useIsNarrowWindow } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import { TrendNotice, TrendSkeleton } from './TrendNotice';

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
function SeriesStatistics({ metric, series }: SeriesStatisticsProps): ReactElement {
  const localizer = useLocalizer();
  // Three values with a unit such as mmHg would wrap, and the axis has the same unit.
  const omitsUnit =
    useIsNarrowWindow() && !COMPOUND_UNITS[getPreferredUnit(metric, localizer.units)];

  return (
    <View style={styles.row}>
      {getStatistics(metric, series, localizer).map(({ name, parts }) => (
        <View key={name} accessible style={styles.statistic}>
          <AppText variant="caption" color="textTertiary">
            {localizer.translate(`metricDetail.statistics.${name}`)}
          </AppText>
          <ValueText
            size="row"
            parts={omitsUnit ? parts.map((part) => ({ ...part, unit: '' })) : parts}
          />
        </View>
      ))}
    </View>
  );
}

/** The card's height with a chart, so that the sections below it do not move between states. */
const MIN_CARD_HEIGHT = 335;

/** Heart rate is sampled all day, and body measurements change over weeks. */
function getInitialRange({ key, category }: MetricDef): SeriesRange {
  if (key === 'heart_rate') return '24h';
  return category === 'body' ? '30d' : '7d';
}

function TrendContent({ metric, range }: { metric: MetricDef; range: SeriesRange }): ReactElement {
  const localizer = useLocalizer();
  const timeZone = useTimeZone();
  const { data: series, error } = useSeries(metric, range);
  if (error || series?.kind === 'empty') return <TrendNotice metric={metric} error={error} />;
  if (!series) return <TrendSkeleton />;
  return (
    // The key clears the chart's selection when the time axis changes.
    <Entrance key={series.startTime} style={styles.content}>
      <TrendChart metric={metric} series={series} localizer={localizer} timeZone={timeZone} />
      <Divider />
      <SeriesStatistics metric={metric} series={series} />
    </Entrance>
  );
}

/** The range selector and the chart of the selected range. */
export function TrendSection({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const [range, setRange] = useState(getInitialRange(metric));
  return (
    <>
      <SegmentedControl
        label={translate('metricDetail.ranges.label')}
        options={SERIES_RANGES.map((value) => ({
          value,
          label: translate(`metricDetail.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Card style={styles.card}>
        <TrendContent metric={metric} range={range} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.small, columnGap: SPACING.tiny },
  statistic: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: SPACING.micro },
  card: { minHeight: MIN_CARD_HEIGHT },
  content: { gap: SPACING.medium },
});
