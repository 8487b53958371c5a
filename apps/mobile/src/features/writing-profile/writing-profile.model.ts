import { FIELD_LIMITS } from '@/shared/api/field-limits';
import type { WritingProfile } from '@/shared/api/schema.generated';
import { collapseWhitespace, isBlank } from '@/shared/text/lines';

import type { WritingProfileState } from './writing-profile.slice';

// Latin, Chinese, Japanese and Arabic commas, and line breaks.
const KEYWORD_SEPARATOR = /[,，、،\r\n]/;

export type KeywordError = 'too-long' | 'too-many';

export function getSamplePosts(profile: WritingProfileState): string[] {
  return profile.samplePosts.filter((text) => !isBlank(text));
}

/** Returns undefined when the user has entered nothing. */
export function toRequestProfile(profile: WritingProfileState): WritingProfile | undefined {
  const { keywords } = profile;
  const samplePosts = getSamplePosts(profile);
  const guidelines = profile.guidelines.trim();
  const isEmpty = keywords.length === 0 && samplePosts.length === 0 && guidelines === '';
  return isEmpty ? undefined : { keywords, samplePosts, guidelines };
}

/** Adds the terms in `input`. A term that differs only in case replaces the earlier spelling. */
export function mergeKeywords(keywords: string[], input: string): string[] {
  const terms = input
    .split(KEYWORD_SEPARATOR)
    .map(collapseWhitespace)
    .filter((term) => term !== '');
  const termsByLowerCase = new Map(
    [...keywords, ...terms].map((term) => [term.toLowerCase(), term]),
  );
  return [...termsByLowerCase.values()];
}

export function findKeywordError(keywords: string[]): KeywordError | null {
  if (keywords.some((keyword) => keyword.length > FIELD_LIMITS.keywordLength)) {
    return 'too-long';
  }
  return keywords.length > FIELD_LIMITS.keywordCount ? 'too-many' : null;
}
