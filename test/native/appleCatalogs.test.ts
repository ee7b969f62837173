import {
  buildAppShortcutsCatalog,
  buildInfoPlistCatalog,
  buildLocalizableCatalog,
} from '../../plugins/strings/appleCatalogs';
import { TRANSLATIONS } from '../../plugins/strings/translations';

/** Returns English, and `language` with the English text except for `overrides`. */
function createTranslations(language: string, overrides: Record<string, string>) {
  return TRANSLATIONS.filter((translation) => translation.language === 'en').flatMap((english) => [
    english,
    { language, messages: { ...english.messages, ...overrides } },
  ]);
}

it('lists Chinese usage strings under zh-Hans', () => {
  const catalog = buildInfoPlistCatalog(createTranslations('zh', { healthReadUsage: '读取数据' }));

  expect(catalog.strings.NSHealthShareUsageDescription?.localizations['zh-Hans']).toEqual({
    stringUnit: { state: 'translated', value: '读取数据' },
  });
});

it('keys a parameter summary by its English text', () => {
  const translations = createTranslations('de', { 'pushMetric.summary': '{{metric}} senden' });

  expect(buildLocalizableCatalog(translations).strings['Push ${metric}']?.localizations.de).toEqual(
    {
      stringUnit: { state: 'translated', value: '${metric} senden' },
    },
  );
});

it('groups the phrases of an intent under its first English phrase', () => {
  const translations = createTranslations('de', {
    'pullBinding.phrases.first': '{{binding}} mit {{appName}} abrufen',
    'pullBinding.phrases.second': '{{binding}} mit {{appName}} holen',
    'pullBinding.phrases.third': 'Mit {{appName}} abrufen',
  });

  const { strings } = buildAppShortcutsCatalog(translations);

  expect(strings['Pull ${binding} with ${applicationName}']?.localizations.de).toEqual({
    stringSet: {
      state: 'translated',
      values: [
        '${binding} mit ${applicationName} abrufen',
        '${binding} mit ${applicationName} holen',
        'Mit ${applicationName} abrufen',
      ],
    },
  });
});

it.each(['Vitalume synchronisieren', '{{appName}} mit {{appName}}'])(
  'rejects the phrase "%s", which does not contain the app name placeholder once',
  (phrase) => {
    const translations = createTranslations('de', { 'runSync.phrases.second': phrase });

    expect(() => buildAppShortcutsCatalog(translations)).toThrow(
      '(de) must contain {{appName}} once',
    );
  },
);

it('names the language and the key of a missing message', () => {
  expect(() => buildInfoPlistCatalog([{ language: 'de', messages: {} }])).toThrow(
    'Language "de" has no message native.healthReadUsage',
  );
});

it.each([
  ['getLatestReading.description', 'Dein iPhone muss entsperrt sein.', 'iPhone'],
  ['pullBinding.description', '保存到Apple健康', 'Apple'],
  ['entity.metricPrompt', 'Sag Siri den Messwert', 'Siri'],
])('rejects the %s "%s", which the App Store refuses', (messageKey, message, reservedWord) => {
  const translations = createTranslations('de', { [messageKey]: message });

  expect(() => buildLocalizableCatalog(translations)).toThrow(
    `native.${messageKey} (de) must not contain "${reservedWord}"`,
  );
});
