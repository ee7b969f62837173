const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Removes the line break opportunities from a value such as "7 h 15 min" or "0–100 %". */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}
