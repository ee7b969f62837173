import { parse } from 'yaml';

import { createDashboardYaml } from '@/hub/createDashboardYaml';
import { createTranslate } from '@/i18n/translation';
import { getMetric, METRIC_KEYS, type MetricKey } from '@/metrics/catalog';

function createYaml(metricKeys: MetricKey[], personName: string | null = null) {
  const entities = metricKeys.map((key) => ({
    metric: getMetric(key),
    entityId: `sensor.my_${key}`,
  }));
  return createDashboardYaml(entities, personName, createTranslate('en', String));
}

function createView(metricKeys: MetricKey[], personName?: string) {
  return parse(createYaml(metricKeys, personName)).views[0];
}

it('gives a category a heading, a tile per metric and a graph of its first metric', () => {
  expect(createView(['steps', 'active_energy'])).toEqual({
    title: 'Health',
    path: 'health',
    type: 'sections',
    max_columns: 3,
    sections: [
      {
        type: 'grid',
        cards: [
          { type: 'heading', heading: 'Activity', icon: 'mdi:run' },
          { type: 'tile', entity: 'sensor.my_steps', name: 'Steps', color: 'green' },
          {
            type: 'tile',
            entity: 'sensor.my_active_energy',
            name: 'Active energy',
            color: 'green',
          },
          {
            type: 'statistics-graph',
            title: 'Steps',
            entities: ['sensor.my_steps'],
            days_to_show: 14,
            hide_legend: true,
            chart_type: 'bar',
            period: 'day',
            stat_types: ['change'],
          },
        ],
      },
    ],
  });
});

it.each([
  ['heart_rate', { chart_type: 'line', period: 'day', stat_types: ['min', 'mean', 'max'] }],
  ['sleep_duration', { chart_type: 'line', period: 'hour', stat_types: ['mean'] }],
] as const)('graphs %s with %j', (metricKey, expected) => {
  expect(createView([metricKey]).sections[0].cards.at(-1)).toMatchObject(expected);
});

it('has a tile for each of the 38 metrics', () => {
  expect(createYaml(METRIC_KEYS).match(/type: tile/g)).toHaveLength(38);
});

it('writes no anchors when graphs share their options', () => {
  expect(createYaml(['heart_rate', 'weight'])).not.toContain('&');
});

it('keeps YAML syntax in a name as text', () => {
  expect(createView(['steps'], 'Zoë: #1 "A"').title).toBe('Health (Zoë: #1 "A")');
});
