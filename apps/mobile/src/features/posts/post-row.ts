import { PLATFORMS } from '@/features/post-settings/post-settings.model';

import type { Post } from './post.model';

/** Each row carries its own version, because rows are written one at a time. */
const SCHEMA_VERSION = 1;
const STRING_FIELDS = ['id', 'transcript', 'text', 'status', 'createdAt', 'updatedAt'];

type OptionalField = 'previousVersions' | 'unverifiedValues';
type StoredPost = Omit<Post, OptionalField> & Partial<Pick<Post, OptionalField>>;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function hasPlatform(value: unknown): boolean {
  return isRecord(value) && PLATFORMS.some((platform) => platform === value.platform);
}

function isStoredPost(value: unknown): value is StoredPost {
  return (
    isRecord(value) &&
    STRING_FIELDS.every((field) => typeof value[field] === 'string') &&
    !Number.isNaN(Date.parse(String(value.createdAt))) &&
    typeof value.version === 'number' &&
    hasPlatform(value) &&
    hasPlatform(value.settings) &&
    [value.sharedTo, value.previousVersions ?? [], value.unverifiedValues ?? []].every(
      Array.isArray,
    )
  );
}

export function serializePostRow(post: Post): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, post });
}

/** Returns null for a corrupt row, or one that a newer release wrote. */
export function parsePostRow(json: string): Post | null {
  let row: unknown;
  try {
    row = JSON.parse(json);
  } catch {
    return null;
  }
  if (!isRecord(row) || row.schemaVersion !== SCHEMA_VERSION || !isStoredPost(row.post)) {
    return null;
  }
  const { previousVersions, unverifiedValues } = row.post;
  return {
    ...row.post,
    previousVersions: previousVersions ?? [],
    unverifiedValues: unverifiedValues ?? [],
  };
}
