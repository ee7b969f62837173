import { createTranslate } from '@/i18n/translation';
import { METRICS } from '@/metrics/catalog';
import { searchMetrics } from '@/screens/metrics/metricSearch';

const translate = createTranslate('en', String);

it.each([
  ['vo2', ['vo2_max']],
  [' STÉPS ', ['steps']],
  ['rate resting', ['resting_heart_rate']],
  ['wellbeing', ['mindful_minutes', 'time_in_daylight']],
  ['.*', []],
  ['BMI', ['body_mass_index']],
  ['HRV', ['heart_rate_variability']],
  ['SpO₂', ['blood_oxygen']],
  ['pulse', ['heart_rate', 'resting_heart_rate']],
  ['sugar', ['blood_glucose']],
  ['carbs', ['carbohydrates']],
  ['calories', ['active_energy', 'resting_energy', 'dietary_energy']],
  ['workout', ['exercise_time']],
  ['stairs', ['floors_climbed']],
])('matches "%s" to %j', (searchText, expectedKeys) => {
  const metrics = searchMetrics(METRICS, searchText, translate);

  expect(metrics.map((metric) => metric.key)).toEqual(expectedKeys);
});

it('returns every metric for a blank search', () => {
  expect(searchMetrics(METRICS, ' ', translate)).toHaveLength(38);
});
