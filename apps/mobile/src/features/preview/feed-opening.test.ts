import * as fc from 'fast-check';

import { assertProperty } from '../../../test/assert-property';
import { getFeedOpening } from './feed-opening';

describe('getFeedOpening', () => {
  it('shows all of a three-line post, without surrounding whitespace', () => {
    expect(getFeedOpening('\nOne\nTwo\nThree\n')).toEqual({
      text: 'One\nTwo\nThree',
      isTruncated: false,
    });
  });

  it.each([
    ['a blank line as a line', 'One\n\nTwo\nThree', 'One\n\nTwo'],
    ['CRLF as one line break', 'One\r\nTwo\r\nThree\r\nFour', 'One\r\nTwo\r\nThree'],
    ['only whole words', 'founders '.repeat(30), 'founders '.repeat(15).trim()],
    ['a Japanese character as two columns', '語'.repeat(100), '語'.repeat(69)],
    ['an emoji sequence as two columns', '👨‍👩‍👧'.repeat(100), '👨‍👩‍👧'.repeat(69)],
  ])('counts %s', (_rule, postText, text) => {
    expect(getFeedOpening(postText)).toEqual({ text, isTruncated: true });
  });

  it('returns a well-formed prefix, marked as truncated when text is left out', async () => {
    const anyText = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });

    await assertProperty(
      fc.asyncProperty(anyText, (postText) => {
        const { text, isTruncated } = getFeedOpening(postText);

        expect(postText.trim().startsWith(text.toWellFormed())).toBe(true);
        expect(isTruncated).toBe(text !== postText.trim());
      }),
    );
  });
});
