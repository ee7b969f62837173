/** Soft hyphen, zero-width characters, direction marks and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const QUOTE_CHARACTERS = /["'`<>‘’‚“”„«»「」]/g;

/**
 * Cleans a URL, token or ID of what messages, notes and keyboards add to it: quotes, invisible
 * characters, surrounding whitespace and full-width forms.
 */
export function cleanPastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTE_CHARACTERS, '')
    .trim();
}
