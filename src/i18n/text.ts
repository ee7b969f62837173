const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Removes the line break opportunities from a value such as "7 h 15 min" or "0–100 %". */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

/** Inserts zero-width spaces, so that a URL or an entity ID wraps at a dot or an underscore. */
export function addLineBreakOpportunities(identifier: string): string {
  return identifier.replace(/[._]/g, '\u200B$&');
}

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` trimmed, in lower case, and without accents or subscripts: "VO₂" is "vo2". */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '');
  // Only the conversion to upper case expands "ß" to "SS".
  return unaccentedText.toUpperCase().toLowerCase().trim();
}
