import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/core/Entrance';
import { useLocalizer, useNow } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';
import { StatusCard } from '@/screens/sync-status/StatusCard';
import { SPACING } from '@/theme/tokens';

import { CategoryChips } from './CategoryChips';
import type { MetricGrid } from './useMetricGrid';

/** Everything above the metric cards. */
export function DashboardHeader({ grid }: { grid: MetricGrid }): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const now = useNow();

  return (
    <>
      <TabHeader
        eyebrow={formatTime(now, 'longDate')}
        title={translate('navigation.tabs.dashboard')}
      />
      <Entrance style={styles.sections}>
        <StatusCard />
        {grid.categories.length > 0 && <CategoryChips grid={grid} />}
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.medium },
});
