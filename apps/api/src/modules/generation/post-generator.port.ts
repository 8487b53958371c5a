import type { GenerateRequest } from './generation.schema.js';

export interface PostDraft {
  body: string;
  hashtags: string[];
}

export type Violation =
  | { type: 'over-limit'; length: number; charLimit: number }
  | { type: 'unverified-values'; values: string[] }
  | { type: 'unchanged' };

export interface DraftInput {
  request: GenerateRequest;
  /** Set on the second call: the first draft and what to repair in it. */
  rejection?: { draft: PostDraft; violations: Violation[] };
}

export abstract class PostGenerator {
  abstract generateDraft(input: DraftInput, signal: AbortSignal): Promise<PostDraft>;
}
