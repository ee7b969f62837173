import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCaption } from '@/components/core/IconCaption';
import type { MetricDef } from '@/metrics/catalog';
import { useMetricSetting } from '@/screens/shared/runtimeHooks';
import { useReading } from '@/screens/shared/useReading';
import { SPACING } from '@/theme/dimensions';

import { describeSyncTimes } from './describeSyncTimes';
import { describeWeekComparison } from './readingText';
import { useSeries } from './useSeries';
import { useTextContext } from './useTextContext';

/** How the reading compares with the past week, and when it was measured, checked and sent. */
export function ReadingNotes({ metric }: { metric: MetricDef }): ReactElement | null {
  const textContext = useTextContext();
  const setting = useMetricSetting(metric.key);
  const { data: reading, dataUpdatedAt, isError } = useReading(metric);
  const { data: weekSeries } = useSeries(metric, '7d');
  if (!reading || isError) return null;

  const comparison =
    weekSeries && describeWeekComparison(metric, reading.value, weekSeries, textContext.localizer);
  return (
    <View style={styles.notes}>
      {comparison && <IconCaption icon={ChartLine} iconColor={metric.category} text={comparison} />}
      <IconCaption
        icon={Clock}
        iconColor={metric.category}
        text={describeSyncTimes(reading, dataUpdatedAt, setting, textContext)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.micro,
  },
});
