import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';

interface MessageTree {
  [name: string]: string | MessageTree;
}

type PluralMessage = Record<string, string> & { other: string };
type Message = string | PluralMessage;

const SOFT_HYPHEN = '\u00AD';
const MAX_TAB_LABEL_LENGTH = 10;

function isMessage(node: string | MessageTree): node is Message {
  return typeof node === 'string' || 'other' in node;
}

function flattenMessages(tree: MessageTree, prefix = ''): { key: string; message: Message }[] {
  return Object.entries(tree).flatMap(([name, node]) =>
    isMessage(node)
      ? [{ key: prefix + name, message: node }]
      : flattenMessages(node, `${prefix}${name}.`),
  );
}

function getMessages(language: Language) {
  return flattenMessages(LANGUAGES[language].messages);
}

function getKeys(language: Language) {
  return getMessages(language)
    .map(({ key }) => key)
    .sort();
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{+\w+\}+/g))].sort().join();
}

function getPlaceholdersByKey(language: Language) {
  const entries = getMessages(language).map(({ key, message }) => [
    key,
    listPlaceholders(typeof message === 'string' ? message : message.other),
  ]);
  return Object.fromEntries(entries);
}

function getPluralMessages(language: Language) {
  return getMessages(language).flatMap(({ message }) =>
    typeof message === 'string' ? [] : [message],
  );
}

function hasConsistentPlaceholders(message: PluralMessage) {
  return Object.entries(message).every(([category, text]) => {
    // A singular form may omit the count: "Your binding is paused".
    const optionalPlaceholder = category === 'one' ? '{{count}}' : '';
    return (
      listPlaceholders(text + optionalPlaceholder) ===
      listPlaceholders(message.other + optionalPlaceholder)
    );
  });
}

it('offers nine languages', () => {
  expect(LANGUAGE_CODES).toEqual(['en', 'de', 'nl', 'fr', 'es', 'it', 'pl', 'pt', 'zh']);
});

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('the %s translation', (language) => {
  it('has exactly the English keys', () => {
    expect(getKeys(language)).toEqual(getKeys('en'));
  });

  it('has exactly the English placeholders', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });
});

describe.each(LANGUAGE_CODES)('the %s messages', (language) => {
  const {
    metric,
    hubEntity,
    hubDashboard,
    hubError,
    automations,
    replies,
    native,
    shortcuts,
    watch,
    navigation,
  } = LANGUAGES[language].messages;

  it('have every CLDR plural category', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const incompleteMessages = getPluralMessages(language).filter((message) =>
      pluralCategories.some((category) => !message[category]),
    );

    expect(incompleteMessages).toEqual([]);
  });

  it('have the same placeholders in every plural form', () => {
    expect(
      getPluralMessages(language).filter((message) => !hasConsistentPlaceholders(message)),
    ).toEqual([]);
  });

  it('have 12 distinct Siri phrases', () => {
    const phrases = flattenMessages(native)
      .filter(({ key }) => key.includes('.phrases.'))
      .map(({ message }) => message);

    expect(new Set(phrases).size).toBe(12);
  });

  it('have tab labels that fit the tab bar', () => {
    const labels = Object.values(navigation.tabs);

    expect(labels.filter((label) => label.length > MAX_TAB_LABEL_LENGTH)).toEqual([]);
  });

  it('have no soft hyphen in text for the hub, Siri or native code', () => {
    const { metricNames, metricSynonyms, actions } = shortcuts;
    const { viewTitle, boundTile } = hubDashboard;
    const hubMessages = [metric, hubEntity, hubError, viewTitle, boundTile, automations];
    const nativeMessages = [native, replies, metricNames, metricSynonyms, actions, watch.face];

    expect(JSON.stringify([hubMessages, nativeMessages])).not.toContain(SOFT_HYPHEN);
  });
});
