import { removeEmoji } from './emoji.js';
import type { GenerateRequest } from './generation.schema.js';
import { selectHashtags, splitClosingHashtags, unmarkInlineHashtags } from './hashtags.js';
import { toPlainText } from './plain-text.js';
import type { PostDraft } from './post-generator.port.js';
import { getSourceText } from './source-text.js';

/** Repairs what needs no second provider call: Markdown, unrequested emoji and hashtags. */
export function normalizeDraft(draft: PostDraft, request: GenerateRequest): PostDraft {
  const { emoji, hashtagCount } = request.settings;
  const plainText = toPlainText(emoji === 'none' ? removeEmoji(draft.body) : draft.body);
  const { body, hashtags } = splitClosingHashtags(plainText);
  return {
    body: unmarkInlineHashtags(body, getSourceText(request)),
    hashtags: selectHashtags([...draft.hashtags, ...hashtags], hashtagCount),
  };
}

export function formatPost({ body, hashtags }: PostDraft): string {
  const hashtagLine = hashtags.map((hashtag) => `#${hashtag}`).join(' ');
  return hashtagLine ? `${body}\n\n${hashtagLine}` : body;
}
