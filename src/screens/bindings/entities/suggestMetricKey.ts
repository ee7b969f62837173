import { group } from 'd3-array';

import { getMetric, isInRange, type MetricKey } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import { detectConversion } from '@/sync/pull/sourceUnits';

interface SensorTraits {
  /** The canonical unit, or "" when the sensor has none. */
  unit: string;
  /** Null while the state is not a number. */
  value: number | null;
  /** The name and the entity ID, as lower-case words. */
  searchText: string;
}

/** Where the name is weak evidence, the sensor needs a value in `typicalRange` (catalog unit). */
type Rule = [metricKey: MetricKey, units: string[], pattern?: RegExp, typicalRange?: ValueRange];

const BODY_MASS_UNITS = ['kg', 'lb', 'st'];
const DURATION_UNITS = ['h', 'min', 's'];
const TEMPERATURE_UNITS = ['°C', '°F'];

/** The first matching rule wins. A unit that household sensors also use needs a name pattern. */
const RULES: Rule[] = [
  ['lean_body_mass', BODY_MASS_UNITS, /\blean|fat free/],
  ['weight', BODY_MASS_UNITS, /^(?!.*(bone|muscle|\bfat|hydration|water|co2))/],
  ['weight', ['g', ''], /weight/, { min: 2, max: 700 }],
  ['body_mass_index', ['kg/m²']],
  ['body_mass_index', [''], /\bbmi\b/],
  ['body_fat', ['%'], /\bfat\b|bodyfat/],
  ['blood_oxygen', ['%'], /spo2|oxygen|oximeter/],
  ['height', ['m', 'cm', 'ft', 'in'], /^(?!.*desk).*height/, { min: 100, max: 230 }],
  ['blood_pressure_systolic', ['mmHg', 'inHg', 'kPa', ''], /s[iy]stol|diastol|blood pressure/],
  ['blood_pressure_systolic', ['mmHg']],
  ['resting_heart_rate', ['bpm'], /resting/],
  ['heart_rate', ['bpm']],
  ['heart_rate_variability', ['ms'], /\bhrv\b|variability/],
  ['respiratory_rate', ['br/min']],
  ['vo2_max', ['mL/kg/min']],
  ['blood_glucose', ['mg/dL', 'mmol/L']],
  ['basal_body_temperature', TEMPERATURE_UNITS, /basal/],
  ['body_temperature', TEMPERATURE_UNITS, /body|fever/],
  ['body_temperature', TEMPERATURE_UNITS, /thermo(?!stat)/, { min: 35, max: 42 }],
  ['sleep_deep', DURATION_UNITS, /deep sleep|sleep deep/],
  ['sleep_rem', DURATION_UNITS, /\brem\b/],
  ['sleep_light', DURATION_UNITS, /light sleep|sleep light/],
  ['sleep_awake', DURATION_UNITS, /awake/],
  ['time_in_bed', DURATION_UNITS, /\bin bed\b/],
  ['sleep_duration', DURATION_UNITS, /^(?!.*to (fall a)?sleep).*sleep/],
  ['steps', ['steps']],
  ['steps', [''], /\bsteps\b/],
  ['floors_climbed', ['floors']],
  ['distance', ['km', 'm', 'mi'], /walk|running/],
  ['resting_energy', ['kcal'], /resting|basal|\bbmr\b/],
  ['dietary_energy', ['kcal'], /consumed|intake|dietary|calories in\b/],
  ['active_energy', ['kcal']],
  ['water', ['mL', 'L', 'fl. oz.'], /hydration|intake|drink|bottle/],
  ['caffeine', ['mg'], /caffeine/],
  ['protein', ['g'], /protein/],
  ['carbohydrates', ['g'], /carbs|carbohydrate/],
];

/** These describe a health device or a setting of it, and are not measurements of a person. */
const EXCLUDED_NAME_PATTERN = /batter|goal|target|timer|timeout/;

const RULES_BY_UNIT = group(
  RULES.flatMap(([metricKey, units, pattern, typicalRange]) =>
    units.map((unit) => ({ metric: getMetric(metricKey), unit, pattern, typicalRange })),
  ),
  (rule) => rule.unit,
);

/** Returns the metric that a sensor most likely measures, or null when it is not a health sensor. */
export function suggestMetricKey({ unit, value, searchText }: SensorTraits): MetricKey | null {
  const rule = RULES_BY_UNIT.get(unit)?.find(({ metric, pattern, typicalRange }) => {
    if (pattern && !pattern.test(searchText)) return false;
    if (value === null) return typicalRange === undefined;

    const conversion = detectConversion(unit, metric) ?? IDENTITY_CONVERSION;
    return isInRange(applyConversion(value, conversion), typicalRange ?? metric.plausibleRange);
  });
  return rule && !EXCLUDED_NAME_PATTERN.test(searchText) ? rule.metric.key : null;
}
