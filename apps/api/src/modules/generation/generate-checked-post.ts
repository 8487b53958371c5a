import { ApiError } from '../../platform/http/api-error.js';
import type { GenerateRequest, GenerateResponse } from './generation.schema.js';
import { formatPost, normalizeDraft } from './post-draft.js';
import type { DraftInput, PostDraft, PostGenerator } from './post-generator.port.js';
import { shortenDraft } from './shorten-draft.js';
import { getSourceText } from './source-text.js';
import { findUnverifiedValues } from './unverified-values.js';
import { findViolations } from './violations.js';

async function requestDraft(
  generator: PostGenerator,
  input: DraftInput,
  signal: AbortSignal,
): Promise<PostDraft> {
  const draft = normalizeDraft(await generator.generateDraft(input, signal), input.request);
  if (draft.body === '') {
    throw new ApiError('provider_failed', 'provider returned an empty body');
  }
  return draft;
}

function finalizeDraft(draft: PostDraft, request: GenerateRequest): GenerateResponse {
  const shortenedDraft = shortenDraft(draft, request);
  if (!shortenedDraft) {
    throw new ApiError(
      'provider_failed',
      `no sentence of the draft fits charLimit ${request.charLimit}`,
    );
  }

  const text = formatPost(shortenedDraft);
  const unverifiedValues = findUnverifiedValues(shortenedDraft.body, getSourceText(request));
  return unverifiedValues.length > 0 ? { text, unverifiedValues } : { text };
}

/** Makes one provider call, and a second only if the first draft has violations. */
export async function generateCheckedPost(
  generator: PostGenerator,
  request: GenerateRequest,
  signal: AbortSignal,
): Promise<GenerateResponse> {
  const draft = await requestDraft(generator, { request }, signal);
  const violations = findViolations(draft, request);
  if (violations.length === 0) {
    return { text: formatPost(draft) };
  }

  try {
    const rejection = { draft, violations };
    return finalizeDraft(await requestDraft(generator, { request, rejection }, signal), request);
  } catch (error) {
    if (signal.aborted || !(error instanceof ApiError)) {
      throw error;
    }
    // The repair failed, but the first draft can still be shortened and its values reported.
    return finalizeDraft(draft, request);
  }
}
