import type { PostPlatform } from '@/features/post-settings/post-settings.model';
import type { GenerateResponse, PostSettings } from '@/shared/api/schema.generated';

const MAX_PREVIOUS_VERSIONS = 10;

export interface PostVersion {
  version: number;
  text: string;
  settings: PostSettings;
  status: 'draft' | 'edited' | 'shared';
  /** Values that the server could not find in what the speaker said, until they are dismissed. */
  unverifiedValues: string[];
}

export interface Post extends PostVersion {
  id: string;
  transcript: string;
  platform: PostPlatform;
  createdAt: string;
  updatedAt: string;
  sharedTo: PostPlatform[];
  /** The most recently replaced version comes first. */
  previousVersions: PostVersion[];
}

function createVersion(
  version: number,
  settings: PostSettings,
  { text, unverifiedValues = [] }: GenerateResponse,
): PostVersion {
  return { version, text, settings, status: 'draft', unverifiedValues };
}

export function createPost(
  { id, transcript, settings }: Pick<Post, 'id' | 'transcript' | 'settings'>,
  generation: GenerateResponse,
): Post {
  const now = new Date().toISOString();
  return {
    ...createVersion(1, settings, generation),
    id,
    transcript,
    platform: settings.platform,
    createdAt: now,
    updatedAt: now,
    sharedTo: [],
    previousVersions: [],
  };
}

export function applyEdit(post: Post, text: string): Post {
  if (text === post.text) {
    return post;
  }
  return { ...post, text, status: post.status === 'draft' ? 'edited' : post.status };
}

export function markShared(post: Post, platform: PostPlatform): Post {
  return { ...post, status: 'shared', sharedTo: [...new Set([...post.sharedTo, platform])] };
}

/** Makes `next` the current version and keeps the one that it replaces. */
export function switchVersion(post: Post, next: PostVersion): Post {
  if (next.version === post.version) {
    return post;
  }
  const { version, text, settings, status, unverifiedValues } = post;
  const previousVersions = [
    { version, text, settings, status, unverifiedValues },
    ...post.previousVersions.filter((previous) => previous.version !== next.version),
  ].slice(0, MAX_PREVIOUS_VERSIONS);
  return { ...post, ...next, platform: next.settings.platform, previousVersions };
}

export function addVersion(post: Post, settings: PostSettings, generation: GenerateResponse): Post {
  // After a restore, the highest number belongs to a previous version.
  const highestNumber = Math.max(...[post, ...post.previousVersions].map(({ version }) => version));
  return switchVersion(post, createVersion(highestNumber + 1, settings, generation));
}

export function dismissUnverifiedValue(post: Post, value: string): Post {
  return { ...post, unverifiedValues: post.unverifiedValues.filter((other) => other !== value) };
}
