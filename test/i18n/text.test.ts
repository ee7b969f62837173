import { normalizeSearchText } from '@/i18n/text';

it.each([
  [' Heart Rate ', 'heart rate'],
  ['Fréquence', 'frequence'],
  ['Körpergröße', 'korpergrosse'],
  ['VO₂ max', 'vo2 max'],
  ['ＲＥＭ', 'rem'],
  ['心率', '心率'],
])('normalizes "%s" to "%s"', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
