import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/core/Entrance';
import { useLocalizer, useNow } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';
import { SPACING } from '@/theme/tokens';

import { BlockerBanner } from './banners/BlockerBanner';
import { DemoBanner } from './banners/DemoBanner';
import { OverwriteBanner } from './banners/OverwriteBanner';
import { CategoryChips } from './CategoryChips';
import { StatusCard } from './status/StatusCard';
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
        <DemoBanner />
        <BlockerBanner />
        <OverwriteBanner />
        {grid.metricCount > 0 && <StatusCard metricCount={grid.metricCount} />}
        {grid.categories.length > 0 && <CategoryChips grid={grid} />}
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.medium },
});
