import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/core/Chip';
import { Entrance } from '@/components/core/Entrance';
import { useDayStart } from '@/data/app';
import { useLocalizer } from '@/data/runtime';
import type { MetricCategory } from '@/metrics/MetricProperties';
import { NotificationOffer } from '@/screens/background/NotificationOffer';
import { TabHeader } from '@/screens/shared/headers';
import { StatusCard } from '@/screens/sync-status/StatusCard';
import { SPACING } from '@/theme/tokens';

import type { CategoryFilter } from './gridRows';

interface DashboardHeaderProps {
  /** The categories to offer as filters, if any. */
  categories: MetricCategory[];
  metricCount: number;
  filter: CategoryFilter;
  onChangeFilter: (filter: CategoryFilter) => void;
}

function CategoryChips({
  categories,
  metricCount,
  filter,
  onChangeFilter,
}: DashboardHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const allLabel = translate('dashboard.filter.all', { count: metricCount });
  const categoryOptions = categories.map((category) => ({
    value: category,
    label: translate(`metric.categories.${category}`),
  }));

  return (
    <View style={styles.chips}>
      <ChipRow
        label={translate('dashboard.filter.label')}
        options={[{ value: 'all', label: allLabel }, ...categoryOptions]}
        value={filter}
        onChange={onChangeFilter}
      />
    </View>
  );
}

/** Everything above the metric cards. */
export function DashboardHeader(props: DashboardHeaderProps): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const dayStart = useDayStart();

  return (
    <>
      <TabHeader
        eyebrow={formatTime(dayStart, 'longDate')}
        title={translate('navigation.tabs.dashboard')}
      />
      <Entrance style={styles.sections}>
        <StatusCard />
        <NotificationOffer />
        {props.categories.length > 0 && <CategoryChips {...props} />}
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.medium },
  // A chip's touch target is taller than its visible shape.
  chips: { marginTop: -SPACING.tiny },
});
