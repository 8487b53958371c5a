import { z } from 'zod';

import { parseEnvironment } from './parse-environment.js';

const openAiEnvironmentSchema = z.object({
  OPENAI_API_KEY: z.string().trim(),
  OPENAI_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.openai.com/v1'),
  TRANSCRIPTION_MODEL: z.string().default('gpt-transcribe'),
  GENERATION_MODEL: z.string().default('gpt-6-luna'),
});

export interface OpenAiConfig {
  apiKey: string;
  baseUrl: string;
  transcriptionModel: string;
  generationModel: string;
}

export function parseOpenAiConfig(environment: NodeJS.ProcessEnv): OpenAiConfig {
  const variables = parseEnvironment(openAiEnvironmentSchema, environment);
  return {
    apiKey: variables.OPENAI_API_KEY,
    baseUrl: variables.OPENAI_BASE_URL,
    transcriptionModel: variables.TRANSCRIPTION_MODEL,
    generationModel: variables.GENERATION_MODEL,
  };
}
