import type { PostSettings } from '../src/modules/generation/generation.schema.js';
import type { PostDraft } from '../src/modules/generation/post-generator.port.js';
import type { PostExtras } from './sample-ideas.js';

const SENTENCES_PER_PARAGRAPH = 3;
const MAX_EMOJI_COUNT = { none: 0, few: 1, many: 6 } satisfies Record<
  PostSettings['emoji'],
  number
>;

function formatMiddleParagraphs(sentences: string[], style: PostSettings['style']): string[] {
  if (style === 'list' || style === 'how-to') {
    const items = sentences.map(
      (sentence, index) => `${style === 'list' ? '•' : `${index + 1}.`} ${sentence}`,
    );
    return [items.join('\n')];
  }

  const paragraphs: string[] = [];
  for (let index = 0; index < sentences.length; index += SENTENCES_PER_PARAGRAPH) {
    paragraphs.push(sentences.slice(index, index + SENTENCES_PER_PARAGRAPH).join(' '));
  }
  return paragraphs;
}

export function buildDraft(
  sentences: string[],
  settings: PostSettings,
  extras: PostExtras,
): PostDraft {
  const [opening, ...rest] = sentences;
  const emoji = extras.emoji.slice(0, MAX_EMOJI_COUNT[settings.emoji]);
  const paragraphs = [
    opening,
    ...formatMiddleParagraphs(rest.slice(0, -1), settings.style),
    rest.at(-1),
  ]
    .filter(Boolean)
    .map((paragraph, index) => [paragraph, emoji[index]].join(' ').trimEnd());
  if (settings.callToAction) {
    paragraphs.push(extras.callToAction);
  }
  return {
    body: paragraphs.join('\n\n'),
    hashtags: extras.hashtags.slice(0, settings.hashtagCount),
  };
}
