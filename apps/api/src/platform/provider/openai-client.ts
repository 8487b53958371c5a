import { APIError, OpenAI } from 'openai';

import type { OpenAiConfig } from '../config/openai.config.js';
import { ApiError } from '../http/api-error.js';

export function createOpenAiClient({ apiKey, baseUrl }: OpenAiConfig): OpenAI {
  return new OpenAI({
    apiKey,
    baseURL: baseUrl,
    // The app offers Retry; automatic retries would multiply the cost that the quota bounds.
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints request bodies.
    logLevel: 'off',
    // To be able to follow a redirect, fetch keeps a copy of every upload.
    fetchOptions: { redirect: 'error' },
  });
}

/** Keeps the provider's message, which may quote the prompt or the key, out of the response. */
export function toProviderError(error: unknown): ApiError {
  const status: unknown = error instanceof APIError ? error.status : undefined;
  const message =
    typeof status === 'number' ? `provider returned status ${status}` : 'provider request failed';
  return new ApiError('provider_failed', message, { cause: error });
}
