import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { IconCaption } from '@/components/core/IconCaption';
import { useMetric } from '@/data/metrics';
import { useReading, useSeries } from '@/data/readings';
import { preventLineBreaks } from '@/i18n/text';
import type { MetricDef } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

import { describeSyncTimes, describeWeekComparison, useTextContext } from './readingText';

const STATEMENT_SEPARATOR = preventLineBreaks(' ·');

/** Each statement is its own text element, so that lines break between statements. */
function StatementList({ statements }: { statements: string[] }): ReactElement {
  return (
    <View accessible style={styles.statements}>
      {statements.map((statement, index) => (
        <AppText key={statement} variant="caption" color="textTertiary">
          {statement}
          {index < statements.length - 1 && STATEMENT_SEPARATOR}
        </AppText>
      ))}
    </View>
  );
}

/** How the reading compares with the past week, and when it was measured, checked and sent. */
export function ReadingNotes({ metric }: { metric: MetricDef }): ReactElement | null {
  const textContext = useTextContext();
  const setting = useMetric(metric.key);
  const { data: reading, dataUpdatedAt, isError } = useReading(metric);
  const { data: weekSeries } = useSeries(metric, '7d');
  if (!reading || isError) return null;

  const comparison =
    weekSeries && describeWeekComparison(metric, reading.value, weekSeries, textContext.localizer);
  const syncTimes = describeSyncTimes(reading, dataUpdatedAt, setting, textContext);
  return (
    <View style={styles.notes}>
      {comparison && <IconCaption icon={ChartLine} iconColor={metric.category} text={comparison} />}
      <IconCaption
        icon={Clock}
        iconColor={metric.category}
        text={<StatementList statements={syncTimes} />}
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
  statements: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tiny },
});
