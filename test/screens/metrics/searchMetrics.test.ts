import { createTranslate } from '@/i18n/translation';
import { METRICS } from '@/metrics/catalog';
import { searchMetrics } from '@/screens/metrics/searchMetrics';

const translate = createTranslate('en', String);

it.each([
  ['vo2', ['vo2_max']],
  [' STÉPS ', ['steps']],
  ['rate resting', ['resting_heart_rate']],
  ['wellbeing', ['mindful_minutes', 'time_in_daylight']],
  ['.*', []],
])('matches "%s" to %j', (searchText, expectedKeys) => {
  const metrics = searchMetrics(METRICS, searchText, translate);

  expect(metrics.map((metric) => metric.key)).toEqual(expectedKeys);
});

it('returns every metric for a blank search', () => {
  expect(searchMetrics(METRICS, ' ', translate)).toHaveLength(38);
});
