import { en as getEnglishPluralCategory } from 'make-plural';

import { en } from './locales/en';

export const LANGUAGES = {
  en: { nativeName: 'English', messages: en, getPluralCategory: getEnglishPluralCategory },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const FALLBACK_LANGUAGE: Language = 'en';
