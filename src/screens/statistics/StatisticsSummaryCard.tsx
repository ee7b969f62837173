import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { useAnnouncement } from '@/components/core/feedback';
import { IconTile } from '@/components/core/IconTile';
import { InlineMessage, type Message } from '@/components/core/InlineMessage';
import { ProgressBar } from '@/components/core/ProgressBar';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useNow } from '@/data/runtime';
import { useStatisticsActions } from '@/data/statistics';
import { HubError, isHubErrorCode } from '@/hub/HubError';
import type { statistics } from '@/i18n/locales/en/statistics';
import type { Translate } from '@/i18n/translation';
import { describeHubError } from '@/screens/shared/errorText';
import { useErrorToast } from '@/screens/shared/userActions';
import type { ImportInterruption } from '@/stores/statisticsStore';
import type { ImportProgress } from '@/sync/statistics/attempt';
import type { StatisticsSummary } from '@/sync/statistics/status';
import { SPACING, type Tone } from '@/theme/tokens';

const SUMMARY_TILES: Record<StatisticsSummary['code'], { icon: LucideIcon; color: Tone }> = {
  notAdministrator: { icon: ShieldUser, color: 'info' },
  off: { icon: Power, color: 'neutral' },
  noMetrics: { icon: CircleMinus, color: 'neutral' },
  entityConflict: { icon: Users, color: 'warning' },
  sendingHistory: { icon: Upload, color: 'accent' },
  updating: { icon: RefreshCw, color: 'accent' },
  interrupted: { icon: CirclePause, color: 'warning' },
  incomplete: { icon: CircleAlert, color: 'warning' },
  waiting: { icon: Clock, color: 'neutral' },
  empty: { icon: CircleMinus, color: 'neutral' },
  upToDate: { icon: CircleCheck, color: 'success' },
};

function describeInterruption(code: ImportInterruption, translate: Translate): Message {
  if (isHubErrorCode(code)) return describeHubError(new HubError(code), translate);
  return {
    title: translate(`statistics.interruption.${code}.title`),
    hint: translate(`statistics.interruption.${code}.hint`),
  };
}

function SummaryHint({ code }: { code: keyof typeof statistics.hints }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <AppText variant="bodySmall" color="textSecondary">
      {translate(`statistics.hints.${code}`)}
    </AppText>
  );
}

function HistoryProgress({ completedCount, metricCount }: ImportProgress): ReactElement {
  const { translate } = useLocalizer();
  const { cancelImport } = useStatisticsActions();
  const showErrorOnFailure = useErrorToast();
  const showToast = useShowToast();

  async function cancelHistory(): Promise<void> {
    await cancelImport();
    showToast({ message: translate('statistics.history.cancelled') });
  }

  return (
    <>
      <ProgressBar
        label={translate('statistics.status.sendingHistory')}
        progress={completedCount / Math.max(metricCount, 1)}
      />
      <SummaryHint code="sendingHistory" />
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        onPress={() => showErrorOnFailure(cancelHistory())}
      />
    </>
  );
}

function SummaryDetails({ summary }: { summary: StatisticsSummary }): ReactElement | null {
  const { translate } = useLocalizer();
  const { retryImport } = useStatisticsActions();
  const router = useRouter();
  const retryButton = (
    <Button variant="secondary" label={translate('common.tryAgain')} onPress={retryImport} />
  );
  switch (summary.code) {
    case 'notAdministrator':
      return (
        <>
          <SummaryHint code={summary.code} />
          <Button
            variant="secondary"
            label={translate('statistics.actions.changeToken')}
            onPress={() => router.navigate('/connect?focus=token')}
          />
        </>
      );
    case 'noMetrics':
      return (
        <>
          <SummaryHint code={summary.code} />
          <Button
            variant="secondary"
            label={translate('statistics.actions.chooseMetrics')}
            onPress={() => router.dismissTo('/metrics')}
          />
        </>
      );
    case 'off':
    case 'entityConflict':
      return <SummaryHint code={summary.code} />;
    case 'sendingHistory':
      return <HistoryProgress {...summary.progress} />;
    case 'interrupted':
      return (
        <>
          <InlineMessage
            tone="warning"
            {...describeInterruption(summary.interruption, translate)}
          />
          {retryButton}
        </>
      );
    case 'incomplete':
      return retryButton;
    default:
      return null;
  }
}

interface StatisticsSummaryCardProps {
  summary: StatisticsSummary;
  lastCompletedAt: number | null;
}

export function StatisticsSummaryCard({
  summary,
  lastCompletedAt,
}: StatisticsSummaryCardProps): ReactElement {
  const { translate, formatDayAndTime } = useLocalizer();
  const now = useNow();
  const title =
    summary.code === 'incomplete'
      ? translate('statistics.status.incomplete', { count: summary.failedCount })
      : translate(`statistics.status.${summary.code}`);
  useAnnouncement(title);

  function getSubtitle(): string | null {
    if ('progress' in summary) {
      const { completedCount, metricCount } = summary.progress;
      return translate('statistics.status.progress', { completedCount, count: metricCount });
    }
    if (lastCompletedAt === null) return null;
    return translate('statistics.status.lastUpdate', {
      time: formatDayAndTime(lastCompletedAt, now),
    });
  }

  const subtitle = getSubtitle();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile {...SUMMARY_TILES[summary.code]} size="large" />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle !== null && (
            <AppText variant="bodySmall" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <SummaryDetails summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1, gap: SPACING.micro },
});
