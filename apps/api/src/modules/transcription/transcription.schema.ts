import { z } from 'zod';

import { keywordsSchema, languageSchema } from '../../platform/http/shared-fields.schema.js';

export const MAX_AUDIO_BYTES = 6 * 1024 * 1024;
// The app stops at 300 s; the margin covers a recorder that stops late.
export const MAX_AUDIO_DURATION_SECONDS = 330;

export const transcribeRequestSchema = z
  .object({
    // Declared for the OpenAPI file only: multer takes the file out of the body before validation.
    audio: z.unknown().optional().meta({
      type: 'string',
      format: 'binary',
      description: 'An m4a file of at most 6 MB and 330 s.',
    }),
    language: languageSchema.optional().describe('The spoken language: "auto" or a BCP-47 tag.'),
    // A multipart field that occurs once is parsed as a string, not as an array.
    keywords: z
      .preprocess((value) => (typeof value === 'string' ? [value] : value), keywordsSchema)
      .optional(),
  })
  .meta({ id: 'TranscribeRequest', required: ['audio'] });

export const transcribeResponseSchema = z
  .object({ text: z.string().describe('Empty when the recording holds no speech.') })
  .meta({ id: 'TranscribeResponse' });

export type TranscribeRequest = z.infer<typeof transcribeRequestSchema>;
export type TranscribeResponse = z.infer<typeof transcribeResponseSchema>;
