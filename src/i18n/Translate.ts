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
