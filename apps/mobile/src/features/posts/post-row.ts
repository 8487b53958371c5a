import { PLATFORMS } from '@/features/post-settings/post-settings.model';

import type { Post } from './post.model';

/** Each row carries its own version, because rows are written one at a time. */
const SCHEMA_VERSION = 1;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isPlatform(value: unknown): boolean {
  return PLATFORMS.some((platform) => platform === value);
}

function isPost(value: Partial<Record<keyof Post, unknown>>): value is Post {
  return (
    typeof value.id === 'string' &&
    typeof value.transcript === 'string' &&
    typeof value.text === 'string' &&
    typeof value.status === 'string' &&
    typeof value.version === 'number' &&
    typeof value.updatedAt === 'string' &&
    typeof value.createdAt === 'string' &&
    !Number.isNaN(Date.parse(value.createdAt)) &&
    isPlatform(value.platform) &&
    isRecord(value.settings) &&
    isPlatform(value.settings.platform) &&
    Array.isArray(value.sharedTo) &&
    Array.isArray(value.previousVersions) &&
    Array.isArray(value.unverifiedValues)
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
  if (!isRecord(row) || row.schemaVersion !== SCHEMA_VERSION || !isRecord(row.post)) {
    return null;
  }
  // These two fields are optional in a row.
  row.post.previousVersions ??= [];
  row.post.unverifiedValues ??= [];
  return isPost(row.post) ? row.post : null;
}
