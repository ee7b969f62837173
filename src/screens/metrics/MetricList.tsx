import { group } from 'd3-array';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { EmptyState } from '@/components/core/EmptyState';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { GroupedList } from '@/screens/shared/GroupedList';

import { searchMetrics } from './metricSearch';

interface MetricListProps {
  metrics: readonly MetricDef[];
  searchText: string;
  renderRow: (metric: MetricDef) => ReactElement;
  header?: ReactElement;
  contentContainerStyle?: ViewStyle;
}

/** The `metrics` that match `searchText`, grouped by category. */
export function MetricList({
  metrics,
  searchText,
  header,
  ...listProps
}: MetricListProps): ReactElement {
  const { translate } = useLocalizer();
  const matchingMetrics = searchMetrics(metrics, searchText, translate);
  return (
    <GroupedList
      groups={group(matchingMetrics, (metric) => metric.category)}
      formatHeading={(category) => translate(`metric.categories.${category}`)}
      getRowKey={(metric) => metric.key}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={translate('metrics.noMatch.title', { searchText: searchText.trim() })}
          description={translate('metrics.noMatch.description')}
        />
      }
      {...listProps}
    />
  );
}
