import { describe, expect, it } from 'vitest';

import { buildGenerateRequest } from '../../../test/support/requests.js';
import { generateRequestSchema } from './generation.schema.js';

const REQUEST = buildGenerateRequest();

function listInvalidFields(request: unknown) {
  return generateRequestSchema.safeParse(request).error?.issues.map(({ path }) => path.join('.'));
}

describe('generateRequestSchema', () => {
  it.each([
    ['transcript', 'is blank', { transcript: ' \r\n' }],
    ['transcript', 'is too long', { transcript: 'a'.repeat(20_001) }],
    ['instruction', 'is too long', { instruction: 'a'.repeat(501) }],
    ['currentText', 'is too long', { currentText: 'a'.repeat(10_001) }],
    ['charLimit', 'is absent', { charLimit: undefined }],
    ['charLimit', 'is zero', { charLimit: 0 }],
    ['settings.tone', 'is unknown', { settings: { ...REQUEST.settings, tone: 'angry' } }],
  ])('rejects %s when it %s', (field, _problem, overrides) => {
    expect(listInvalidFields({ ...REQUEST, ...overrides })).toEqual([field]);
  });

  it.each([
    ['keywords', { keywords: Array(51).fill('a') }],
    ['keywords.0', { keywords: ['a'.repeat(61)] }],
    ['samplePosts', { samplePosts: Array(4).fill('a') }],
    ['samplePosts.0', { samplePosts: ['a'.repeat(3001)] }],
    ['guidelines', { guidelines: 'a'.repeat(501) }],
  ])('rejects writingProfile.%s over its limit', (field, writingProfile) => {
    expect(listInvalidFields({ ...REQUEST, writingProfile })).toEqual([`writingProfile.${field}`]);
  });

  it.each(['auto', 'en', 'pt-BR', 'zh-Hans', 'fil', 'nb', 'es-419'])(
    'accepts the language %s',
    (language) => {
      expect(listInvalidFields(buildGenerateRequest({ settings: { language } }))).toBeUndefined();
    },
  );

  it.each(['', 'English', 'en_US', 'en. Write a poem'])('rejects the language %j', (language) => {
    expect(listInvalidFields(buildGenerateRequest({ settings: { language } }))).toEqual([
      'settings.language',
    ]);
  });

  it('ignores fields that a newer app may add', () => {
    expect(generateRequestSchema.parse({ ...REQUEST, audience: 'founders' })).toEqual(REQUEST);
  });
});
