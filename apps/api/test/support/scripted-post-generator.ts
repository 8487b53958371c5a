import type {
  DraftInput,
  PostDraft,
  PostGenerator,
} from '../../src/modules/generation/post-generator.port.js';

/** Answers each call with the next result. A string is a body without hashtags. */
export class ScriptedPostGenerator implements PostGenerator {
  readonly inputs: DraftInput[] = [];

  constructor(private readonly results: (string | PostDraft | Error)[]) {}

  async generateDraft(input: DraftInput) {
    const result = this.results[this.inputs.length] ?? new Error('unexpected provider call');
    this.inputs.push(input);
    if (result instanceof Error) {
      throw result;
    }
    return typeof result === 'string' ? { body: result, hashtags: [] } : result;
  }
}
