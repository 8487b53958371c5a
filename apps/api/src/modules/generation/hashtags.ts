import type { PostDraft } from './post-generator.port.js';

// A hashtag needs a letter, so `#1` is none; it starts a word, so `C#` and `/#pricing` are none.
const HASHTAG = String.raw`(?<![\p{L}\p{N}/&])#[\p{N}_]*\p{L}[\p{L}\p{M}\p{N}_\u200C]*`;
const HASHTAG_PATTERN = new RegExp(HASHTAG, 'gu');
// Hashtags that follow the last sentence, as opposed to one that is its last word.
const CLOSING_HASHTAGS_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{N},] )(?:${HASHTAG}\s*)+$`,
  'u',
);
// Marks are valid, except the variation selectors and the keycap that emoji leave behind.
const INVALID_CHARACTER_PATTERN = /[^\p{L}\p{M}\p{N}_\u200C]|\p{VS}|\p{Me}/gu;

/** Moves the hashtags that end `text` out of it. */
export function splitClosingHashtags(text: string): PostDraft {
  const closingHashtags = CLOSING_HASHTAGS_PATTERN.exec(text);
  return {
    body: text.slice(0, closingHashtags?.index).trimEnd(),
    hashtags: closingHashtags?.[0].match(HASHTAG_PATTERN) ?? [],
  };
}

/** Turns hashtags within sentences into words, except the speaker's own, such as `#general`. */
export function unmarkInlineHashtags(body: string, sourceText: string): string {
  return body.replaceAll(HASHTAG_PATTERN, (hashtag) =>
    sourceText.includes(hashtag) ? hashtag : hashtag.slice(1),
  );
}

/** Returns at most `maxCount` valid hashtags that differ in more than case, each without `#`. */
export function selectHashtags(candidates: string[], maxCount: number): string[] {
  const hashtags = candidates
    .map((candidate) => candidate.normalize().replaceAll(INVALID_CHARACTER_PATTERN, ''))
    .filter((hashtag) => /\p{L}/u.test(hashtag));
  const lowerCaseHashtags = hashtags.map((hashtag) => hashtag.toLowerCase());

  return hashtags
    .filter((hashtag, index) => lowerCaseHashtags.indexOf(hashtag.toLowerCase()) === index)
    .slice(0, maxCount);
}
