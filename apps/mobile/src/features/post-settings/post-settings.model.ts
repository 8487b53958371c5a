import type { PostSettings } from '@/shared/api/schema.generated';

import { AUTO_LANGUAGE } from './languages';

export type PostPlatform = PostSettings['platform'];

export const PLATFORMS: PostPlatform[] = ['linkedin', 'x'];
export const TONES: PostSettings['tone'][] = [
  'professional',
  'friendly',
  'bold',
  'witty',
  'inspirational',
];
export const STYLES: PostSettings['style'][] = ['story', 'list', 'insight', 'how-to'];
export const LENGTHS: PostSettings['length'][] = ['short', 'medium', 'long'];
export const EMOJI_LEVELS: PostSettings['emoji'][] = ['none', 'few', 'many'];
export const MAX_HASHTAG_COUNT = 5;

/** The lengths, in characters, that the server aims for. */
export const LENGTH_TARGETS: Record<PostPlatform, Record<PostSettings['length'], number>> = {
  linkedin: { short: 300, medium: 800, long: 1500 },
  x: { short: 140, medium: 240, long: 280 },
};

export const DEFAULT_POST_SETTINGS: PostSettings = {
  platform: 'linkedin',
  tone: 'professional',
  style: 'insight',
  length: 'medium',
  emoji: 'none',
  hashtagCount: 2,
  callToAction: false,
  language: AUTO_LANGUAGE,
};

export function getOtherPlatform(platform: PostPlatform): PostPlatform {
  return platform === 'x' ? 'linkedin' : 'x';
}
