import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';
import { METRIC_CATEGORIES, type MetricCategory } from '@/metrics/MetricProperties';

interface Tile {
  entityId: string;
  name: string;
}

/** What the dashboard can show of one metric, if the hub has it. */
export interface DashboardMetric {
  metric: MetricDef;
  pushedTiles: Tile[];
  boundTiles: Tile[];
  /** The app's hourly statistic. Null when the app keeps none. */
  statisticId: string | null;
}

export interface DashboardConfig {
  title: string;
  views: object[];
}

const GRAPH_DAY_COUNT = 14;

/** Each color is one of Home Assistant's color tokens, so it follows the hub's theme. */
const CATEGORY_STYLES: Record<MetricCategory, { icon: string; color: string }> = {
  activity: { icon: 'mdi:run', color: 'green' },
  heart: { icon: 'mdi:heart', color: 'red' },
  vitals: { icon: 'mdi:pulse', color: 'cyan' },
  body: { icon: 'mdi:human', color: 'purple' },
  sleep: { icon: 'mdi:weather-night', color: 'indigo' },
  nutrition: { icon: 'mdi:food-apple', color: 'amber' },
  wellbeing: { icon: 'mdi:leaf', color: 'pink' },
};

const MEASUREMENT_GRAPH = { chart_type: 'line', stat_types: ['min', 'mean', 'max'] };
const TOTAL_GRAPH = { chart_type: 'bar', stat_types: ['change'] };

function createMetricCards(
  { metric, pushedTiles, boundTiles, statisticId }: DashboardMetric,
  isOnHub: (id: string) => boolean,
  translate: Translate,
): { tiles: object[]; graphs: object[] } {
  const { color } = CATEGORY_STYLES[metric.category];
  const createTileCards = (tiles: Tile[]): object[] =>
    tiles
      .filter(({ entityId }) => isOnHub(entityId))
      .map(({ entityId, name }) => ({ type: 'tile', entity: entityId, name, color }));

  // The app's sensor and statistic exclude pulled samples. Beside a bound sensor they would be
  // stale, except for a total, where they count the rest of the day.
  const boundCards = createTileCards(boundTiles);
  if (boundCards.length > 0 && metric.aggregation !== 'daily_sum') {
    return { tiles: boundCards, graphs: [] };
  }

  const tiles = [...createTileCards(pushedTiles), ...boundCards];
  if (statisticId === null || !isOnHub(statisticId)) return { tiles, graphs: [] };
  const graph = {
    type: 'statistics-graph',
    title: translate(metric.labelKey),
    entities: [statisticId],
    period: 'day',
    days_to_show: GRAPH_DAY_COUNT,
    hide_legend: true,
    ...(metric.aggregation === 'latest' ? MEASUREMENT_GRAPH : TOTAL_GRAPH),
  };
  return { tiles, graphs: [graph] };
}

/**
 * Returns a dashboard of stock cards with a section for each category, or null if it has no card.
 * `isOnHub` returns whether an entity ID or a statistic ID exists.
 */
export function createDashboardConfig(
  title: string,
  metrics: readonly DashboardMetric[],
  isOnHub: (id: string) => boolean,
  translate: Translate,
): DashboardConfig | null {
  const sections = METRIC_CATEGORIES.flatMap((category) => {
    const metricCards = metrics
      .filter(({ metric }) => metric.category === category)
      .map((metric) => createMetricCards(metric, isOnHub, translate));
    const cards = [
      ...metricCards.flatMap(({ tiles }) => tiles),
      ...metricCards.flatMap(({ graphs }) => graphs),
    ];
    if (cards.length === 0) return [];
    const heading = {
      type: 'heading',
      heading: translate(`metric.categories.${category}`),
      icon: CATEGORY_STYLES[category].icon,
    };
    return [{ type: 'grid', cards: [heading, ...cards] }];
  });
  if (sections.length === 0) return null;
  return { title, views: [{ title, path: 'health', type: 'sections', max_columns: 3, sections }] };
}
