import { union } from 'd3-array';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/layout/Section';
import { useSupportedMetrics } from '@/data/metrics';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { FREE_METRICS, getMetric } from '@/metrics/catalog';
import { MAX_WATCH_METRIC_COUNT } from '@/stores/preferenceStore';

import { useToggleWatchMetric } from './useToggleWatchMetric';
import { WatchMetricRow } from './WatchMetricRow';

export function WatchMetricList(): ReactElement {
  const { translate } = useLocalizer();
  const selectedKeys = usePreference('watchMetrics');
  const supportedMetrics = useSupportedMetrics();
  const toggleMetric = useToggleWatchMetric();
  // The order is fixed when the screen opens, so that a pressed row does not move.
  const [metrics] = useState(() => [
    ...union(selectedKeys.map(getMetric), FREE_METRICS, supportedMetrics),
  ]);
  const title = translate('watch.selection', {
    selectedCount: selectedKeys.length,
    maxCount: MAX_WATCH_METRIC_COUNT,
  });

  return (
    <Section title={title}>
      <ListGroup>
        {metrics.map((metric) => (
          <WatchMetricRow
            key={metric.key}
            metric={metric}
            position={selectedKeys.indexOf(metric.key) + 1}
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
