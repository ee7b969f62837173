import { resolveLocale, type SystemLocale } from '@/i18n/languages';

function createSystemLocale(languageTag: string): SystemLocale {
  const { language, region } = new Intl.Locale(languageTag);
  return {
    languageTag,
    languageCode: language,
    regionCode: region ?? null,
    measurementSystem: 'metric',
    uses24HourClock: null,
  };
}

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['sv-SE', 'pl-PL', 'en-US'], 'pl'],
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
])('chooses the first supported language of %j', (languageTags, expectedLanguage) => {
  expect(resolveLocale(languageTags.map(createSystemLocale), null).language).toBe(expectedLanguage);
});

it.each([[['sv-SE', 'ja-JP']], [[]]])('falls back to English for %j', (languageTags) => {
  expect(resolveLocale(languageTags.map(createSystemLocale), null).language).toBe('en');
});

it('prefers the override to the system languages', () => {
  expect(resolveLocale([createSystemLocale('de-DE')], 'fr').language).toBe('fr');
});

it.each([
  ['fr', 'de-CH', 'fr-CH'],
  ['fr', 'de', 'fr'],
  ['zh', 'en-TW', 'zh-Hans-TW'],
] as const)('combines %s with the region of %s into %s', (override, systemTag, expectedTag) => {
  expect(resolveLocale([createSystemLocale(systemTag)], override).languageTag).toBe(expectedTag);
});

it("keeps the phone's clock setting under an override", () => {
  const systemLocale = { ...createSystemLocale('en-US'), uses24HourClock: false };

  expect(resolveLocale([systemLocale], 'de').uses24HourClock).toBe(false);
});
