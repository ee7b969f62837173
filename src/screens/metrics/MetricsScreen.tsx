import { type ReactElement, useState } from 'react';

import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { METRICS } from '@/metrics/catalog';

import { MetricList } from './MetricList';
import { MetricRow } from './MetricRow';
import { MetricsHeader } from './MetricsHeader';

export function MetricsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const contentInsets = useTabContentInsets();
  return (
    <Screen>
      <MetricList
        metrics={METRICS}
        searchText={searchText}
        header={<MetricsHeader searchText={searchText} onChangeSearchText={setSearchText} />}
        renderRow={(metric) => <MetricRow metric={metric} />}
        contentContainerStyle={contentInsets}
      />
    </Screen>
  );
}
