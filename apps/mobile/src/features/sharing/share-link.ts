import type { PostPlatform } from '@/features/post-settings/post-settings.model';

const COMPOSE_URLS: Record<PostPlatform, string> = {
  linkedin: 'https://www.linkedin.com/feed/?shareActive=true&text=',
  // intent/post opens a signed-out web view inside X's iOS app.
  x: 'https://x.com/intent/tweet?text=',
};

export function createShareLink(platform: PostPlatform, text: string): string {
  // encodeURIComponent throws on a lone surrogate; URLSearchParams would turn spaces into "+".
  return COMPOSE_URLS[platform] + encodeURIComponent(text.toWellFormed());
}
