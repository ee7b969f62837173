import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/core/AppText';
import { ValueText } from '@/components/core/ValueText';
import { useDayStart } from '@/data/app';
import { useIsEntitled } from '@/data/entitlement';
import { useDailyValues } from '@/data/readings';
import { useLocalizer, useNow, useTimeZone } from '@/data/runtime';
import { preventLineBreaks } from '@/i18n/text';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { createBucketGrid } from '@/metrics/Series';
import { useMetricStatus } from '@/screens/shared/metricStatus';
import { MetricStatusBadge } from '@/screens/shared/MetricStatusBadge';
import { formatReadingTime } from '@/screens/shared/readings';

import {
  CardLayout,
  getChartHeight,
  type MetricCardProps,
  MetricLink,
  useIsNarrowCard,
} from './CardLayout';

function WeekdayLabels(): ReactElement {
  const { formatTime } = useLocalizer();

  const { intervals: days } = createBucketGrid('7d', useDayStart(), useTimeZone());
  return (
    <View style={styles.labels}>
      {days.map(({ startTime }) => (
        <AppText
          key={startTime}
          variant="footnote"
          color="textTertiary"
          align="center"
          style={styles.label}
        >
          {formatTime(startTime, 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

/** The last seven days. Memoized, because a card's age and status change without its chart. */
const WeekChart = memo(function WeekChart({ metric, isWide }: MetricCardProps): ReactElement {
  const { data: dailyValues } = useDailyValues(metric);
  const height = getChartHeight(isWide);
  if (!dailyValues) return <View style={{ height }} />;

  return (
    <>
      <Sparkline
        values={dailyValues}
        variant={metric.aggregation === 'latest' ? 'line' : 'bars'}
        color={metric.category}
        height={height}
      />
      {isWide && <WeekdayLabels />}
    </>
  );
});

/** Returns the reading's age, or yesterday's total while today's is still 0. */
function useReadingCaption(metric: MetricDef, reading: Reading): string {
  const localizer = useLocalizer();
  const now = useNow();
  const isEmptyTotal = metric.aggregation === 'daily_sum' && reading.value === 0;
  const yesterdayTotal = useDailyValues(metric, isEmptyTotal).data?.at(-2);

  return isEmptyTotal && yesterdayTotal
    ? localizer.translate('dashboard.card.yesterdayTotal', {
        value: preventLineBreaks(localizer.formatValue(metric, yesterdayTotal)),
      })
    : formatReadingTime(metric, reading, now, localizer);
}

interface ReadingCardProps extends MetricCardProps {
  reading: Reading;
}

export function ReadingCard({ metric, isWide, reading }: ReadingCardProps): ReactElement {
  const { translate, formatValue, formatValueParts } = useLocalizer();
  const status = useMetricStatus(metric, reading);
  const needsPro = !useIsEntitled(metric.key);
  const valueSize = useIsNarrowCard() && !isWide ? 'narrowCard' : 'card';
  const caption = useReadingCaption(metric, reading);
  const summary = translate(needsPro ? 'dashboard.card.proSummary' : 'dashboard.card.summary', {
    metric: translate(metric.labelKey),
    value: formatValue(metric, reading.value),
    time: caption,
    status: status?.label ?? translate('metrics.statuses.notSynced'),
  });
  const reasonText = status?.reasonText;

  return (
    <MetricLink metric={metric} summary={reasonText ? `${summary} ${reasonText}` : summary}>
      <CardLayout
        metric={metric}
        isWide={isWide}
        value={<ValueText size={valueSize} parts={formatValueParts(metric, reading.value)} />}
        note={reasonText}
        chart={<WeekChart metric={metric} isWide={isWide} />}
        footer={
          <>
            <AppText variant="footnote" color="textTertiary">
              {caption}
            </AppText>
            {status && <MetricStatusBadge status={status} variant="plain" />}
          </>
        }
      />
    </MetricLink>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  // The width of a bar.
  label: { minWidth: '10%' },
});
