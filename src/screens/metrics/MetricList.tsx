import { group } from 'd3-array';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { EmptyState } from '@/components/core/EmptyState';
import { SearchField } from '@/components/core/SearchField';
import type { SectionAction } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import type { MetricCategory } from '@/metrics/MetricProperties';
import { GroupedList } from '@/screens/shared/GroupedList';

import { searchMetrics } from './metricSearch';

interface MetricSearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function MetricSearchField(props: MetricSearchFieldProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <SearchField
      label={translate('metrics.search')}
      clearLabel={translate('common.clearSearch')}
      {...props}
    />
  );
}

interface MetricListProps {
  metrics: readonly MetricDef[];
  searchText: string;
  renderRow: (metric: MetricDef) => ReactElement;
  getHeadingAction?: (
    category: MetricCategory,
    metrics: readonly MetricDef[],
  ) => SectionAction | undefined;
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
