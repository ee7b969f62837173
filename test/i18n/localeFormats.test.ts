import type { Language } from '@/i18n/languages';
import { createLocalizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { DEFAULT_UNITS } from '@/metrics/units';

const TIME = Date.parse('2027-01-08T21:14+01:00');

function createTestLocalizer(language: Language, uses24HourClock: boolean | null = null) {
  const locale = { language, languageTag: language, uses24HourClock };
  return createLocalizer(locale, DEFAULT_UNITS.metric, 'Europe/Berlin');
}

/** ICU versions differ in the space characters that they emit. */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

it.each([
  ['de', 1, '1 Schritt'],
  ['de', 0, '0 Schritte'],
  ['nl', 1, '1 stap'],
  ['nl', 2, '2 stappen'],
  ['es', 1, '1 paso'],
  ['es', 1_000_000, '1.000.000 pasos'],
  ['it', 2, '2 passi'],
  ['pl', 1, '1 krok'],
  ['pl', 22, '22 kroki'],
  ['pl', 12, '12 kroków'],
  ['pt', 2, '2 passos'],
  ['zh', 1, '1 步'],
] as const)('formats a step count in %s of %i as "%s"', (language, count, expectedText) => {
  const { formatValueWithUnit } = createTestLocalizer(language);

  expect(formatValueWithUnit(getMetric('steps'), count)).toBe(expectedText);
});

it('uses the singular for zero in French', () => {
  expect(createTestLocalizer('fr').formatUnit('floors', 0)).toBe('étage');
});

it.each([
  ['en', '12,345.6'],
  ['de', '12.345,6'],
  ['nl', '12.345,6'],
  ['fr', '12 345,6'],
  ['es', '12.345,6'],
  ['it', '12.345,6'],
  ['pl', '12 345,6'],
  ['pt', '12.345,6'],
  ['zh', '12,345.6'],
] as const)('formats a number in %s as "%s"', (language, expectedText) => {
  expect(normalizeSpaces(createTestLocalizer(language).formatNumber(12345.6))).toBe(expectedText);
});

it.each([
  ['en', 'Friday, January 8'],
  ['de', 'Freitag, 8. Januar'],
  ['nl', 'vrijdag 8 januari'],
  ['fr', 'vendredi 8 janvier'],
  ['es', 'viernes, 8 de enero'],
  ['it', 'venerdì 8 gennaio'],
  ['pl', 'piątek, 8 stycznia'],
  ['pt', 'sexta-feira, 8 de janeiro'],
  ['zh', '1月8日星期五'],
] as const)('formats a date in %s as "%s"', (language, expectedText) => {
  expect(createTestLocalizer(language).formatTime(TIME, 'longDate')).toBe(expectedText);
});

it.each([
  ['en', null, '9:14 PM'],
  ['en', true, '21:14'],
  ['de', null, '21:14'],
  ['de', false, '9:14 PM'],
  ['zh', true, '21:14'],
  ['zh', false, '下午9:14'],
] as const)(
  'formats a time in %s with uses24HourClock %s as "%s"',
  (language, uses24HourClock, expectedText) => {
    const { formatTime } = createTestLocalizer(language, uses24HourClock);

    expect(normalizeSpaces(formatTime(TIME, 'time'))).toBe(expectedText);
  },
);
