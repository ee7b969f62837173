import { rollups } from 'd3-array';

import { FREE_METRICS, getMetric, isInRange, metricKeySchema, METRICS } from '@/metrics/catalog';

describe('metric catalog', () => {
  it('lists 38 metrics in category order', () => {
    const counts = rollups(
      METRICS,
      (metrics) => metrics.length,
      (metric) => metric.category,
    );

    expect(counts).toEqual([
      ['activity', 8],
      ['heart', 6],
      ['vitals', 5],
      ['body', 5],
      ['sleep', 6],
      ['nutrition', 6],
      ['wellbeing', 2],
    ]);
  });

  it('offers five metrics without Pro', () => {
    expect(FREE_METRICS.map((metric) => metric.key)).toEqual([
      'steps',
      'active_energy',
      'heart_rate',
      'weight',
      'sleep_duration',
    ]);
  });

  it('derives the label key from the metric key', () => {
    expect(getMetric('weight')).toMatchObject({ key: 'weight', labelKey: 'metric.names.weight' });
  });

  it.each(METRICS.filter((metric) => metric.unit === '%'))('limits $key to 0–100', (metric) => {
    expect(metric.plausibleRange).toEqual({ min: 0, max: 100 });
  });

  it.each([
    ['steps', true],
    ['constructor', false],
  ])('validates the key "%s" as %s', (key, expected) => {
    expect(metricKeySchema.safeParse(key).success).toBe(expected);
  });
});

describe('isInRange', () => {
  it.each([
    [66, true],
    [78, true],
    [65.9, false],
    [78.1, false],
    [NaN, false],
  ])('reports %d in 66–78 as %s', (value, expected) => {
    expect(isInRange(value, { min: 66, max: 78 })).toBe(expected);
  });
});
