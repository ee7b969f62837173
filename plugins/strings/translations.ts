import { LANGUAGE_CODES, LANGUAGES } from '../../src/i18n/languages';

interface MessageTree {
  [name: string]: string | MessageTree;
}

/** One language's native text, by dotted key such as "runSync.title". */
export interface Translation {
  language: string;
  messages: Record<string, string>;
}

function flattenMessages(tree: MessageTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, node]): [string, string][] =>
    typeof node === 'string' ? [[prefix + name, node]] : flattenMessages(node, `${prefix}${name}.`),
  );
}

export const TRANSLATIONS: Translation[] = LANGUAGE_CODES.map((language) => ({
  language,
  messages: Object.fromEntries(flattenMessages(LANGUAGES[language].messages.native)),
}));
