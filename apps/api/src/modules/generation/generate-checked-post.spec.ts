import { describe, expect, it } from 'vitest';

import {
  buildGenerateRequest,
  type GenerateRequestOverrides,
} from '../../../test/support/requests.js';
import { ScriptedPostGenerator } from '../../../test/support/scripted-post-generator.js';
import { ApiError } from '../../platform/http/api-error.js';
import { generateCheckedPost } from './generate-checked-post.js';

const PROVIDER_ERROR = new ApiError('provider_failed', 'provider request failed');

function generatePost(generator: ScriptedPostGenerator, overrides?: GenerateRequestOverrides) {
  return generateCheckedPost(
    generator,
    buildGenerateRequest(overrides),
    new AbortController().signal,
  );
}

describe('generateCheckedPost', () => {
  it.each(['We shipped.', '**We shipped.** 🚀'])(
    'makes one call for the draft %j',
    async (body) => {
      // Given
      const generator = new ScriptedPostGenerator([body]);

      // When
      const response = await generatePost(generator);

      // Then
      expect(response).toEqual({ text: 'We shipped.' });
      expect(generator.inputs).toHaveLength(1);
    },
  );

  it.each([
    { charLimit: 11, expected: 'We shipped.' },
    { charLimit: 10, expected: 'Shipped.' },
  ])('returns $expected for charLimit $charLimit', async ({ charLimit, expected }) => {
    const generator = new ScriptedPostGenerator(['We shipped.', 'Shipped.']);

    expect(await generatePost(generator, { charLimit })).toEqual({ text: expected });
  });

  it('names every violation in the second call', async () => {
    // Given
    const generator = new ScriptedPostGenerator(['Output rose 40% at once.', 'We shipped.']);

    // When
    await generatePost(generator, { charLimit: 20 });

    // Then
    expect(generator.inputs[1]?.rejection).toEqual({
      draft: { body: 'Output rose 40% at once.', hashtags: [] },
      violations: [
        { type: 'over-limit', length: 24, charLimit: 20 },
        { type: 'unverified-values', values: ['40%'] },
      ],
    });
  });

  it('returns the repaired draft without unverifiedValues', async () => {
    const generator = new ScriptedPostGenerator(['Output rose 40%', 'We shipped.']);

    expect(await generatePost(generator)).toStrictEqual({ text: 'We shipped.' });
  });

  it('asks again when only the hashtags differ from currentText', async () => {
    const generator = new ScriptedPostGenerator(['We shipped.', 'We met less.']);

    expect(await generatePost(generator, { currentText: 'We shipped.\r\n\r\n#Work' })).toEqual({
      text: 'We met less.',
    });
  });

  it('returns an unchanged text when the second call repeats it too', async () => {
    const generator = new ScriptedPostGenerator(['We shipped.', 'We shipped.']);

    expect(await generatePost(generator, { currentText: 'We shipped.' })).toEqual({
      text: 'We shipped.',
    });
  });

  it('does not report a value whose sentence was dropped', async () => {
    const body = 'We shipped. Output rose 40%.';
    const generator = new ScriptedPostGenerator([body, body]);

    expect(await generatePost(generator, { charLimit: 20 })).toEqual({ text: 'We shipped.' });
  });

  it('fails with 502 when no sentence fits', async () => {
    const body = `${'a'.repeat(270)} cal.com`;
    const generator = new ScriptedPostGenerator([body, body]);

    await expect(generatePost(generator, { settings: { platform: 'x' } })).rejects.toMatchObject({
      status: 502,
    });
  });

  it('falls back to the first draft when the second call fails', async () => {
    const generator = new ScriptedPostGenerator(['Output rose 40%', PROVIDER_ERROR]);

    expect(await generatePost(generator)).toEqual({
      text: 'Output rose 40%',
      unverifiedValues: ['40%'],
    });
  });

  it('does not fall back once the signal has aborted', async () => {
    const generator = new ScriptedPostGenerator(['Output rose 40%', PROVIDER_ERROR]);

    await expect(
      generateCheckedPost(generator, buildGenerateRequest(), AbortSignal.abort()),
    ).rejects.toBe(PROVIDER_ERROR);
  });

  it.each<GenerateRequestOverrides>([
    { transcript: 'It rose 40%' },
    { instruction: 'Mention the 40%' },
    { currentText: 'Up 40%' },
    { writingProfile: { guidelines: 'Always mention our 40% gain' } },
    { writingProfile: { keywords: ['Rule of 40'] } },
  ])('verifies a value by %j', async (overrides) => {
    const generator = new ScriptedPostGenerator(['Output rose 40%']);

    expect(await generatePost(generator, overrides)).toEqual({ text: 'Output rose 40%' });
  });

  it('does not verify a value by a sample post', async () => {
    // Given
    const generator = new ScriptedPostGenerator(['Output rose 40%', 'Output rose 40%']);

    // When
    const response = await generatePost(generator, { writingProfile: { samplePosts: ['Up 40%'] } });

    // Then
    expect(response.unverifiedValues).toEqual(['40%']);
  });
});
