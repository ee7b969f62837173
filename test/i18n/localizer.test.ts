import { createLocalizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';

const LOCALE = { language: 'en', languageTag: 'en-US', uses24HourClock: true } as const;
const NOW = Date.parse('2027-01-08T12:00+01:00');

const localizer = createLocalizer(LOCALE, DEFAULT_UNITS.metric, 'Europe/Berlin');

it.each([
  ['steps', 8432, '8,432'],
  ['heart_rate', 68.4, '68 bpm'],
  ['weight', 71.4, '71.4 kg'],
  ['sleep_duration', 444, '7 h 24 min'],
  ['sleep_duration', 479.8, '8 h'],
  ['exercise_time', 35, '35 min'],
] as const)('formats %s of %d as "%s"', (metricKey, value, expectedText) => {
  expect(localizer.formatValue(getMetric(metricKey), value)).toBe(expectedText);
});

it.each([
  [1, '1 step'],
  [8432, '8,432 steps'],
])('formats %i steps with its unit as "%s"', (value, expectedText) => {
  expect(localizer.formatValueWithUnit(getMetric('steps'), value)).toBe(expectedText);
});

it.each([
  ['weight', 70.8, 'st', '11 st 2 lb'],
  ['weight', 76.1, 'st', '12 st'],
  ['weight', 4, 'st', '9 lb'],
  ['weight', 70.8, 'lb', '156.1 lb'],
  ['height', 178, 'in', '5 ft 10 in'],
  ['height', 182.5, 'in', '6 ft'],
] as const)('formats %s of %d in the unit %s as "%s"', (metricKey, value, unit, expectedText) => {
  expect(localizer.formatValue(getMetric(metricKey), value, unit)).toBe(expectedText);
});

it('formats both bounds of a range in stone and pounds', () => {
  expect(localizer.formatRange(getMetric('weight'), { min: 66, max: 78 }, 'st')).toBe(
    '10 st 6 lb–12 st 4 lb',
  );
});

it("formats a range in the user's unit", () => {
  const { formatRange } = createLocalizer(LOCALE, DEFAULT_UNITS.us, 'Europe/Berlin');

  expect(formatRange(getMetric('weight'), { min: 66, max: 78 })).toBe('145.5–172 lb');
});

it.each([
  ['2027-01-08T11:59:30+01:00', 'Just now'],
  ['2027-01-08T11:58+01:00', '2 min ago'],
  ['2027-01-08T07:58+01:00', 'Today, 07:58'],
  ['2027-01-07T23:59+01:00', 'Yesterday'],
  ['2027-01-05T08:00+01:00', 'Tuesday'],
  ['2027-01-01T08:00+01:00', 'Jan 1'],
  ['2026-11-20T08:00+01:00', 'Nov 20, 2026'],
])('formats the age of %s as "%s"', (isoTime, expectedText) => {
  expect(localizer.formatAge(Date.parse(isoTime), NOW)).toBe(expectedText);
});

it("follows the phone's 12-hour clock setting", () => {
  const { formatTime } = createLocalizer(
    { ...LOCALE, uses24HourClock: false },
    DEFAULT_UNITS.us,
    'Europe/Berlin',
  );

  expect(formatTime(Date.parse('2027-01-08T21:14+01:00'), 'time')).toMatch(/^9:14\sPM$/);
});

it("inserts a user's text literally", () => {
  expect(
    localizer.translate('hubEntity.personalName', {
      metric: '{{personName}}',
      personName: '$& Anna',
    }),
  ).toBe('{{personName}} ($& Anna)');
});
