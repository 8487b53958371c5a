import { describe, expect, it } from 'vitest';

import {
  buildGenerateRequest,
  type GenerateRequestOverrides,
} from '../../../test/support/requests.js';
import { formatPost, normalizeDraft } from './post-draft.js';

function normalizePost(body: string, hashtags: string[], overrides?: GenerateRequestOverrides) {
  return formatPost(normalizeDraft({ body, hashtags }, buildGenerateRequest(overrides)));
}

describe('normalizeDraft', () => {
  describe('hashtags', () => {
    it('keeps the requested number, valid and distinct, on the last line', () => {
      const hashtags = ['#Pricing', 'pricing', 'Small Business', 'SaaS'];

      expect(normalizePost('Charge more.', hashtags, { settings: { hashtagCount: 2 } })).toBe(
        'Charge more.\n\n#Pricing #SmallBusiness',
      );
    });

    it('adds no line when none were requested', () => {
      expect(
        normalizePost('Charge more. #SaaS', ['Pricing'], { settings: { hashtagCount: 0 } }),
      ).toBe('Charge more.');
    });

    it('drops those without a letter', () => {
      expect(normalizePost('Charge more.', ['2027', '#', '❤️', 'R&D'])).toBe('Charge more.\n\n#RD');
    });

    it('keeps those in other scripts', () => {
      expect(normalizePost('値上げした。', ['スタートアップ', 'व्यापार'])).toBe(
        '値上げした。\n\n#スタートアップ #व्यापार',
      );
    });

    it('counts those that the provider put at the end of the body', () => {
      expect(normalizePost('Charge more.\n\n#Pricing #SaaS #Growth', ['SaaS'])).toBe(
        'Charge more.\n\n#SaaS #Pricing',
      );
    });

    it('turns those within a sentence into words', () => {
      expect(normalizePost('Our #SaaS needed new #pricing', [])).toBe(
        'Our SaaS needed new pricing',
      );
    });

    it('keeps one within a sentence that the speaker gave', () => {
      const body = 'We muted #general for a week.';

      expect(normalizePost(body, [], { transcript: 'so we muted #general' })).toBe(body);
    });

    it.each(['We chose C#', 'We are #1', 'Say it. #1', 'See acme.com/#pricing'])(
      'finds none in %j',
      (body) => {
        expect(normalizePost(body, [])).toBe(body);
      },
    );
  });

  describe('emoji', () => {
    it.each([
      ['🚀 We shipped 🎉🎉 today 👩🏽‍💻.', 'We shipped today.'],
      ['Made in 🇵🇹 with ❤️', 'Made in with'],
      ['Done.✅Next.', 'Done. Next.'],
      ['1️⃣ Ask 3 users', '1 Ask 3 users'],
      ['Acme™ © 2027 ® 🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'Acme™ © 2027 ®'],
      ['ශ්\u200Dරී 🙂', 'ශ්\u200Dරී'],
    ])('removes them from %j when none were requested', (body, expected) => {
      expect(normalizePost(body, [], { settings: { emoji: 'none' } })).toBe(expected);
    });

    it('keeps them when a few were requested', () => {
      expect(normalizePost('We shipped 🎉', [], { settings: { emoji: 'few' } })).toBe(
        'We shipped 🎉',
      );
    });
  });
});
