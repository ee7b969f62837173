import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet, View } from 'react-native';

import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { SectionLabel } from '@/components/layout/Section';
import { useEntitlement } from '@/data/entitlement';
import { useMetricSelection } from '@/data/metrics';
import { useAppMode, useLocalizer } from '@/data/runtime';
import type { PlainTranslationKey } from '@/i18n/translation';
import { METRICS } from '@/metrics/catalog';
import { HubDashboardCard } from '@/screens/hub/HubDashboardCard';
import { useManualSync } from '@/screens/shared/syncActions';
import { useIsLargeText } from '@/theme/textScale';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { CardRow } from './cards/CardRow';
import { DashboardHeader } from './DashboardHeader';
import { EmptyDashboard } from './EmptyDashboard';
import { type CategoryFilter, createGridRows, getFilterCategories, type GridRow } from './gridRows';

/** Returns the props of a `RefreshControl` that spins only for the sync run that it started. */
function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const runManualSync = useManualSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void runManualSync().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surfaceRaised,
  };
}

interface GroupHeadingProps {
  titleKey: PlainTranslationKey;
  isFirst: boolean;
}

function GroupHeading({ titleKey, isFirst }: GroupHeadingProps): ReactElement {
  const { translate } = useLocalizer();
  const mode = useAppMode();
  const router = useRouter();
  const editAction = {
    label: translate('common.edit'),
    onPress: () => router.navigate('/metrics'),
  };

  return (
    <View style={!isFirst && styles.afterCards}>
      <SectionLabel
        title={translate(titleKey)}
        action={isFirst && mode === 'connected' ? editAction : undefined}
      />
    </View>
  );
}

function renderRow({ item: row }: ListRenderItemInfo<GridRow>): ReactElement {
  if (row.type === 'heading') return <GroupHeading titleKey={row.titleKey} isFirst={row.isFirst} />;
  return <CardRow metrics={row.metrics} isWide={row.type === 'wideCard'} />;
}

export function DashboardScreen(): ReactElement {
  const { syncedMetrics, pausedMetrics } = useMetricSelection();
  const { pro: isPro } = useEntitlement();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [selectedFilter, setSelectedFilter] = useState<CategoryFilter>('all');
  const contentInsets = useTabContentInsets();
  const refreshProps = usePullToRefresh();

  const metrics = METRICS.filter(
    (metric) => syncedMetrics.includes(metric) || pausedMetrics.includes(metric),
  );
  const categories = getFilterCategories(metrics);
  // The selected category can lose its chip when metrics are disabled.
  const filter = categories.find((category) => category === selectedFilter) ?? 'all';

  return (
    <Screen>
      <FlashList
        testID="dashboard-list"
        data={createGridRows(metrics, { filter, columnCount, isPro })}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <DashboardHeader
            categories={categories}
            metricCount={metrics.length}
            filter={filter}
            onChangeFilter={setSelectedFilter}
          />
        }
        ListEmptyComponent={EmptyDashboard}
        ListFooterComponent={HubDashboardCard}
        refreshControl={<RefreshControl {...refreshProps} />}
        // Taps in a sheet that the list renders pass through the list's responder.
        keyboardShouldPersistTaps="handled"
        // Anchoring to the first card would scroll a growing status card out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentInsets}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The label has its own space above it, which replaces most of the gap below a card row.
  afterCards: { marginTop: -SPACING.small },
});
