import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';
import { ValueText } from '@/components/core/ValueText';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer, useNow } from '@/data/runtime';
import type { Reading } from '@/metrics/Reading';
import { formatReadingTime } from '@/screens/shared/readings';
import { SyncStatusBadge } from '@/screens/shared/SyncStatusBadge';
import { useMetricSyncStatus } from '@/screens/shared/useMetricSyncStatus';

import { CardLayout, type MetricCardProps } from './CardLayout';
import { MetricLink } from './MetricLink';
import { ProMark } from './ProMark';
import { WeekChart } from './WeekChart';

interface ReadingCardProps extends MetricCardProps {
  reading: Reading;
}

export function ReadingCard({ metric, isWide, reading }: ReadingCardProps): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatValue, formatValueParts } = localizer;
  const status = useMetricSyncStatus(metric.key);
  const needsPro = !useIsEntitled(metric.key);
  const time = formatReadingTime(metric, reading, useNow(), localizer);
  const summary = translate(needsPro ? 'dashboard.card.proSummary' : 'dashboard.card.summary', {
    metric: translate(metric.labelKey),
    value: formatValue(metric, reading.value),
    time,
    status: translate(`syncStatus.${status?.name ?? 'notSynced'}`),
  });

  return (
    <MetricLink metric={metric} summary={summary}>
      <CardLayout
        metric={metric}
        isWide={isWide}
        value={<ValueText parts={formatValueParts(metric, reading.value)} />}
        chart={<WeekChart metric={metric} isWide={isWide} />}
        footer={
          <>
            <AppText variant="footnote" color="textTertiary">
              {time}
            </AppText>
            {status && <SyncStatusBadge status={status} variant="plain" />}
          </>
        }
      />
      {needsPro && <ProMark />}
    </MetricLink>
  );
}
