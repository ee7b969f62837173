import { FALLBACK_LANGUAGE, getLanguageTag } from '../../src/i18n/languages';
import type { Translation } from './translations';

type Localization =
  | { stringUnit: { state: 'translated'; value: string } }
  | { stringSet: { state: 'translated'; values: string[] } };

interface CatalogEntry {
  extractionState: 'manual';
  localizations: Record<string, Localization>;
}

/** The content of an .xcstrings file. */
export interface StringCatalog {
  sourceLanguage: string;
  strings: Record<string, CatalogEntry>;
  version: '1.0';
}

interface EntryDefinition {
  catalogKey: string;
  getLocalization: (translation: Translation) => Localization;
}

const INTENT_NAMES = ['runSync', 'getLatestReading', 'pushMetric', 'pullBinding'];
const APP_NAME_TOKEN = '${applicationName}';

/** App Store Connect rejects a build whose App Intents text has one of these (ITMS-90626). */
const RESERVED_WORD_PATTERN = /apple|iphone|ipad|siri/i;

const MESSAGE_KEYS_BY_INFO_PLIST_KEY = {
  NSHealthShareUsageDescription: 'healthReadUsage',
  NSHealthUpdateUsageDescription: 'healthWriteUsage',
  NSLocalNetworkUsageDescription: 'localNetworkUsage',
};

export function buildInfoPlistCatalog(translations: Translation[]): StringCatalog {
  const definitions = Object.entries(MESSAGE_KEYS_BY_INFO_PLIST_KEY).map(
    ([infoPlistKey, messageKey]) => defineTextEntry(infoPlistKey, messageKey),
  );
  return buildCatalog(translations, definitions);
}

/** Swift looks text up by message key, except for a parameter summary, whose key is its text. */
export function buildLocalizableCatalog(translations: Translation[]): StringCatalog {
  const source = getSourceTranslation(translations);
  const definitions = Object.keys(source.messages)
    .filter((key) => !key.includes('.phrases.'))
    .map((key) => defineTextEntry(key.endsWith('.summary') ? getText(source, key) : key, key));
  return buildCatalog(translations, definitions);
}

/** An intent's phrases are one entry, whose key is the first phrase in the source language. */
export function buildAppShortcutsCatalog(translations: Translation[]): StringCatalog {
  const source = getSourceTranslation(translations);
  const definitions = INTENT_NAMES.map<EntryDefinition>((intentName) => ({
    catalogKey: getText(source, `${intentName}.phrases.first`),
    getLocalization: (translation) => ({
      stringSet: { state: 'translated', values: getPhrases(translation, intentName) },
    }),
  }));
  return buildCatalog(translations, definitions);
}

function buildCatalog(translations: Translation[], definitions: EntryDefinition[]): StringCatalog {
  const strings: Record<string, CatalogEntry> = {};
  for (const { catalogKey, getLocalization } of definitions) {
    const localizations = Object.fromEntries(
      translations.map((translation) => [
        getLanguageTag(translation.language),
        getLocalization(translation),
      ]),
    );
    strings[catalogKey] = { extractionState: 'manual', localizations };
  }
  return { sourceLanguage: FALLBACK_LANGUAGE, strings, version: '1.0' };
}

function defineTextEntry(catalogKey: string, messageKey: string): EntryDefinition {
  return {
    catalogKey,
    getLocalization: (translation) => ({
      stringUnit: { state: 'translated', value: getText(translation, messageKey) },
    }),
  };
}

function getPhrases(translation: Translation, intentName: string): string[] {
  const phrases = Object.keys(translation.messages)
    .filter((key) => key.startsWith(`${intentName}.phrases.`))
    .map((key) => getText(translation, key));
  const invalidPhrase = phrases.find((phrase) => phrase.split(APP_NAME_TOKEN).length !== 2);
  if (invalidPhrase !== undefined) {
    throw new Error(
      `Siri phrase "${invalidPhrase}" (${translation.language}) must contain {{appName}} once`,
    );
  }
  return phrases;
}

/** Returns the message with its placeholders in App Intents syntax. */
function getText({ language, messages }: Translation, messageKey: string): string {
  const message = messages[messageKey];
  if (message === undefined) {
    throw new Error(`Language "${language}" has no message native.${messageKey}`);
  }
  assertNoReservedWord(language, messageKey, message);
  return message
    .replaceAll('{{appName}}', APP_NAME_TOKEN)
    .replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => `\${${name}}`);
}

function assertNoReservedWord(language: string, messageKey: string, message: string): void {
  const isIntentText = [...INTENT_NAMES, 'entity'].some((name) =>
    messageKey.startsWith(`${name}.`),
  );
  const reservedWord = RESERVED_WORD_PATTERN.exec(message)?.[0];
  if (isIntentText && reservedWord) {
    throw new Error(`native.${messageKey} (${language}) must not contain "${reservedWord}"`);
  }
}

function getSourceTranslation(translations: Translation[]): Translation {
  const source = translations.find(({ language }) => language === FALLBACK_LANGUAGE);
  if (!source) throw new Error(`translations has no entry for "${FALLBACK_LANGUAGE}"`);
  return source;
}
