import { createLocalizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';
import { formatReadingTime, getNoDataCause } from '@/screens/shared/readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

const MIDNIGHT = Date.parse('2027-01-08T00:00:00Z');
const NOW = MIDNIGHT + 10 * HOUR_MS;

const localizer = createLocalizer(
  { language: 'en', languageTag: 'en-US', uses24HourClock: true },
  DEFAULT_UNITS.metric,
  'UTC',
);

describe('formatReadingTime', () => {
  it.each([
    ['2 min ago', 'steps', NOW - 2 * MINUTE_MS],
    ['Today', 'steps', MIDNIGHT],
    ['Last night', 'sleep_duration', NOW - 3 * HOUR_MS],
    ['Yesterday', 'sleep_duration', NOW - 27 * HOUR_MS],
  ] as const)('returns "%s" for %s', (expectedText, metricKey, sampleEnd) => {
    const period = { startTime: MIDNIGHT, endTime: MIDNIGHT + DAY_MS };
    const reading = { value: 0, sampleEnd, period, sourceName: null, isOwn: false };

    expect(formatReadingTime(getMetric(metricKey), reading, NOW, localizer)).toBe(expectedText);
  });
});

describe('getNoDataCause', () => {
  it.each([
    ['active_energy', 'ios', 'noDataOrAccess'],
    ['active_energy', 'android', 'totalCaloriesOnly'],
    ['steps', 'android', 'noData'],
  ] as const)('explains empty %s on %s as %s', (metricKey, platformName, expectedCause) => {
    expect(getNoDataCause(getMetric(metricKey), platformName)).toBe(expectedCause);
  });
});
