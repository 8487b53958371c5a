import type { ProviderAdapters } from './app.module.js';
import { OpenAiPostGenerator } from './modules/generation/openai-post-generator.js';
import { OpenAiTranscriber } from './modules/transcription/openai-transcriber.js';
import type { OpenAiConfig } from './platform/config/openai.config.js';
import { createOpenAiClient } from './platform/provider/openai-client.js';

export function createOpenAiAdapters(config: OpenAiConfig): ProviderAdapters {
  const client = createOpenAiClient(config);
  return {
    transcriber: new OpenAiTranscriber(client, config.transcriptionModel),
    postGenerator: new OpenAiPostGenerator(client, config.generationModel),
  };
}
