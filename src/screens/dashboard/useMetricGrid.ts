import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useMetricSelection } from '@/data/metrics';
import { useRuntime } from '@/data/runtime';
import type { MetricCategory } from '@/metrics/MetricProperties';
import { useIsLargeText } from '@/theme/textScale';

import { type CategoryFilter, createGridRows, getFilterCategories, type GridRow } from './gridRows';

export interface MetricGrid {
  rows: GridRow[];
  /** Counts every pushed or bound metric, whatever `filter` is. */
  metricCount: number;
  categories: MetricCategory[];
  filter: CategoryFilter;
  setFilter: (filter: CategoryFilter) => void;
}

export function useMetricGrid(): MetricGrid {
  const metrics = useMetricSelection().syncedMetrics;
  const isPro = useStore(useRuntime().entitlementStore, ({ pro }) => pro);
  const columnCount = useIsLargeText() ? 1 : 2;
  const [selectedFilter, setFilter] = useState<CategoryFilter>('all');

  const categories = getFilterCategories(metrics);
  // The selected category can lose its chip when metrics are disabled.
  const filter = categories.find((category) => category === selectedFilter) ?? 'all';
  const rows = useMemo(
    () => createGridRows(metrics, { filter, columnCount, isPro }),
    [metrics, filter, columnCount, isPro],
  );

  return { rows, metricCount: metrics.length, categories, filter, setFilter };
}
