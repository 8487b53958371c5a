import type { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import { ApiError } from '../../platform/http/api-error.js';
import { toProviderError } from '../../platform/provider/openai-client.js';
import type { DraftInput, PostDraft, PostGenerator } from './post-generator.port.js';
import { buildPostPrompt } from './post-prompt.js';

// Bounds the cost of one call, with room for 3,000 characters at one token each.
const MAX_COMPLETION_TOKENS = 4096;

const DRAFT_RESPONSE_FORMAT = zodResponseFormat(
  z.object({ body: z.string(), hashtags: z.array(z.string()) }),
  'post',
);

export class OpenAiPostGenerator implements PostGenerator {
  constructor(
    private readonly client: OpenAI,
    private readonly model: string,
  ) {}

  async generateDraft(input: DraftInput, signal: AbortSignal): Promise<PostDraft> {
    // parse() rejects on truncated or filtered output, invalid JSON and a schema mismatch.
    const completion = await this.client.chat.completions
      .parse(
        {
          model: this.model,
          messages: buildPostPrompt(input),
          response_format: DRAFT_RESPONSE_FORMAT,
          reasoning_effort: 'none',
          max_completion_tokens: MAX_COMPLETION_TOKENS,
          store: false,
        },
        { signal },
      )
      .catch((error: unknown) => {
        throw toProviderError(error);
      });

    const draft = completion.choices[0]?.message.parsed;
    if (!draft) {
      throw new ApiError('provider_failed', 'provider refused or returned no draft');
    }
    return draft;
  }
}
