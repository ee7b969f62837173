import { FREE_METRICS, METRICS } from '@/metrics/catalog';
import { createGridRows, getFilterCategories } from '@/screens/dashboard/gridRows';

const OPTIONS = { filter: 'all', columnCount: 2, isPro: false } as const;

function getHeadingKeys(...parameters: Parameters<typeof createGridRows>) {
  return createGridRows(...parameters).flatMap((row) =>
    row.type === 'heading' ? row.titleKey : [],
  );
}

it('gives the first card of an odd group the full width', () => {
  expect(createGridRows([...FREE_METRICS], OPTIONS)).toMatchObject([
    { type: 'heading' },
    { type: 'wideCard', key: 'steps' },
    { type: 'cards', key: 'heart_rate,sleep_duration' },
    { type: 'cards', key: 'weight,active_energy' },
  ]);
});

it.each([
  { metricCount: 4, columnCount: 2, expectedTypes: ['heading', 'cards', 'cards'] },
  { metricCount: 3, columnCount: 1, expectedTypes: ['heading', 'cards', 'cards', 'cards'] },
] as const)(
  'has no wide card for $metricCount metrics in $columnCount columns',
  ({ metricCount, columnCount, expectedTypes }) => {
    const rows = createGridRows(METRICS.slice(0, metricCount), { ...OPTIONS, columnCount });

    expect(rows.map((row) => row.type)).toEqual(expectedTypes);
  },
);

it('keeps eight cards in one group', () => {
  expect(getHeadingKeys(METRICS.slice(2, 10), OPTIONS)).toEqual(['dashboard.groups.all']);
});

it.each([
  { isPro: false, expectedKey: 'dashboard.groups.free' },
  { isPro: true, expectedKey: 'dashboard.groups.essentials' },
])('groups nine cards under $expectedKey and then by category', ({ isPro, expectedKey }) => {
  expect(getHeadingKeys(METRICS.slice(1, 10), { ...OPTIONS, isPro })).toEqual([
    expectedKey,
    'metric.categories.activity',
    'metric.categories.heart',
  ]);
});

it('includes the free metrics of a filtered category', () => {
  const rows = createGridRows([...METRICS], { ...OPTIONS, filter: 'body' });

  expect(rows.map((row) => row.key)).toEqual([
    'metric.categories.body',
    'weight',
    'height,body_mass_index',
    'body_fat,lean_body_mass',
  ]);
});

it.each([
  { metricCount: 8, expectedCategories: [] },
  { metricCount: 9, expectedCategories: ['activity', 'heart'] },
])(
  'offers the filters $expectedCategories for $metricCount cards',
  ({ metricCount, expectedCategories }) => {
    expect(getFilterCategories(METRICS.slice(0, metricCount))).toEqual(expectedCategories);
  },
);

it.each([
  [[]],
  [['vo2_max']],
  [['heart_rate', 'vo2_max']],
  [['heart_rate', 'resting_heart_rate', 'vo2_max']],
] as const)('keeps the halves of a blood pressure in one row beside %j', (otherKeys) => {
  const metrics = METRICS.filter(
    ({ key }) => key.startsWith('blood_pressure') || otherKeys.some((otherKey) => otherKey === key),
  );

  const rowKeys = createGridRows(metrics, OPTIONS).map((row) => row.key);

  expect(rowKeys).toContain('blood_pressure_systolic,blood_pressure_diastolic');
});
