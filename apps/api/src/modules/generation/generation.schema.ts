import { z } from 'zod';

import { keywordsSchema, languageSchema } from '../../platform/http/shared-fields.schema.js';

const postSettingsSchema = z
  .object({
    platform: z.enum(['linkedin', 'x']),
    tone: z.enum(['professional', 'friendly', 'bold', 'witty', 'inspirational']),
    style: z.enum(['story', 'list', 'insight', 'how-to']),
    length: z.enum(['short', 'medium', 'long']),
    emoji: z.enum(['none', 'few', 'many']),
    hashtagCount: z.int().min(0).max(5),
    callToAction: z.boolean(),
    language: languageSchema.describe(
      'The language of the post: "auto" to match the speech, or a BCP-47 tag.',
    ),
  })
  .meta({ id: 'PostSettings' });

const writingProfileSchema = z
  .object({
    keywords: keywordsSchema,
    samplePosts: z
      .array(z.string().trim().max(3000))
      .max(3)
      .describe('Posts by the speaker, used for style only.'),
    guidelines: z.string().trim().max(500).describe('Standing instructions for every post.'),
  })
  .partial()
  .meta({ id: 'WritingProfile' });

export const generateRequestSchema = z
  .object({
    transcript: z.string().trim().min(1).max(20_000),
    settings: postSettingsSchema,
    charLimit: z
      .int32()
      .min(1)
      .describe("The maximum length in graphemes and, for X, also by X's weighted count."),
    instruction: z.string().trim().max(500).optional().describe('What to change.'),
    currentText: z
      .string()
      .trim()
      .max(10_000)
      .optional()
      .describe("The post to revise or replace, including the speaker's edits."),
    writingProfile: writingProfileSchema.optional(),
  })
  .meta({ id: 'GenerateRequest' });

export const generateResponseSchema = z
  .object({
    text: z.string().describe('Plain text within charLimit, with any hashtags on its last line.'),
    unverifiedValues: z
      .array(z.string())
      .optional()
      .describe(
        'Numbers, URLs and @handles that the speaker did not give, each an exact substring of text. Absent when there are none.',
      ),
  })
  .meta({ id: 'GenerateResponse' });

export type PostSettings = z.infer<typeof postSettingsSchema>;
export type GenerateRequest = z.infer<typeof generateRequestSchema>;
export type GenerateResponse = z.infer<typeof generateResponseSchema>;
