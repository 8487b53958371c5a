import { describe, expect, it } from 'vitest';

import { generateCheckedPost } from '../src/modules/generation/generate-checked-post.js';
import type { PostSettings } from '../src/modules/generation/generation.schema.js';
import { buildGenerateRequest, type GenerateRequestOverrides } from '../test/support/requests.js';
import { FakePostGenerator } from './fake-post-generator.js';
import { SAMPLE_IDEAS } from './sample-ideas.js';

const PLATFORMS: PostSettings['platform'][] = ['linkedin', 'x'];
const INSTRUCTIONS = {
  none: undefined,
  shorter: 'Make it shorter.',
  strongerOpening: 'Give it a stronger opening.',
  plainer: 'Use plainer words.',
  closer: 'Stay closer to what I said.',
};

async function generateText(overrides: GenerateRequestOverrides) {
  const { text, unverifiedValues } = await generateCheckedPost(
    new FakePostGenerator(0),
    buildGenerateRequest(overrides),
    new AbortController().signal,
  );
  expect(unverifiedValues).toBeUndefined();
  return text;
}

describe('FakePostGenerator', () => {
  it('cleans the speech of any transcript', async () => {
    const transcript = 'So, um, churn was nine, sorry, six percent. We are, um, not raising.';

    expect(await generateText({ transcript, settings: { hashtagCount: 0 } })).toBe(
      'Churn was six percent.\n\nWe are not raising.',
    );
  });

  it.each<[Partial<PostSettings>, string]>([
    [{ emoji: 'few' }, 'One. 💡\n\nTwo. Three.\n\nFour.'],
    [{ emoji: 'many' }, 'One. 💡\n\nTwo. Three. 📝\n\nFour. 🔍'],
    [{ style: 'list' }, 'One.\n\n• Two.\n• Three.\n\nFour.'],
    [{ style: 'how-to' }, 'One.\n\n1. Two.\n2. Three.\n\nFour.'],
    [{ hashtagCount: 3 }, 'One.\n\nTwo. Three.\n\nFour.\n\n#Work #Ideas #Lessons'],
    [{ callToAction: true }, 'One.\n\nTwo. Three.\n\nFour.\n\nWhen did you last run into this?'],
  ])('follows the setting %j', async (settings, expected) => {
    const request = {
      transcript: 'One. Two. Three. Four.',
      settings: { hashtagCount: 0, ...settings },
    };

    expect(await generateText(request)).toBe(expected);
  });

  it('regenerates even a single sentence differently', async () => {
    const currentText = await generateText({ transcript: 'Charge more.' });

    expect(await generateText({ transcript: 'Charge more.', currentText })).not.toBe(currentText);
  });

  describe.each(SAMPLE_IDEAS)('for the sample on $keyPhrase', ({ transcript, openings }) => {
    describe.each(PLATFORMS)('on %s', (platform) => {
      const request = { transcript, settings: { platform } };

      async function reviseFirstPost(instruction: string | undefined) {
        const currentText = await generateText(request);
        return {
          currentText,
          revisedText: await generateText({ ...request, currentText, instruction }),
        };
      }

      it.each([INSTRUCTIONS.none, INSTRUCTIONS.strongerOpening])(
        'changes the opening for the instruction %j',
        async (instruction) => {
          const { currentText, revisedText } = await reviseFirstPost(instruction);

          expect(currentText.split('\n')[0]).toBe(openings[0]);
          expect(revisedText.split('\n')[0]).toBe(openings[1]);
        },
      );

      it('shortens the post on request', async () => {
        const { currentText, revisedText } = await reviseFirstPost(INSTRUCTIONS.shorter);

        expect(revisedText.length).toBeLessThan(currentText.length * 0.7);
      });

      it('uses plainer words on request', async () => {
        const formalWords = /cancelled|eliminated|comprehensive/;

        const { currentText, revisedText } = await reviseFirstPost(INSTRUCTIONS.plainer);

        expect(currentText).toMatch(formalWords);
        expect(revisedText).not.toMatch(formalWords);
      });

      it('returns to the spoken wording on request', async () => {
        const { revisedText } = await reviseFirstPost(INSTRUCTIONS.closer);

        expect(revisedText).toMatch(/^So, /);
      });

      it.each(Object.values(INSTRUCTIONS))(
        'keeps an edit for the instruction %j',
        async (instruction) => {
          const currentText = `${await generateText(request)} Ana saw it 12 times.`;

          expect(await generateText({ ...request, currentText, instruction })).toMatch(
            /^Ana saw it 12 times\./m,
          );
        },
      );

      it('lengthens a short post when the length changes', async () => {
        const currentText = await generateText({
          transcript,
          settings: { platform, length: 'short' },
        });

        const longText = await generateText({
          transcript,
          currentText,
          settings: { platform, length: 'long' },
        });

        expect(longText.length).toBeGreaterThan(currentText.length * 1.5);
      });
    });
  });
});
