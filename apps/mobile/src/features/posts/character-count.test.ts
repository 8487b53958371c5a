import * as fc from 'fast-check';
import { parseTweet } from 'twitter-text';

import { assertProperty } from '../../../test/assert-property';
import { checkLength, countXCharacters } from './character-count';

describe('checkLength', () => {
  it.each([
    ['', 0],
    ['👨‍👩‍👧‍👦', 1],
    ['🇩🇪🇯🇵', 2],
    ['cafe\u0301', 4],
    ['one\r\ntwo', 7],
    ['日本語', 3],
    ['https://a.co', 12],
  ])('counts %j as %i graphemes', (text, length) => {
    expect(checkLength(text, 'x').length).toBe(length);
  });

  it.each([
    ['x', 280, false],
    ['x', 281, true],
    ['linkedin', 3000, false],
    ['linkedin', 3001, true],
  ] as const)('on %s, sets isOverLimit for %i characters to %s', (platform, length, isOver) => {
    expect(checkLength('a'.repeat(length), platform).isOverLimit).toBe(isOver);
  });

  it.each([
    ['140 Japanese characters', '語'.repeat(140), null],
    ['141 Japanese characters', '語'.repeat(141), 282],
    ['270 letters and a bare domain', `${'a'.repeat(270)} cal.com`, 294],
    ['a text that is over the limit in graphemes too', '語'.repeat(281), null],
  ])("reports X's count only when it alone is too high: %s", (_name, text, expected) => {
    expect(checkLength(text, 'x').excessiveXLength).toBe(expected);
  });

  it("does not apply X's weights to LinkedIn", () => {
    expect(checkLength('語'.repeat(2000), 'linkedin').excessiveXLength).toBeNull();
  });
});

describe('countXCharacters', () => {
  it.each([
    ['Привет', 6],
    ['“a”—b', 5],
    ['•…→€', 8],
    ['日本語', 6],
    ['cafe\u0301', 4],
    ['👨‍👩‍👧‍👦', 2],
    ['🧑‍💻', 2],
    ['☝🏽', 2],
    ['1️⃣', 2],
    ['#1 ©', 4],
    ['a.co', 23],
    ['See https://example.com/a/very/long/path?with=query.', 28],
  ])('weighs %j as %i', (text, weight) => {
    expect(countXCharacters(text)).toBe(weight);
  });

  it("agrees with X's own library on text that the library knows", async () => {
    const word = fc.constantFrom(
      'ship',
      'Größe',
      '日本',
      'مرحبا',
      '🚀',
      '👍🏽',
      '…',
      'cal.com',
      '\n',
    );
    const text = fc.array(word).map((words) => words.join(' '));

    await assertProperty(
      fc.asyncProperty(text, (value) => {
        expect(countXCharacters(value)).toBe(parseTweet(value).weightedLength);
      }),
    );
  });
});
