import { generateCheckedPost } from '../src/modules/generation/generate-checked-post.js';
import { splitClosingHashtags } from '../src/modules/generation/hashtags.js';
import type { PostGenerator } from '../src/modules/generation/post-generator.port.js';
import { measurePostLength } from '../src/modules/generation/post-length.js';
import { MAX_OPENING_LENGTH, STOCK_PHRASES } from '../src/modules/generation/post-prompt.js';
import { findViolations } from '../src/modules/generation/violations.js';
import { GENERATION_TIMEOUT_MS } from '../src/platform/config/server.config.js';
import { buildGenerateRequest } from '../test/support/requests.js';
import type { EvaluationCase } from './evaluation-case.js';

const STOCK_CONTRAST_PATTERN = /\b(?:it's not|isn't) [^.\n]+[,.;—]\s*it's /;

interface CaseResult {
  text: string;
  failures: string[];
  callCount: number;
}

function listFailures(text: string, evaluationCase: EvaluationCase): string[] {
  const { required, forbidden = [], maxLength = Infinity } = evaluationCase;
  const request = buildGenerateRequest(evaluationCase);
  const { platform, hashtagCount, callToAction } = request.settings;
  const draft = splitClosingHashtags(text);
  const [opening = ''] = draft.body.split(/\n|(?<=[.?!] |[。？！])/);
  const comparableText = text.toLowerCase().replaceAll('’', "'");

  return [
    ...findViolations(draft, request).map((violation) => JSON.stringify(violation)),
    ...required.filter((pattern) => !pattern.test(text)).map((pattern) => `lacks ${pattern}`),
    ...forbidden.filter((pattern) => pattern.test(text)).map((pattern) => `matches ${pattern}`),
    ...STOCK_PHRASES.filter((phrase) => comparableText.includes(phrase.toLowerCase())).map(
      (phrase) => `uses "${phrase}"`,
    ),
    STOCK_CONTRAST_PATTERN.test(comparableText) && `uses "It's not X, it's Y"`,
    measurePostLength(opening, platform) > MAX_OPENING_LENGTH &&
      `opening exceeds ${MAX_OPENING_LENGTH} characters`,
    measurePostLength(text, platform) > maxLength && `exceeds maxLength ${maxLength}`,
    draft.hashtags.length !== hashtagCount &&
      `has ${draft.hashtags.length} of ${hashtagCount} hashtags`,
    callToAction && !/[?？؟]\P{L}*$/u.test(draft.body) && 'does not end with a question',
  ].filter((failure) => failure !== false);
}

/** Runs one case through the server's generation steps, and checks the resulting post. */
export async function evaluateCase(
  generator: PostGenerator,
  evaluationCase: EvaluationCase,
): Promise<CaseResult> {
  let callCount = 0;
  const countingGenerator: PostGenerator = {
    generateDraft: (input, signal) => {
      callCount += 1;
      return generator.generateDraft(input, signal);
    },
  };

  try {
    const request = buildGenerateRequest(evaluationCase);
    const { text } = await generateCheckedPost(
      countingGenerator,
      request,
      AbortSignal.timeout(GENERATION_TIMEOUT_MS),
    );
    return { text, failures: listFailures(text, evaluationCase), callCount };
  } catch (error) {
    return { text: '', failures: [String(error)], callCount };
  }
}
