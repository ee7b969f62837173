import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { useStatistics } from '@/data/statistics';
import { BackHeader } from '@/screens/shared/headers';
import { isFailedStatus } from '@/sync/statistics/status';
import { SPACING } from '@/theme/tokens';

import { IntroCard } from './IntroCard';
import { MetricStatusList } from './MetricStatusList';
import { SendHistoryButton, SendHistoryCard } from './SendHistory';
import { StatisticsSummaryCard } from './StatisticsSummaryCard';

function HubLocationSection({ statisticId }: { statisticId: string }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Section title={translate('statistics.find.title')}>
      <Card style={styles.card}>
        <AppText variant="bodySmall" color="textSecondary">
          {translate('statistics.find.description')}
        </AppText>
        <Card variant="inset">
          <AppText selectable variant="mono">
            {statisticId}
          </AppText>
        </Card>
      </Card>
    </Section>
  );
}

export function StatisticsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { summary, metricStatuses, lastCompletedAt, historyRange } = useStatistics();
  const [range, setRange] = useState(historyRange ?? 'month');

  const isAvailable = !['notAdministrator', 'off', 'noMetrics', 'entityConflict'].includes(
    summary.code,
  );
  const storedStatus = metricStatuses.find((status) => status.kind === 'stored');
  // Failures move up to the summary only after the attempt, so that no row moves during it.
  const failedStatuses = 'progress' in summary ? [] : metricStatuses.filter(isFailedStatus);
  const otherStatuses = metricStatuses.filter((status) => !failedStatuses.includes(status));
  const sendButton = (
    <SendHistoryButton range={range} isSending={summary.code === 'sendingHistory'} />
  );
  return (
    <ScrollScreen
      header={<BackHeader title={translate('statistics.title')} />}
      footer={isAvailable ? sendButton : undefined}
    >
      <StatisticsSummaryCard summary={summary} lastCompletedAt={lastCompletedAt} />
      {isAvailable && failedStatuses.length > 0 && <MetricStatusList statuses={failedStatuses} />}
      <IntroCard
        hasToggle={summary.code !== 'notAdministrator'}
        isEnabled={summary.code !== 'off'}
      />
      {isAvailable && <SendHistoryCard range={range} onRangeChange={setRange} />}
      {isAvailable && otherStatuses.length > 0 && (
        <Section title={translate('statistics.metrics.title')}>
          <MetricStatusList statuses={otherStatuses} />
        </Section>
      )}
      {isAvailable && storedStatus && <HubLocationSection statisticId={storedStatus.statisticId} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.medium } });
