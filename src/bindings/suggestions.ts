import { group } from 'd3-array';

import { getMetric, isInRange, type MetricKey } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';

import { PRESSURE_ROLE_PATTERN } from './pressurePairs';
import { detectConversion } from './sourceUnits';

interface SensorTraits {
  /** The canonical unit, or "" when the sensor has none. */
  unit: string;
  /** Null while the state is not a number. */
  value: number | null;
  /** The name and the entity ID, as lower-case words without accents. */
  searchText: string;
}

interface SuggestionRule {
  metricKey: MetricKey;
  units: string[];
  /** The name must match. Omitted where the unit alone identifies the metric. */
  namePattern?: RegExp;
  /** The name must not match: it describes a related quantity in the same unit. */
  excludedPattern?: RegExp;
  /** Where the name is weak evidence, the value must be in this range, in the catalog unit. */
  typicalRange?: ValueRange;
}

const MASS_UNITS = ['kg', 'lb', 'st'];
const DURATION_UNITS = ['h', 'min', 's'];
const TEMPERATURE_UNITS = ['°C', '°F'];

// Integrations name their sensors in the hub's language, so the patterns cover the app's languages.
const WEIGHT_PATTERN = /weight|gewicht|poids|\bpeso\b|\bwaga\b|masa cia[lł]a|体重/;
const SCALE_PATTERN = /scale|waage|balance|bascula|bilancia|balanca|weegschaal|秤/;
const OTHER_MASS_PATTERN = createUnionPattern([
  /bone|knochen|osseu|\bos+ea\b|\bbot|\bkos[ct]|骨/,
  /musc|muskel|spier|miesn|肌/,
  /\bfat|fett|gras|gord|\bvet|t[lł]uszcz|脂/,
  /lean|mager|maigre|magra|protein|eiwei|bia[lł]k|蛋白/,
  /h[iy]drat|idrat|water|wasser|\beau\b|agua|acqua|\bwod|nawodn|水/,
  /co2|filament|spool|hive|\bgas|propane|pellet|litter|feeder|food|kitchen|coffee|\b(pet|cat|dog)\b/,
]);
const OTHER_SLEEP_PATTERN =
  /deep|light|\brem\b|wake|snor|latency|onset|to (fall a)?sleep|debt|need|restless|\bnap/;

/** These describe a device, a setting, a statistic or a part of the body, and not a measurement. */
const EXCLUDED_NAME_PATTERN = createUnionPattern([
  /batter|timer|timeout|threshold|limit|zone|real.?time|stabili[sz]/,
  /goal|target|remaining|ziel|objecti|objetivo|obiettivo|doel|\bcel\b|\bmeta\b|目标/,
  /yesterday|previous|gestern|\b(hier|ayer|ieri|ontem)\b|gisteren|wczoraj|昨/,
  /week|month|year|woche|monat|jahr|\d ?(d|days?)\b|workout|last activity/,
  /average|\b(avg|mean)\b|minim|maxim|lowest|highest|durchschnitt|moyen|promedio|gemiddeld|sredni|平均/,
  /\b(min|max) (heart|hr|resp)|delta|change|deviation|baseline|trend|\bdiff/,
  /\b(left|right|arm|leg|torso|trunk|skin|visceral|subcutaneous)\b/,
]);

