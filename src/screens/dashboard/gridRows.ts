import { difference, intersection, sort } from 'd3-array';

import type { PlainTranslationKey } from '@/i18n/translation';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import { METRIC_CATEGORIES, type MetricCategory } from '@/metrics/MetricProperties';
import { BLOOD_PRESSURE_METRICS } from '@/screens/shared/readings';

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

/** The halves of a blood pressure share a row. An odd number of other cards starts with a wide one. */
function createTwoColumnRows(metrics: MetricDef[]): MetricDef[][] {
  const hasBloodPressure = BLOOD_PRESSURE_METRICS.every((metric) => metrics.includes(metric));
  const rows = hasBloodPressure ? [BLOOD_PRESSURE_METRICS] : [];
  const otherMetrics = [...difference(metrics, rows.flat())];
  if (otherMetrics.length % 2 === 1) rows.push(otherMetrics.splice(0, 1));
  while (otherMetrics.length > 0) rows.push(otherMetrics.splice(0, 2));
  return sort(rows, (row) => metrics.findIndex((metric) => row.includes(metric)));
}

function createCardRows(metrics: MetricDef[], columnCount: 1 | 2): GridRow[] {
  const rows = columnCount === 1 ? metrics.map((metric) => [metric]) : createTwoColumnRows(metrics);
  return rows.map((row) => ({
    type: row.length < columnCount ? 'wideCard' : 'cards',
    key: row.map((metric) => metric.key).join(),
    metrics: row,
  }));
}

/** Returns the headings and card rows. */
export function createGridRows(metrics: MetricDef[], options: GridOptions): GridRow[] {
  return createGroups(metrics, options)
    .filter((group) => group.metrics.length > 0)
    .flatMap((group, index): GridRow[] => [
      { type: 'heading', key: group.titleKey, titleKey: group.titleKey, isFirst: index === 0 },
      ...createCardRows(group.metrics, options.columnCount),
    ]);
}
