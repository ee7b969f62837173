import * as pluralRules from 'make-plural';

import type { MeasurementSystem } from '@/metrics/units';

import de from './locales/de.json';
import { en } from './locales/en';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import zh from './locales/zh.json';

/** The keys of `Tree` with any text. Of the plural categories, only `other` is in every language. */
type Messages<Tree> = Tree extends { other: string }
  ? { other: string }
  : { [Name in keyof Tree]: Tree[Name] extends string ? string : Messages<Tree[Name]> };

interface LanguageDefinition {
  nativeName: string;
  messages: Messages<typeof en>;
  getPluralCategory: (count: number) => pluralRules.PluralCategory;
}

export const LANGUAGES = {
  en: { nativeName: 'English', messages: en, getPluralCategory: pluralRules.en },
  de: { nativeName: 'Deutsch', messages: de, getPluralCategory: pluralRules.de },
  nl: { nativeName: 'Nederlands', messages: nl, getPluralCategory: pluralRules.nl },
  fr: { nativeName: 'Français', messages: fr, getPluralCategory: pluralRules.fr },
  es: { nativeName: 'Español', messages: es, getPluralCategory: pluralRules.es },
  it: { nativeName: 'Italiano', messages: it, getPluralCategory: pluralRules.it },
  pl: { nativeName: 'Polski', messages: pl, getPluralCategory: pluralRules.pl },
  pt: { nativeName: 'Português', messages: pt, getPluralCategory: pluralRules.pt },
  zh: { nativeName: '简体中文', messages: zh, getPluralCategory: pluralRules.zh },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Without a script subtag, a region such as TW selects Traditional Chinese. */
export function getLanguageTag(language: string): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

/** One entry of the phone's language preference list. */
export interface SystemLocale {
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  measurementSystem: MeasurementSystem | null;
  uses24HourClock: boolean | null;
}

export interface AppLocale {
  language: Language;
  /** The language with the phone's region, which selects number and date formats. */
  languageTag: string;
  /** Null follows the convention of `languageTag`. */
  uses24HourClock: boolean | null;
}

function createLanguageTag(language: Language, regionCode?: string | null): string {
  const baseTag = getLanguageTag(language);
  return regionCode ? `${baseTag}-${regionCode}` : baseTag;
}

/** Chooses `override`, else the first supported language in `systemLocales`, else English. */
export function resolveLocale(
  systemLocales: readonly SystemLocale[],
  override: Language | null,
): AppLocale {
  const [systemLanguage] = systemLocales.flatMap((locale) =>
    LANGUAGE_CODES.filter((code) => code === locale.languageCode),
  );
  const language = override ?? systemLanguage ?? FALLBACK_LANGUAGE;
  const [primaryLocale] = systemLocales;
  return {
    language,
    languageTag: createLanguageTag(language, primaryLocale?.regionCode),
    uses24HourClock: primaryLocale?.uses24HourClock ?? null,
  };
}
