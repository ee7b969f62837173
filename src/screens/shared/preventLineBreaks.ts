const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` with no-break spaces, so that "7 h 15 min" or "6:40 PM" stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
