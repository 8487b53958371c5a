import { splitGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE_LINE_COUNT = 3;
/** About this many Latin characters fit on one line of LinkedIn's feed on a phone. */
const LINE_WIDTH = 47;
const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7a3\uff01-\uff60]|\p{Emoji_Presentation}/u;
const UNFINISHED_WORD_PATTERN = / \S{1,20}$/;

interface FeedOpening {
  text: string;
  isTruncated: boolean;
}

/** Estimates the part of a post that LinkedIn shows before "…more". A blank line counts. */
export function getFeedOpening(postText: string): FeedOpening {
  let text = '';
  let lineCount = 1;
  let column = 0;
  for (const grapheme of splitGraphemes(postText.trim())) {
    const isLineBreak = grapheme.includes('\n');
    const width = WIDE_CHARACTER_PATTERN.test(grapheme) ? 2 : 1;
    column += width;
    if (isLineBreak || column > LINE_WIDTH) {
      lineCount += 1;
      column = isLineBreak ? 0 : width;
    }
    if (lineCount > VISIBLE_LINE_COUNT) {
      const wholeWords = /\s/.test(grapheme) ? text : text.replace(UNFINISHED_WORD_PATTERN, '');
      return { text: wholeWords.trimEnd(), isTruncated: true };
    }
    text += grapheme;
  }
  return { text, isTruncated: false };
}
