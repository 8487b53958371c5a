// Unicode classes ©, ® and ™ as emoji, but in a post they are text.
const EMOJI_BASE = String.raw`(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]`;
// Joiners count only after a base, because Persian and Indic words contain them too.
const EMOJI_SUFFIX = String.raw`[\uFE0E\uFE0F\u200D\u{E0020}-\u{E007F}]*`;

const EMOJI_RUN = `(?: ?${EMOJI_BASE}${EMOJI_SUFFIX})+`;
const EMOJI_RUN_PATTERN = new RegExp(EMOJI_RUN, 'gu');
const EMOJI_RUN_BEFORE_WORD_PATTERN = new RegExp(String.raw`${EMOJI_RUN}(?=[\p{L}\p{N}])`, 'gu');
const KEYCAP_SUFFIX_PATTERN = /\uFE0F?\u20E3/g;

export function removeEmoji(text: string): string {
  return text
    .replaceAll(KEYCAP_SUFFIX_PATTERN, '')
    .replaceAll(EMOJI_RUN_BEFORE_WORD_PATTERN, ' ')
    .replaceAll(EMOJI_RUN_PATTERN, '');
}
