import { difference, intersection, range } from 'd3-array';

import type { PlainTranslationKey } from '@/i18n/translation';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import { METRIC_CATEGORIES, type MetricCategory } from '@/metrics/MetricProperties';

const MAX_UNGROUPED_CARD_COUNT = 8;

/** The free metrics, in the order of their cards. */
const LEADING_METRICS = (
  ['steps', 'heart_rate', 'sleep_duration', 'weight', 'active_energy'] as const
).map(getMetric);

export type CategoryFilter = MetricCategory | 'all';

export type GridRow = { key: string } & (
  | { type: 'heading'; titleKey: PlainTranslationKey; isFirst: boolean }
  | { type: 'cards' | 'wideCard'; metrics: MetricDef[] }
);

interface GridOptions {
  filter: CategoryFilter;
  columnCount: 1 | 2;
  isPro: boolean;
}

interface MetricGroup {
  titleKey: PlainTranslationKey;
  metrics: MetricDef[];
}

/** Returns the categories to offer as filters; none for a grid that is too short to be grouped. */
export function getFilterCategories(metrics: MetricDef[]): MetricCategory[] {
  if (metrics.length <= MAX_UNGROUPED_CARD_COUNT) return [];
  return METRIC_CATEGORIES.filter((category) =>
    metrics.some((metric) => metric.category === category),
  );
}

function createCategoryGroup(metrics: MetricDef[], category: MetricCategory): MetricGroup {
  return {
    titleKey: `metric.categories.${category}`,
    metrics: metrics.filter((metric) => metric.category === category),
  };
}

function createGroups(metrics: MetricDef[], { filter, isPro }: GridOptions): MetricGroup[] {
  if (filter !== 'all') return [createCategoryGroup(metrics, filter)];

  const leadingMetrics = [...intersection(LEADING_METRICS, metrics)];
  const otherMetrics = [...difference(metrics, LEADING_METRICS)];
  if (metrics.length <= MAX_UNGROUPED_CARD_COUNT) {
    return [{ titleKey: 'dashboard.groups.all', metrics: [...leadingMetrics, ...otherMetrics] }];
  }
  return [
    { titleKey: `dashboard.groups.${isPro ? 'essentials' : 'free'}`, metrics: leadingMetrics },
    ...METRIC_CATEGORIES.map((category) => createCategoryGroup(otherMetrics, category)),
  ];
}

function createCardRow(type: 'cards' | 'wideCard', metrics: MetricDef[]): GridRow {
  return { type, key: metrics.map((metric) => metric.key).join(), metrics };
}

function createCardRows(metrics: MetricDef[], columnCount: number): GridRow[] {
  const wideCardCount = metrics.length % columnCount;
  const rows = range(wideCardCount, metrics.length, columnCount).map((startIndex) =>
    createCardRow('cards', metrics.slice(startIndex, startIndex + columnCount)),
  );
  return wideCardCount > 0 ? [createCardRow('wideCard', metrics.slice(0, 1)), ...rows] : rows;
}

/** Returns the headings and card rows. In two columns, an odd group starts with a wide card. */
export function createGridRows(metrics: MetricDef[], options: GridOptions): GridRow[] {
  return createGroups(metrics, options)
    .filter((group) => group.metrics.length > 0)
    .flatMap((group, index): GridRow[] => [
      { type: 'heading', key: group.titleKey, titleKey: group.titleKey, isFirst: index === 0 },
      ...createCardRows(group.metrics, options.columnCount),
    ]);
}
