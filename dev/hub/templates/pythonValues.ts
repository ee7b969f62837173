import { parseDocument, Scalar, visit } from 'yaml';

const CONSTANTS = new Map([
  ['None', null],
  ['True', true],
  ['False', false],
]);

const NUMBER_PATTERN = /^[+-]?(?!0\d)\d+(\.\d*)?$/;

/** Formats `value` as Python's `str` does. Jinja renders an undefined value as nothing. */
export function formatPythonText(value: unknown): string {
  if (value === undefined) return '';
  return typeof value === 'string' ? value : formatPythonLiteral(value);
}

function formatPythonLiteral(value: unknown): string {
  if (value === undefined) return 'Undefined';
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (typeof value === 'string' && !/['\\\n]/.test(value)) return `'${value}'`;
  if (Array.isArray(value)) return `[${value.map(formatPythonLiteral).join(', ')}]`;
  if (typeof value !== 'object') return JSON.stringify(value);

  const items = Object.entries(value).map((entry) => entry.map(formatPythonLiteral).join(': '));
  return `{${items.join(', ')}}`;
}

/**
 * Returns the list, dictionary, number or constant that `text` spells in Python, and otherwise
 * `text`. JSON with `null`, `true` or `false` is not Python, so it stays text.
 */
export function parsePythonLiteral(text: string): unknown {
  if (!/^[[{]/.test(text)) return parseUnquotedValue(text);

  // YAML's flow style has Python's brackets, both of its quotes and its trailing commas.
  const document = parseDocument(text, { schema: 'failsafe', uniqueKeys: false });
  let isLiteral = document.errors.length === 0;
  visit(document, {
    Scalar(_key, scalar) {
      if (scalar.type !== Scalar.PLAIN) return;
      scalar.value = parseUnquotedValue(String(scalar.value));
      if (typeof scalar.value === 'string') isLiteral = false;
    },
  });
  return isLiteral ? document.toJS() : text;
}

function parseUnquotedValue(text: string): unknown {
  if (CONSTANTS.has(text)) return CONSTANTS.get(text);
  return NUMBER_PATTERN.test(text) ? Number(text) : text;
}
