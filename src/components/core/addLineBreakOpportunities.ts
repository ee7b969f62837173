/** Inserts zero-width spaces, so that a URL or an entity ID wraps at a dot or an underscore. */
export function addLineBreakOpportunities(identifier: string): string {
  return identifier.replace(/[._]/g, '\u200B$&');
}
