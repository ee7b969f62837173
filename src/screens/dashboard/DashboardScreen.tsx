import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { HubDashboardCard } from '@/screens/hub/HubDashboardCard';

import { CardRow } from './cards/CardRow';
import { DashboardHeader } from './DashboardHeader';
import { EmptyDashboard } from './EmptyDashboard';
import type { GridRow } from './gridRows';
import { GroupHeading } from './GroupHeading';
import { useMetricGrid } from './useMetricGrid';
import { usePullToRefresh } from './usePullToRefresh';

function renderRow({ item: row }: ListRenderItemInfo<GridRow>): ReactElement {
  if (row.type === 'heading') return <GroupHeading titleKey={row.titleKey} isFirst={row.isFirst} />;
  return <CardRow metrics={row.metrics} isWide={row.type === 'wideCard'} />;
}

export function DashboardScreen(): ReactElement {
  const grid = useMetricGrid();
  const contentInsets = useTabContentInsets();
  const refreshProps = usePullToRefresh();

  return (
    <Screen>
      <FlashList
        testID="dashboard-list"
        data={grid.rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={<DashboardHeader grid={grid} />}
        ListEmptyComponent={EmptyDashboard}
        ListFooterComponent={HubDashboardCard}
        refreshControl={<RefreshControl {...refreshProps} />}
        // Taps in a sheet that the list renders pass through the list's responder.
        keyboardShouldPersistTaps="handled"
        // Anchoring to the first card would scroll a new banner out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentInsets}
      />
    </Screen>
  );
}
