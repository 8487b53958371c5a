type Replacement = [pattern: RegExp, replacement: string];

const CHARACTER_REPLACEMENTS: Replacement[] = [
  [/\r\n|[\r\u2028\u2029]/g, '\n'],
  [/\t/g, ' '],
  [/(?!\n)\p{Cc}/gu, ''],
];

// Narrower than a Markdown parser, which would also rewrite `2*3*4`, `> 50%` and list numbers.
const MARKDOWN_REPLACEMENTS: Replacement[] = [
  [/^ *```\w* *$/gm, ''], // Code fence
  [/^ *([-*_])(?: *\1){2,} *$/gm, ''], // Horizontal rule
  [/^ *#{1,6} +/gm, ''], // Heading
  [/^ *> +(?![\d\p{Sc}])/gmu, ''], // Block quote
  [/^( *)\* +/gm, '$1• '], // Bullet
  [/!?\[([^[\]\n]+)\]\(((?:https?:\/\/)?\1)\)/g, '$2'], // Link labelled with its own URL
  [/!?\[([^[\]\n]+)\]\((\S+?)\)/g, '$1 ($2)'], // Link
  [/(?<!\w)\*\*(\S(?:.*?\S)??)\*\*/g, '$1'], // Bold
  [/(?<![\w*])\*([^\s*](?:[^*\n]*[^\s*])?)\*(?![\w*])/g, '$1'], // Italic
  [/(?<![\w/@#=.-])(__?)([^\s_](?:.*?[^\s_])??)\1(?!\w)/g, '$2'], // Bold or italic with underscores
  [/~~(.+?)~~/g, '$1'], // Strikethrough
  [/`([^`\n]+)`/g, '$1'], // Code span
];

const WHITESPACE_REPLACEMENTS: Replacement[] = [
  [/ {2,}/g, ' '],
  [/^ | $/gm, ''],
  [/\n{3,}/g, '\n\n'],
];

/** Removes Markdown and control characters, which both platforms would show literally. */
export function toPlainText(text: string): string {
  return [...CHARACTER_REPLACEMENTS, ...MARKDOWN_REPLACEMENTS, ...WHITESPACE_REPLACEMENTS]
    .reduce((result, [pattern, replacement]) => result.replaceAll(pattern, replacement), text)
    .toWellFormed()
    .trim();
}
