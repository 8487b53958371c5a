// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;

/** Characters that people type in a plainer form, but that Unicode does not decompose. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents and character width. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character] ?? character);
}
