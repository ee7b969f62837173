import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/core/Chip';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

import type { MetricGrid } from './useMetricGrid';

export function CategoryChips({ grid }: { grid: MetricGrid }): ReactElement {
  const { translate } = useLocalizer();
  const allLabel = translate('dashboard.filter.all', { count: grid.metricCount });
  const categoryOptions = grid.categories.map((category) => ({
    value: category,
    label: translate(`metric.categories.${category}`),
  }));

  return (
    <View style={styles.chips}>
      <ChipRow
        label={translate('dashboard.filter.label')}
        options={[{ value: 'all', label: allLabel }, ...categoryOptions]}
        value={grid.filter}
        onChange={grid.setFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its visible shape.
  chips: { marginTop: -SPACING.tiny },
});
