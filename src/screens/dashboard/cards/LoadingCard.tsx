import type { ReactElement } from 'react';

import { Skeleton } from '@/components/core/Skeleton';
import { useLocalizer } from '@/data/runtime';
import { TYPOGRAPHY } from '@/theme/tokens';

import { CardLayout, getChartHeight, type MetricCardProps } from './CardLayout';
import { MetricLink } from './MetricLink';

/** The natural line height of `cardValue` text, so that the card keeps its size when it loads. */
const VALUE_HEIGHT = 34;

export function LoadingCard({ metric, isWide }: MetricCardProps): ReactElement {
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
