import { describe, expect, it } from 'vitest';

import { summarizeError } from './summarize-error.js';

describe('summarizeError', () => {
  it('keeps the type, the code and the stack frames', () => {
    const error = Object.assign(new TypeError('connect failed'), { code: 'ECONNREFUSED' });

    expect(summarizeError(error)).toEqual({
      type: 'TypeError',
      code: 'ECONNREFUSED',
      stackFrames: expect.stringContaining('summarize-error.spec.ts'),
    });
  });

  it.each([
    ['a message that imitates a stack frame', new Error('invalid:\n    at PRIVATE (a.js:1:1)')],
    ['the message of a cause', new Error('failed', { cause: new Error('PRIVATE') })],
    ['a code that is free text', Object.assign(new Error('failed'), { code: 'said PRIVATE' })],
    [
      'an earlier message in the stack',
      Object.assign(new Error('failed'), { stack: 'Error: failed\nPRIVATE' }),
    ],
  ])('omits %s', (_name, error) => {
    expect(JSON.stringify(summarizeError(error))).not.toContain('PRIVATE');
  });
});
