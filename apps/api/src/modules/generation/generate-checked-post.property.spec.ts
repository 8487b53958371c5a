import * as fc from 'fast-check';
import twitterText from 'twitter-text';
import { describe, expect, it } from 'vitest';

import { buildGenerateRequest } from '../../../test/support/requests.js';
import { ScriptedPostGenerator } from '../../../test/support/scripted-post-generator.js';
import { generateCheckedPost } from './generate-checked-post.js';
import type { GenerateRequest, GenerateResponse } from './generation.schema.js';
import { formatPost, normalizeDraft } from './post-draft.js';
import type { PostDraft } from './post-generator.port.js';

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('We shipped it', 'Dr', '会議を減らした', 'مرحبا', 'क्षत्रिय', 'e\u0301'),
  fc.constantFrom('. ', '.', '。', '! ', '?', ' ', '\n', '\r\n'),
  fc.constantFrom('👨‍👩‍👧‍👦', '🇯🇵', '1️⃣', '\u{1F3FD}', '\u200D', '\u0600', '\u0E33', '\uD83D'),
  fc.constantFrom('40%', '$1,200', '2. ', ' cal.com ', '@ana', '#tag', '**', '[a](https://b.co)'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const draftArbitrary = fc.record({
  body: fc.string({ unit: fragmentArbitrary, maxLength: 120, size: 'max' }),
  hashtags: fc.array(fragmentArbitrary, { maxLength: 8 }),
});

const requestArbitrary = fc
  .record({
    charLimit: fc.integer({ min: 1, max: 280 }),
    settings: fc.record({
      platform: fc.constantFrom('linkedin', 'x'),
      emoji: fc.constantFrom('none', 'many'),
      hashtagCount: fc.integer({ min: 0, max: 5 }),
    }),
  })
  .map(buildGenerateRequest);

function splitGraphemes(text: string) {
  return Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
}

/** Checks 500 responses to arbitrary provider output. The only other outcome allowed is a 502. */
function checkEveryResponse(
  checkResponse: (response: GenerateResponse, request: GenerateRequest, draft: PostDraft) => void,
) {
  const property = fc.asyncProperty(draftArbitrary, requestArbitrary, async (draft, request) => {
    const generator = new ScriptedPostGenerator([draft, draft]);
    const response = await generateCheckedPost(
      generator,
      request,
      new AbortController().signal,
    ).catch((error: unknown) => {
      expect(error).toMatchObject({ status: 502 });
      return undefined;
    });
    fc.pre(response !== undefined);
    checkResponse(response, request, draft);
  });
  return fc.assert(property, { seed: 20_270_109, numRuns: 500 });
}

describe('generateCheckedPost, for any provider output', () => {
  it('stays within charLimit in graphemes', async () => {
    await checkEveryResponse(({ text }, { charLimit }) => {
      expect(splitGraphemes(text).length).toBeLessThanOrEqual(charLimit);
    });
  });

  it("stays within charLimit by X's count", async () => {
    await checkEveryResponse(({ text }, { charLimit, settings }) => {
      fc.pre(settings.platform === 'x');
      expect(twitterText.parseTweet(text).weightedLength).toBeLessThanOrEqual(charLimit);
    });
  });

  it('splits no grapheme', async () => {
    await checkEveryResponse(({ text }, request, draft) => {
      const graphemes = splitGraphemes(text);
      const draftGraphemes = splitGraphemes(formatPost(normalizeDraft(draft, request)));
      expect(graphemes).toEqual(draftGraphemes.slice(0, graphemes.length));
    });
  });

  it('returns no lone surrogate', async () => {
    await checkEveryResponse(({ text }) => {
      expect(text).toBe(text.toWellFormed());
    });
  });

  it('reports only values that are exact substrings of the text', async () => {
    await checkEveryResponse(({ text, unverifiedValues }) => {
      fc.pre(unverifiedValues !== undefined);
      expect(unverifiedValues.filter((value) => !text.includes(value))).toEqual([]);
    });
  });
});
