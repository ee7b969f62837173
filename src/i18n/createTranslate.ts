import { I18n, useMakePlural as createPluralizer } from 'i18n-js';

import { type Language, LANGUAGES } from './languages';
import type { Translate } from './Translate';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/** `formatNumber` formats numeric parameters. */
export function createTranslate(
  language: Language,
  formatNumber: (value: number) => string,
): Translate {
  const { messages, getPluralCategory } = LANGUAGES[language];
  const i18n = new I18n({ [language]: messages }, { locale: language });
  i18n.pluralization.register(language, createPluralizer({ pluralizer: getPluralCategory }));

  // The default substitutes one placeholder at a time, and so expands "{{…}}" in a user's text.
  i18n.interpolate = (_i18n, message, parameters: Record<string, unknown>) =>
    message.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
      const value = parameters[name];
      return typeof value === 'number' ? formatNumber(value) : String(value);
    });

  return (key, ...[parameters]) => i18n.t(key, parameters);
}
