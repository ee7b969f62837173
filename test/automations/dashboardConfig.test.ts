import { createDashboardConfig, type DashboardMetric } from '@/automations/dashboardConfig';
import { createTranslate } from '@/i18n/translation';
import { getMetric, type MetricKey } from '@/metrics/catalog';

const translate = createTranslate('en', String);

function createMetric(key: MetricKey, boundEntityIds: string[] = []): DashboardMetric {
  return {
    metric: getMetric(key),
    pushedTiles: [{ entityId: `sensor.${key}`, name: key }],
    boundTiles: boundEntityIds.map((entityId) => ({ entityId, name: key })),
    statisticId: `vitalume:${key}`,
  };
}

function createConfig(metrics: DashboardMetric[], missingIds: string[] = []) {
  return createDashboardConfig('Health', metrics, (id) => !missingIds.includes(id), translate);
}

function listIds(metrics: DashboardMetric[], missingIds: string[] = []) {
  return JSON.stringify(createConfig(metrics, missingIds)).match(/(sensor\.|vitalume:)\w+/g);
}

it('gives a category a heading, a tile and a graph of the statistic', () => {
  expect(createConfig([createMetric('steps')])?.views).toEqual([
    {
      title: 'Health',
      path: 'health',
      type: 'sections',
      max_columns: 3,
      sections: [
        {
          type: 'grid',
          cards: [
            { type: 'heading', heading: 'Activity', icon: 'mdi:run' },
            { type: 'tile', entity: 'sensor.steps', name: 'steps', color: 'green' },
            {
              type: 'statistics-graph',
              title: 'Steps',
              entities: ['vitalume:steps'],
              period: 'day',
              days_to_show: 14,
              hide_legend: true,
              chart_type: 'bar',
              stat_types: ['change'],
            },
          ],
        },
      ],
    },
  ]);
});

it.each([
  ['heart_rate', { chart_type: 'line', stat_types: ['min', 'mean', 'max'] }],
  ['sleep_duration', { chart_type: 'bar', stat_types: ['change'] }],
] as const)('graphs %s with %j', (key, graph) => {
  expect(createConfig([createMetric(key)])?.views).toMatchObject([
    { sections: [{ cards: [{}, {}, graph] }] },
  ]);
});

it("puts a category's tiles before its graphs", () => {
  expect(listIds([createMetric('steps'), createMetric('distance')])).toEqual([
    'sensor.steps',
    'sensor.distance',
    'vitalume:steps',
    'vitalume:distance',
  ]);
});

it.each([
  ['sensor.steps', 'vitalume:steps'],
  ['vitalume:steps', 'sensor.steps'],
])('omits %s when the hub lacks it', (missingId, expectedId) => {
  expect(listIds([createMetric('steps')], [missingId])).toEqual([expectedId]);
});

it('returns null when the hub has none of the IDs', () => {
  expect(createConfig([createMetric('steps')], ['sensor.steps', 'vitalume:steps'])).toBeNull();
});

it("shows only the binding's sensor for a bound measurement", () => {
  expect(listIds([createMetric('weight', ['sensor.scale'])])).toEqual(['sensor.scale']);
});

it("shows the app's sensor when the bound sensor is missing", () => {
  expect(listIds([createMetric('weight', ['sensor.scale'])], ['sensor.scale'])).toEqual([
    'sensor.weight',
    'vitalume:weight',
  ]);
});

it('shows both sensors for a bound total', () => {
  expect(listIds([createMetric('steps', ['sensor.treadmill'])])).toEqual([
    'sensor.steps',
    'sensor.treadmill',
    'vitalume:steps',
  ]);
});
