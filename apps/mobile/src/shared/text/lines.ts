export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Returns the first line that is not blank. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}
