const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` trimmed, in lower case, and without accents or subscripts: "VO₂" is "vo2". */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '');
  // Only the conversion to upper case expands "ß" to "SS".
  return unaccentedText.toUpperCase().toLowerCase().trim();
}
