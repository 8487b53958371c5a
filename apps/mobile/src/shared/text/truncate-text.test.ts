import { truncateText } from './truncate-text';

describe('truncateText', () => {
  it.each([
    ['keeps text that fits', 'Shorter. Warmer', 15, 'Shorter. Warmer'],
    ['cuts after the last whole sentence', 'Shorter. Say 1.5 million', 20, 'Shorter.'],
    ['cuts after a Japanese sentence', '短く。もっと明るく', 6, '短く。'],
    ['does not split an emoji', 'ab🙂', 3, 'ab'],
  ])('%s', (_behavior, text, maxLength, expected) => {
    expect(truncateText(text, maxLength)).toBe(expected);
  });
});
