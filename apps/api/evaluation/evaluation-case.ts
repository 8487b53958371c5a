import type { GenerateRequestOverrides } from '../test/support/requests.js';

export interface EvaluationCase extends GenerateRequestOverrides {
  name: string;
  transcript: string;
  /** Patterns that the post must match. */
  required: RegExp[];
  /** Patterns that the post must not match. */
  forbidden?: RegExp[];
  /** A ceiling below the length target, where the speaker said little. */
  maxLength?: number;
}
