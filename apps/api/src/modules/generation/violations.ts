import type { GenerateRequest } from './generation.schema.js';
import { formatPost } from './post-draft.js';
import type { PostDraft, Violation } from './post-generator.port.js';
import { measurePostLength } from './post-length.js';
import { getSourceText } from './source-text.js';
import { findUnverifiedValues } from './unverified-values.js';

function removeHashtagLine(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(/\n#.*$/, '')
    .trimEnd();
}

/** Lists the faults of a normalized draft that only rewriting can repair. */
export function findViolations(draft: PostDraft, request: GenerateRequest): Violation[] {
  const { settings, charLimit, currentText } = request;
  const violations: Violation[] = [];

  const length = measurePostLength(formatPost(draft), settings.platform);
  if (length > charLimit) {
    violations.push({ type: 'over-limit', length, charLimit });
  }

  const values = findUnverifiedValues(draft.body, getSourceText(request));
  if (values.length > 0) {
    violations.push({ type: 'unverified-values', values });
  }

  // New hashtags alone do not make a new version.
  if (currentText && draft.body === removeHashtagLine(currentText)) {
    violations.push({ type: 'unchanged' });
  }
  return violations;
}
