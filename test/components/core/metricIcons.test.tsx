import { METRIC_ICONS } from '@/components/core/metricIcons';

it('has a distinct icon for each of the 38 metrics', () => {
  expect(new Set(Object.values(METRIC_ICONS)).size).toBe(38);
});
