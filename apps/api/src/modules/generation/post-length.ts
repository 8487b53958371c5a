import twitterText from 'twitter-text';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { PostSettings } from './generation.schema.js';

const LENGTH_TARGETS = {
  linkedin: { short: 300, medium: 800, long: 1500 },
  x: { short: 140, medium: 240, long: 280 },
} satisfies Record<PostSettings['platform'], Record<PostSettings['length'], number>>;

const GRAPHEME_SEGMENTER = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function getLengthTarget({ platform, length }: PostSettings, charLimit: number): number {
  return Math.min(LENGTH_TARGETS[platform][length], charLimit);
}

export function isGraphemeBoundary(text: string, index: number): boolean {
  return (
    index === text.length || GRAPHEME_SEGMENTER.segment(text).containing(index)?.index === index
  );
}

/** The grapheme count or, for X, its own count if higher: emoji and CJK weigh 2, and a URL 23. */
export function measurePostLength(text: string, platform: PostSettings['platform']): number {
  // The app's counter uses the same library, so the two agree whatever Node's Unicode version.
  const graphemeCount = countGraphemes(text);
  return platform === 'x'
    ? Math.max(graphemeCount, twitterText.parseTweet(text).weightedLength)
    : graphemeCount;
}
