import { classifyReadError, type ReadFailure } from '@/health/HealthStoreError';
import { queryPlausibleReading } from '@/health/readings';
import type { replies } from '@/i18n/locales/en/replies';
import type { Localizer } from '@/i18n/localizer';
import { isCountUnit, MINUTES_PER_HOUR } from '@/i18n/valueFormatter';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { createQuantity, type Quantity, type Unit } from '@/metrics/units';
import { getDayStart } from '@/time/days';
import { getAge } from '@/time/durations';

import type { CommandContext } from './CommandContext';
import type { Reply } from './commandSchema';
import { createMetricFailure } from './replies';

export type ReadErrorCode = 'noData' | ReadFailure;

type ReadingResult =
  { reading: Reading; errorCode: null } | { reading: null; errorCode: ReadErrorCode };

/** Returns the reading that the dashboard shows, or the reason why there is none. */
export async function queryReadingResult(
  { healthStore, clock, reportError }: CommandContext,
  metric: MetricDef,
): Promise<ReadingResult> {
  try {
    const reading = await queryPlausibleReading(healthStore, metric, clock);
    return reading ? { reading, errorCode: null } : { reading, errorCode: 'noData' };
  } catch (error) {
    const errorCode = classifyReadError(error);
    if (errorCode === 'readFailed') reportError(error, 'queryReading');
    return { reading: null, errorCode };
  }
}

const UNIT_MESSAGE_NAMES: Record<Unit, keyof typeof replies.units> = {
  steps: 'steps',
  floors: 'floors',
  pushes: 'pushes',
  km: 'kilometers',
  mi: 'miles',
  cm: 'centimeters',
  in: 'inches',
  kcal: 'kilocalories',
  min: 'minutes',
  ms: 'milliseconds',
  bpm: 'beatsPerMinute',
  'br/min': 'breathsPerMinute',
  mmHg: 'millimetersOfMercury',
  'mL/kg/min': 'millilitersPerKilogramPerMinute',
  '%': 'percent',
  'mg/dL': 'milligramsPerDeciliter',
  'mmol/L': 'millimolesPerLiter',
  '°C': 'degreesCelsius',
  '°F': 'degreesFahrenheit',
  kg: 'kilograms',
  lb: 'pounds',
  st: 'stone',
  'kg/m²': 'kilogramsPerSquareMeter',
  g: 'grams',
  mg: 'milligrams',
  mL: 'milliliters',
  'fl. oz.': 'fluidOunces',
};

function formatSpokenQuantity({ value, unit }: Quantity, { translate }: Localizer): string {
  if (unit !== 'min' || value < MINUTES_PER_HOUR) {
    return translate(`replies.units.${UNIT_MESSAGE_NAMES[unit]}`, { count: value });
  }

  const hours = translate('replies.units.hours', { count: Math.floor(value / MINUTES_PER_HOUR) });
  const minuteCount = value % MINUTES_PER_HOUR;
  if (minuteCount === 0) return hours;
  const minutes = translate('replies.units.minutes', { count: minuteCount });
  return translate('replies.hoursAndMinutes', { hours, minutes });
}

/** Returns a sentence such as "Your heart rate was 68 beats per minute, 2 minutes ago." */
function formatSpokenReading(
  { localizer, clock }: CommandContext,
  metric: MetricDef,
  quantity: Quantity,
  sampleEnd: number,
): string {
  const { translate } = localizer;
  const now = clock.getTime();
  const parameters = {
    metric: translate(`shortcuts.metricNames.${metric.key}`),
    value: formatSpokenQuantity(quantity, localizer),
  };

  if (metric.aggregation === 'daily_sum') {
    const messageName = isCountUnit(metric.unit) ? 'dailyCount' : 'dailyTotal';
    return translate(`replies.reading.${messageName}`, parameters);
  }
  if (
    metric.aggregation === 'sleep_session' &&
    sampleEnd >= getDayStart(now, clock.getTimeZone())
  ) {
    return translate('replies.reading.lastNight', parameters);
  }

  const { unit, count } = getAge(sampleEnd, now);
  const age = translate(`replies.age.${unit}`, { count });
  return translate('replies.reading.dated', { ...parameters, age });
}

export async function handleGetLatestReading(
  context: CommandContext,
  metric: MetricDef,
): Promise<Reply> {
  const { translate, units } = context.localizer;
  const { reading, errorCode } = await queryReadingResult(context, metric);
  if (!reading) return createMetricFailure(errorCode, metric, translate);

  const quantity = createQuantity(metric, reading.value, units);
  return {
    ok: true,
    message: formatSpokenReading(context, metric, quantity, reading.sampleEnd),
    ...quantity,
    sampleEnd: new Date(reading.sampleEnd).toISOString(),
  };
}
