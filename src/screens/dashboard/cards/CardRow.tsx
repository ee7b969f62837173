import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/core/Skeleton';
import { useMetricSelection } from '@/data/metrics';
import { useReading } from '@/data/readings';
import { useLocalizer } from '@/data/runtime';
import {
  classifyReadError,
  getHealthStoreErrorCode,
  isDeferralCode,
} from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { getNoDataCause } from '@/screens/shared/readings';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { CardLayout, getChartHeight, type MetricCardProps, MetricLink } from './CardLayout';
import { NoticeCard, type NoticeName } from './NoticeCard';
import { ReadingCard } from './ReadingCard';

/** The natural line height of `cardValue` text, so that the card keeps its size when it loads. */
const VALUE_HEIGHT = 34;

function LoadingCard({ metric, isWide }: MetricCardProps): ReactElement {
  const { translate } = useLocalizer();
  const summary = translate('dashboard.card.loading', { metric: translate(metric.labelKey) });
  return (
    <MetricLink metric={metric} summary={summary}>
      <CardLayout
        metric={metric}
        isWide={isWide}
        value={<Skeleton height={VALUE_HEIGHT} width="60%" />}
        chart={<Skeleton height={getChartHeight(isWide)} />}
        footer={<Skeleton height={TYPOGRAPHY.footnote.lineHeight} width="45%" />}
      />
    </MetricLink>
  );
}

function getErrorNotice(error: Error): NoticeName {
  if (getHealthStoreErrorCode(error) === 'noDataSource') return 'noDataSource';
  const failure = classifyReadError(error);
  return isDeferralCode(failure) ? 'deferred' : failure;
}

/** Subscribes only to its own metric. A deferred read, as on a locked phone, keeps the last value. */
function MetricCard({ metric, isWide }: MetricCardProps): ReactElement {
  const { data: reading, error, isPending } = useReading(metric);
  const errorNotice = error && getErrorNotice(error);

  if (isPending) return <LoadingCard metric={metric} isWide={isWide} />;
  if (reading && (!errorNotice || errorNotice === 'deferred')) {
    return <ReadingCard metric={metric} isWide={isWide} reading={reading} />;
  }
  return (
    <NoticeCard metric={metric} noticeName={errorNotice ?? getNoDataCause(metric, PLATFORM_NAME)} />
  );
}

interface CardRowProps {
  metrics: MetricDef[];
  isWide: boolean;
}

export function CardRow({ metrics, isWide }: CardRowProps): ReactElement {
  const { syncedMetrics } = useMetricSelection();

  return (
    <View style={styles.row}>
      {metrics.map((metric, columnIndex) => (
        // An index key lets FlashList recycle the cards with their row.
        <View key={columnIndex} testID={`metric-card-${metric.key}`} style={styles.column}>
          {syncedMetrics.includes(metric) ? (
            <MetricCard metric={metric} isWide={isWide} />
          ) : (
            <NoticeCard metric={metric} noticeName="paused" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium, paddingBottom: SPACING.medium },
  column: { flex: 1 },
});
