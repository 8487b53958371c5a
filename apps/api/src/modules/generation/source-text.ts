import type { GenerateRequest } from './generation.schema.js';

/** Everything that the speaker gave for this post, except sample posts, which are style only. */
export function getSourceText({
  transcript,
  instruction,
  currentText,
  writingProfile = {},
}: GenerateRequest): string {
  const { guidelines, keywords = [] } = writingProfile;
  return [transcript, instruction, currentText, guidelines, ...keywords].join('\n');
}
