import type { GenerateRequest } from './generation.schema.js';
import { formatPost } from './post-draft.js';
import type { PostDraft } from './post-generator.port.js';
import { isGraphemeBoundary, measurePostLength } from './post-length.js';

const SENTENCE_SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });

// The segmenter also breaks after each of these, where the sentence continues.
const UNFINISHED_ENDINGS = [
  /[,;:、，：]$/, // A line that leads into the next
  /(?:^|\n)\d+\.$/, // A list number
  /\b(?:am|im|vom|zum|der|den|dem) \d{1,2}\.$/i, // A German ordinal
  /(?:^|[\s.])\p{Lu}\.$/u, // An initial, or "U.S."
  /\b(?:Mrs?|Ms|Dra?|Prof|Sra?|St|vs|ca|bzw|e\.g|i\.e)\.$/, // An abbreviation
];

/** Returns `body` up to the end of each of its sentences, shortest first. */
function listSentencePrefixes(body: string): string[] {
  return Array.from(SENTENCE_SEGMENTER.segment(body))
    .map(({ index, segment }) => body.slice(0, index + segment.length).trimEnd())
    .filter((prefix) => isGraphemeBoundary(body, prefix.length))
    .filter((prefix) => !UNFINISHED_ENDINGS.some((ending) => ending.test(prefix)));
}

/** Drops hashtags, then closing sentences, until the post fits. Undefined if no sentence fits. */
export function shortenDraft(
  { body, hashtags }: PostDraft,
  { settings, charLimit }: GenerateRequest,
): PostDraft | undefined {
  const isWithinLimit = (text: string): boolean =>
    measurePostLength(text, settings.platform) <= charLimit;

  for (let hashtagCount = hashtags.length; hashtagCount >= 0; hashtagCount -= 1) {
    const draft = { body, hashtags: hashtags.slice(0, hashtagCount) };
    if (isWithinLimit(formatPost(draft))) {
      return draft;
    }
  }

  let longestDraft: PostDraft | undefined;
  for (const prefix of listSentencePrefixes(body)) {
    if (!isWithinLimit(prefix)) {
      break;
    }
    longestDraft = { body: prefix, hashtags: [] };
  }
  return longestDraft;
}
