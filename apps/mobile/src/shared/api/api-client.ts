import ky, { isHTTPError, isTimeoutError, type Options } from 'ky';

import { isOffline } from '@/shared/infra/network-status';

import type {
  GenerateRequest,
  GenerateResponse,
  paths,
  TranscribeRequest,
  TranscribeResponse,
} from './schema.generated';

const TRANSCRIPTION_TIMEOUT_MS = 60_000;
const GENERATION_TIMEOUT_MS = 45_000;

type TranscriptionInput = Omit<TranscribeRequest, 'audio'> & { audio: Blob };

export type FailureReason = 'offline' | 'timeout' | 'rate-limited' | 'error';

export interface ApiClient {
  transcribeAudio(input: TranscriptionInput, signal: AbortSignal): Promise<TranscribeResponse>;
  generatePost(request: GenerateRequest, signal: AbortSignal): Promise<GenerateResponse>;
}

class OfflineError extends Error {}

function createTranscriptionForm({ audio, language, keywords }: TranscriptionInput): FormData {
  const form = new FormData();
  if (language) {
    form.append('language', language);
  }
  keywords?.forEach((keyword) => form.append('keywords', keyword));
  form.append('audio', audio);
  return form;
}

export function createApiClient(apiUrl: string): ApiClient {
  const client = ky.create({ prefix: apiUrl, retry: 0, credentials: 'omit' });

  async function postRequest<Body extends { text: string }>(
    path: keyof paths,
    timeoutMs: number,
    options: Options & { signal: AbortSignal },
  ): Promise<Body> {
    if (await isOffline()) {
      throw new OfflineError(`POST ${path} was not sent: the device is offline`);
    }
    // timeout applies to the headers and again to the body; totalTimeout bounds their sum.
    const body = await client
      .post(path, { ...options, timeout: timeoutMs, totalTimeout: timeoutMs })
      .json<Body>();
    options.signal.throwIfAborted();
    if (typeof body.text !== 'string') {
      throw new TypeError(`POST ${path} returned text of type ${typeof body.text}`);
    }
    return body;
  }

  return {
    transcribeAudio: (input, signal) =>
      postRequest('/transcribe', TRANSCRIPTION_TIMEOUT_MS, {
        body: createTranscriptionForm(input),
        signal,
      }),
    generatePost: (request, signal) =>
      postRequest('/generate', GENERATION_TIMEOUT_MS, { json: request, signal }),
  };
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof OfflineError) {
    return 'offline';
  }
  const status = isHTTPError(error) ? error.response.status : null;
  if (isTimeoutError(error) || status === 504) {
    return 'timeout';
  }
  return status === 429 ? 'rate-limited' : 'error';
}
