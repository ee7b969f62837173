import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMetricSelection } from '@/data/metrics';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { METRIC_KEYS } from '@/metrics/catalog';
import { TabHeader } from '@/screens/shared/headers';
import { SPACING } from '@/theme/tokens';

import { MetricSearchField } from './MetricSearchField';
import { ProBanner } from './ProBanner';

interface MetricsHeaderProps {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

export function MetricsHeader({
  searchText,
  onChangeSearchText,
}: MetricsHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const isPro = useStore(useRuntime().entitlementStore, ({ pro }) => pro);
  const pushedCount = useMetricSelection().pushedMetrics.length;
  return (
    <>
      <TabHeader
        eyebrow={translate('metrics.pushedCount', { pushedCount, totalCount: METRIC_KEYS.length })}
        title={translate('navigation.tabs.metrics')}
      />
      <View style={styles.controls}>
        <MetricSearchField value={searchText} onChangeText={onChangeSearchText} />
        {!isPro && searchText === '' && <ProBanner />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.medium },
});
