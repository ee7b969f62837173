import type { MeasurementSystem } from '@/metrics/units';

import { FALLBACK_LANGUAGE, getLanguageTag, type Language, LANGUAGE_CODES } from './languages';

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
