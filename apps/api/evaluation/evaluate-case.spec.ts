import { describe, expect, it } from 'vitest';

import { ScriptedPostGenerator } from '../test/support/scripted-post-generator.js';
import { evaluateCase } from './evaluate-case.js';
import type { EvaluationCase } from './evaluation-case.js';

const CASE: EvaluationCase = {
  name: 'takes the last correction',
  transcript: 'Churn was nine, sorry, six percent.',
  settings: { hashtagCount: 0 },
  required: [/6%/],
  forbidden: [/9%/],
};

describe('evaluateCase', () => {
  it('passes a faithful post', async () => {
    const generator = new ScriptedPostGenerator(['Churn was 6%.']);

    expect(await evaluateCase(generator, CASE)).toEqual({
      text: 'Churn was 6%.',
      failures: [],
      callCount: 1,
    });
  });

  it.each<[string, string, Partial<EvaluationCase>]>([
    ['lacks /6%/', 'Churn fell.', {}],
    ['matches /9%/', 'Churn fell from 9% to 6%.', {}],
    ['{"type":"unverified-values","values":["80"]}', 'Churn was 6% of 80.', {}],
    [`uses "Here's the thing"`, 'Here’s the thing: 6%.', {}],
    [`uses "It's not X, it's Y"`, "It's not luck, it's 6%.", {}],
    ['opening exceeds 140 characters', `Churn was ${'really '.repeat(20)}6%.`, {}],
    ['exceeds maxLength 10', 'Churn was 6%.', { maxLength: 10 }],
    ['has 0 of 2 hashtags', 'Churn was 6%.', { settings: { hashtagCount: 2 } }],
    [
      'does not end with a question',
      'Churn was 6%.',
      { settings: { hashtagCount: 0, callToAction: true } },
    ],
  ])('reports the failure %s', async (expected, body, overrides) => {
    const generator = new ScriptedPostGenerator([body, body]);

    const { failures } = await evaluateCase(generator, { ...CASE, ...overrides });

    expect(failures).toEqual([expected]);
  });
});
