import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/core/Banner';
import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import type { SectionAction } from '@/components/layout/Section';
import { useEntitlement } from '@/data/entitlement';
import { useMetricSupport } from '@/data/metricAccess';
import { useMetricSelection, useSupportedMetrics } from '@/data/metrics';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { type MetricDef, METRICS } from '@/metrics/catalog';
import type { MetricCategory } from '@/metrics/MetricProperties';
import { TabHeader } from '@/screens/shared/headers';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useSetPushesEnabled } from '@/screens/shared/PushToggle';
import { SPACING } from '@/theme/tokens';

import { MetricList, MetricSearchField } from './MetricList';
import { MetricRow } from './MetricRow';

function ProBanner(): ReactElement {
  const { translate } = useLocalizer();
  const openPaywall = useOpenPaywall();
  const isDemo = useAppMode() === 'demo';
  const proMetrics = useSupportedMetrics().filter((metric) => metric.proOnly);
  return (
    <Banner
      tone="accent"
      icon={Sparkles}
      title={translate(`metrics.proBanner.${isDemo ? 'demoTitle' : 'title'}`, {
        count: proMetrics.length,
      })}
      description={translate('metrics.proBanner.description')}
      action={{ label: translate('metrics.proBanner.action'), onPress: () => openPaywall() }}
    />
  );
}

export function MetricsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { pro } = useEntitlement();
  const { pushedMetrics } = useMetricSelection();
  const isDemo = useAppMode() === 'demo';
  const isSupported = useMetricSupport();
  const setPushesEnabled = useSetPushesEnabled();
  const contentInsets = useTabContentInsets();
  const [searchText, setSearchText] = useState('');

  function getCategoryAction(
    category: MetricCategory,
    listedMetrics: readonly MetricDef[],
  ): SectionAction | undefined {
    const metrics = listedMetrics.filter(isSupported);
    if (metrics.length < 2 || (isDemo && !pro)) return undefined;

    const areAllPushed = metrics.every((metric) => pushedMetrics.includes(metric));
    const label = translate(`metrics.category.${areAllPushed ? 'disable' : 'enable'}`);
    return {
      label,
      'aria-label': translate('metrics.category.actionLabel', {
        action: label,
        category: translate(`metric.categories.${category}`),
      }),
      onPress: () =>
        setPushesEnabled(
          metrics.map(({ key }) => key),
          !areAllPushed,
        ),
    };
  }

  const header = (
    <>
      <TabHeader
        eyebrow={translate('metrics.pushedCount', {
          pushedCount: pushedMetrics.length,
          totalCount: METRICS.length,
        })}
        title={translate('navigation.tabs.metrics')}
      />
      <View style={styles.controls}>
        <MetricSearchField value={searchText} onChangeText={setSearchText} />
        {!pro && searchText === '' && <ProBanner />}
      </View>
    </>
  );

  return (
    <Screen>
      <MetricList
        metrics={METRICS}
        searchText={searchText}
        header={header}
        getHeadingAction={getCategoryAction}
        renderRow={(metric) => <MetricRow metric={metric} />}
        contentContainerStyle={contentInsets}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.medium },
});
