import type { GenerateRequest, GenerateResponse } from './generation.schema.js';
import type { PostGenerator } from './post-generator.port.js';

export async function generateCheckedPost(
  generator: PostGenerator,
  request: GenerateRequest,
  signal: AbortSignal,
): Promise<GenerateResponse> {
  const { body, hashtags } = await generator.generateDraft({ request }, signal);
  return { text: `${body}\n\n${hashtags.map((hashtag) => `#${hashtag}`).join(' ')}`.trim() };
}
