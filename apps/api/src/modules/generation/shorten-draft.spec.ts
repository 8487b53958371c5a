import { describe, expect, it } from 'vitest';

import { buildGenerateRequest } from '../../../test/support/requests.js';
import { shortenDraft } from './shorten-draft.js';

const X_REQUEST = buildGenerateRequest({ settings: { platform: 'x' }, charLimit: 280 });

describe('shortenDraft', () => {
  const draft = { body: 'One. Two. Three.', hashtags: ['Aa', 'Bb'] };

  it('keeps a draft that is exactly at the limit', () => {
    expect(shortenDraft(draft, buildGenerateRequest({ charLimit: 25 }))).toEqual(draft);
  });

  it('drops the last hashtag first', () => {
    expect(shortenDraft(draft, buildGenerateRequest({ charLimit: 24 }))).toEqual({
      body: draft.body,
      hashtags: ['Aa'],
    });
  });

  it('drops closing sentences once no hashtag is left', () => {
    expect(shortenDraft(draft, buildGenerateRequest({ charLimit: 15 }))).toEqual({
      body: 'One. Two.',
      hashtags: [],
    });
  });

  it('returns undefined when the first sentence does not fit', () => {
    expect(shortenDraft(draft, buildGenerateRequest({ charLimit: 3 }))).toBeUndefined();
  });

  it('shortens 141 Japanese characters for X', () => {
    const firstSentence = `${'あ'.repeat(99)}。`;
    const body = `${firstSentence}${'い'.repeat(40)}。`;

    expect(shortenDraft({ body, hashtags: [] }, X_REQUEST)?.body).toBe(firstSentence);
  });

  it('shortens 270 characters and a short link for X', () => {
    const firstSentence = `${'a'.repeat(199)}.`;
    const body = `${firstSentence} ${'B'.repeat(69)} cal.com`;

    expect(shortenDraft({ body, hashtags: [] }, X_REQUEST)?.body).toBe(firstSentence);
  });

  it.each([
    'We asked Dr. Okafor about the whole plan.',
    'We left the U.S. Market data was the reason.',
    'It was us vs. Salesforce for the whole year.',
    'Am 3. März haben wir die Preise verdoppelt.',
    'Three steps:\n1. Ask every customer why.',
    '\n2. Ask every single customer why they left.',
  ])('does not cut within %j', (closing) => {
    const body = `It worked. ${closing}`;

    expect(
      shortenDraft({ body, hashtags: [] }, buildGenerateRequest({ charLimit: 35 }))?.body,
    ).toBe('It worked.');
  });
});