/** The first matching rule wins. */
const RULES: SuggestionRule[] = [
  { metricKey: 'lean_body_mass', units: MASS_UNITS, namePattern: /\blean|fat.free/ },
  {
    metricKey: 'weight',
    units: MASS_UNITS,
    namePattern: WEIGHT_PATTERN,
    excludedPattern: OTHER_MASS_PATTERN,
  },
  {
    metricKey: 'weight',
    units: MASS_UNITS,
    namePattern: SCALE_PATTERN,
    excludedPattern: createUnionPattern([OTHER_MASS_PATTERN, /mass|masa/]),
    typicalRange: { min: 30, max: 300 },
  },
  {
    metricKey: 'weight',
    units: ['g', ''],
    namePattern: WEIGHT_PATTERN,
    excludedPattern: OTHER_MASS_PATTERN,
    typicalRange: { min: 30, max: 700 },
  },
  { metricKey: 'body_mass_index', units: ['kg/m²'] },
  { metricKey: 'body_mass_index', units: [''], namePattern: /\b(bmi|imc)\b/ },
  {
    metricKey: 'body_fat',
    units: ['%'],
    namePattern:
      /\bfat\b|bodyfat|korperfett|fettanteil|graisse|grasa|grass[ao]|gordura|vetperc|t[lł]uszcz|体脂/,
    excludedPattern: /free|water|muscle|protein|bone/,
  },
  {
    metricKey: 'blood_oxygen',
    units: ['%'],
    namePattern: /spo2|blood oxygen|oxygen saturation|oximeter|sauerstoffsattigung|血氧/,
  },
  {
    metricKey: 'height',
    units: ['m', 'cm', 'ft', 'in'],
    namePattern: /height/,
    excludedPattern: /desk|wave|tide|snow|water|tank|cloud/,
    typicalRange: { min: 100, max: 230 },
  },
  {
    metricKey: 'blood_pressure_systolic',
    units: ['mmHg', 'inHg', 'kPa'],
    namePattern: PRESSURE_ROLE_PATTERN,
  },
  { metricKey: 'blood_pressure_systolic', units: [''], namePattern: /s[iy]stol|diastol/ },
  {
    metricKey: 'resting_heart_rate',
    units: ['bpm'],
    namePattern: /resting|ruhe|r[ei]pou?s|\brust|spoczynk|静息/,
  },
  {
    metricKey: 'heart_rate',
    units: ['bpm'],
    namePattern: /heart|puls|\bhr\b|herz|cardi|pouls|battito|hartslag|tetno|心率/,
    excludedPattern: /breath|respirat/,
  },
  { metricKey: 'heart_rate_variability', units: ['ms'], namePattern: /\bhrv\b|variabili/ },
  { metricKey: 'respiratory_rate', units: ['br/min'] },
  { metricKey: 'vo2_max', units: ['mL/kg/min'] },
  {
    metricKey: 'blood_glucose',
    units: ['mg/dL', 'mmol/L'],
    namePattern: /gl[uiy][ck]|sugar|zucker|suiker|dexcom|libre|nightscout|\bcgm\b|血糖/,
  },
  { metricKey: 'basal_body_temperature', units: TEMPERATURE_UNITS, namePattern: /basal/ },
  {
    metricKey: 'body_temperature',
    units: TEMPERATURE_UNITS,
    namePattern: /\bbody|fever|korper|fieber|corpor|lichaam|体温/,
  },
  {
    metricKey: 'body_temperature',
    units: TEMPERATURE_UNITS,
    namePattern: /thermometer/,
    excludedPattern: /room|outdoor|outside|pool|tub|meat|grill|oven|kitchen|attic/,
    typicalRange: { min: 35, max: 42 },
  },
  {
    metricKey: 'time_in_bed',
    units: DURATION_UNITS,
    namePattern: /\bin bed\b/,
    excludedPattern: OTHER_SLEEP_PATTERN,
  },
  {
    metricKey: 'sleep_duration',
    units: DURATION_UNITS,
    namePattern: /sleep|schlafdauer|slaapduur|睡眠时长/,
    excludedPattern: OTHER_SLEEP_PATTERN,
  },
  { metricKey: 'steps', units: ['steps'] },
  { metricKey: 'steps', units: [''], namePattern: /\bsteps\b/ },
  { metricKey: 'floors_climbed', units: ['floors'], excludedPattern: /descend|down/ },
  { metricKey: 'distance', units: ['km', 'm', 'mi'], namePattern: /walk|running/ },
  {
    metricKey: 'resting_energy',
    units: ['kcal'],
    namePattern: /resting|calories bmr|bmr (kilo)?calories/,
  },
  {
    metricKey: 'dietary_energy',
    units: ['kcal'],
    namePattern: /consumed|intake|dietary|calories in\b/,
  },
  { metricKey: 'active_energy', units: ['kcal'], namePattern: /\ba[ckt]ti[ve]/ },
  {
    metricKey: 'water',
    units: ['mL', 'L', 'fl. oz.'],
    namePattern: /hydration|intake|drink|bottle/,
    excludedPattern: /level|capacity|\b(pet|cat|dog)\b|fountain/,
  },
  { metricKey: 'caffeine', units: ['mg'], namePattern: /caffeine|koffein/ },
  { metricKey: 'protein', units: ['g'], namePattern: /protein/, excludedPattern: SCALE_PATTERN },
  { metricKey: 'carbohydrates', units: ['g'], namePattern: /carbs|carbohydrate/ },
];

const RULES_BY_UNIT = group(
  RULES.flatMap((rule) => rule.units.map((unit) => ({ ...rule, unit }))),
  (rule) => rule.unit,
);

function createUnionPattern(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'));
}

function matchesRule(rule: SuggestionRule, { unit, value, searchText }: SensorTraits): boolean {
  const { metricKey, namePattern, excludedPattern, typicalRange } = rule;
  if (namePattern && !namePattern.test(searchText)) return false;
  if (excludedPattern?.test(searchText)) return false;
  if (!typicalRange) return true;

  const conversion = detectConversion(unit, getMetric(metricKey)) ?? IDENTITY_CONVERSION;
  return value !== null && isInRange(applyConversion(value, conversion), typicalRange);
}

/** Returns the metric that a sensor measures, or null unless its unit and name establish one. */
export function suggestMetricKey(traits: SensorTraits): MetricKey | null {
  const rule = RULES_BY_UNIT.get(traits.unit)?.find((candidate) => matchesRule(candidate, traits));
  return rule && !EXCLUDED_NAME_PATTERN.test(traits.searchText) ? rule.metricKey : null;
}
