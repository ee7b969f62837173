import type { Localizer } from '@/i18n/localizer';

/** Spaces and apostrophes separate thousands in French, Swiss and Nordic usage. */
const IGNORED_CHARACTERS = /[\s'’]/g;
const MINUS_SIGNS = /[−–—]/g;
const PLAIN_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
/** "1,234.5", "1.234,5" or "1,234,567". The first group is the thousands separator. */
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;
/** "1,234" is 1234 or 1.234, depending on what the user means by the separator. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SEPARATOR_PATTERN = /[.,]/;
const EXAMPLE_VALUE = 72.5;

type ParseResult = { value: number } | { errorMessage: string };

function getDecimalSeparator({ formatNumber }: Localizer): string {
  return formatNumber(EXAMPLE_VALUE).includes(',') ? ',' : '.';
}

/** Formats `value` for an input, so that `parseDecimalText` returns exactly `value`. */
export function formatDecimalText(value: number, localizer: Localizer): string {
  return String(value).replace('.', getDecimalSeparator(localizer));
}

/** Parses a typed number. A point and a comma are both decimal separators, in every locale. */
export function parseDecimalText(typedText: string, localizer: Localizer): ParseResult {
  const { translate } = localizer;
  const decimalSeparator = getDecimalSeparator(localizer);
  // NFKC converts the full-width digits of Japanese and Chinese keyboards.
  const text = typedText
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(MINUS_SIGNS, '-');

  if (AMBIGUOUS_PATTERN.test(text) && !text.includes(decimalSeparator)) {
    const whole = text.replace(SEPARATOR_PATTERN, '');
    const decimal = text.replace(SEPARATOR_PATTERN, decimalSeparator);
    return { errorMessage: translate('bindings.error.ambiguousNumber', { whole, decimal }) };
  }
  if (PLAIN_PATTERN.test(text)) return { value: Number(text.replace(',', '.')) };

  const thousandsSeparator = GROUPED_PATTERN.exec(text)?.[1];
  if (thousandsSeparator) {
    return { value: Number(text.replaceAll(thousandsSeparator, '').replace(',', '.')) };
  }
  return { errorMessage: translate('bindings.error.notANumber', { example: EXAMPLE_VALUE }) };
}
