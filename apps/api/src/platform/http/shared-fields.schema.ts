import { z } from 'zod';

const MAX_KEYWORD_COUNT = 50;
const MAX_KEYWORD_LENGTH = 60;
const MAX_LANGUAGE_TAG_LENGTH = 35;

function isLanguageTag(value: string): boolean {
  try {
    return new Intl.Locale(value).language.length <= 3;
  } catch {
    return false;
  }
}

export const languageSchema = z
  .string()
  .trim()
  .max(MAX_LANGUAGE_TAG_LENGTH)
  .refine((value) => value === 'auto' || isLanguageTag(value), 'expected "auto" or a BCP-47 tag');

const keywordSchema = z.string().trim().max(MAX_KEYWORD_LENGTH);

export const keywordsSchema = z
  .array(keywordSchema)
  .overwrite((keywords) => keywords.filter((keyword) => keyword !== ''))
  .max(MAX_KEYWORD_COUNT)
  .describe('Names and terms, in the spelling to use.');
