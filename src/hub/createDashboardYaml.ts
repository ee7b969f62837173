import { stringify } from 'yaml';

import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';
import {
  type Aggregation,
  METRIC_CATEGORIES,
  type MetricCategory,
} from '@/metrics/MetricProperties';

interface DashboardEntity {
  metric: MetricDef;
  entityId: string;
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

const GRAPH_OPTIONS: Record<Aggregation, object> = {
  daily_sum: { chart_type: 'bar', period: 'day', stat_types: ['change'] },
  latest: { chart_type: 'line', period: 'day', stat_types: ['min', 'mean', 'max'] },
  // The state changes in the morning, so every daily statistic would mix two nights.
  sleep_session: { chart_type: 'line', period: 'hour', stat_types: ['mean'] },
};

/** Returns a heading, a tile per entity and a graph of the first; `entities` share one category. */
function createCategoryCards(entities: DashboardEntity[], translate: Translate): object[] {
  const [firstEntity] = entities;
  if (!firstEntity) return [];
  const { category, aggregation, labelKey } = firstEntity.metric;
  const { icon, color } = CATEGORY_STYLES[category];
  return [
    { type: 'heading', heading: translate(`metric.categories.${category}`), icon },
    ...entities.map(({ metric, entityId }) => ({
      type: 'tile',
      entity: entityId,
      name: translate(metric.labelKey),
      color,
    })),
    {
      type: 'statistics-graph',
      title: translate(labelKey),
      entities: [firstEntity.entityId],
      days_to_show: GRAPH_DAY_COUNT,
      hide_legend: true,
      ...GRAPH_OPTIONS[aggregation],
    },
  ];
}

/** Returns a dashboard of stock cards, for Home Assistant's raw configuration editor. */
export function createDashboardYaml(
  entities: DashboardEntity[],
  personName: string | null,
  translate: Translate,
): string {
  const sections = METRIC_CATEGORIES.map((category) => ({
    type: 'grid',
    cards: createCategoryCards(
      entities.filter(({ metric }) => metric.category === category),
      translate,
    ),
  }));
  const view = {
    title:
      personName === null
        ? translate('hubSettings.dashboard.viewTitle')
        : translate('hubSettings.dashboard.personalViewTitle', { personName }),
    path: 'health',
    type: 'sections',
    max_columns: 3,
    sections: sections.filter(({ cards }) => cards.length > 0),
  };
  // With anchors, deleting one card in the editor would break the cards that refer to it.
  return stringify({ views: [view] }, { aliasDuplicateObjects: false });
}
