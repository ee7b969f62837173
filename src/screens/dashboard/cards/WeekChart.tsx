import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { AppText } from '@/components/core/AppText';
import { useContextQuery, useLocalizer, useNow, useSyncContext } from '@/data/runtime';
import { queryDailyValues } from '@/health/series';
import { createBucketGrid } from '@/metrics/Series';
import { getHealthQueryKey } from '@/sync/queryKeys';

import { getChartHeight, type MetricCardProps } from './CardLayout';

function WeekdayLabels(): ReactElement {
  const { formatTime } = useLocalizer();
  const { clock } = useSyncContext();
  const { intervals: days } = createBucketGrid('7d', useNow(), clock.getTimeZone());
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
export const WeekChart = memo(function WeekChart({
  metric,
  isWide,
}: MetricCardProps): ReactElement {
  const { healthStore, clock } = useSyncContext();
  const { data: dailyValues } = useContextQuery({
    queryKey: getHealthQueryKey(metric.key, 'dailyValues'),
    queryFn: () => queryDailyValues(healthStore, metric, clock),
  });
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

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  // The width of a bar.
  label: { minWidth: '10%' },
});
