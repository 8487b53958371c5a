export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Puts `text` on one line, with single spaces and none at either end. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the first line that is not blank. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}
