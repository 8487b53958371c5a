import { splitGraphemes } from 'unicode-segmenter/grapheme';

const WHOLE_SENTENCES_PATTERN = /^.*(?:[.!?؟](?=\s)|[。！？])/s;

/** Cuts `text` to `maxLength` code units: after a sentence if possible, never within a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length > maxLength) {
      return WHOLE_SENTENCES_PATTERN.exec(prefix)?.[0] ?? prefix;
    }
    prefix += grapheme;
  }
  return text;
}
