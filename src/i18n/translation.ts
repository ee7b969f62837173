import { I18n, useMakePlural as createPluralizer } from 'i18n-js';

import { type Language, LANGUAGES } from './languages';
import type { en } from './locales/en';

type Message = string | { other: string };

/** The union of `{ key, text }` over every message in `Tree`, with dotted keys. */
type MessageEntry<Tree, Prefix extends string = ''> = {
  [Name in keyof Tree & string]: Tree[Name] extends Message
    ? { key: `${Prefix}${Name}`; text: Tree[Name] }
    : MessageEntry<Tree[Name], `${Prefix}${Name}.`>;
}[keyof Tree & string];

type MessagesByKey = { [Entry in MessageEntry<typeof en> as Entry['key']]: Entry['text'] };

/** The names in the `{{name}}` placeholders of `Text`. A plural message also needs `count`. */
type PlaceholderName<Text> = Text extends { other: infer PluralText }
  ? 'count' | PlaceholderName<PluralText>
  : Text extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

export type TranslationKey = keyof MessagesByKey;

/** The keys of messages that have no placeholder. */
export type PlainTranslationKey = {
  [Key in TranslationKey]: [PlaceholderName<MessagesByKey[Key]>] extends [never] ? Key : never;
}[TranslationKey];

/** Returns the message for `key`. An unknown key or a missing parameter is a type error. */
export type Translate = <Key extends TranslationKey>(
  key: Key,
  ...parameters: [PlaceholderName<MessagesByKey[Key]>] extends [never]
    ? []
    : [Record<PlaceholderName<MessagesByKey[Key]>, string | number>]
) => string;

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
