import { describe, expect, it } from 'vitest';

import { toPlainText } from './plain-text.js';

describe('toPlainText', () => {
  it.each([
    ['## Lesson\n**Charge more.**\n---', 'Lesson\nCharge more.'],
    ['It was *very* late and _very_ __wrong__.', 'It was very late and very wrong.'],
    ['**A** or **B**, ***never*** both', 'A or B, never both'],
    ['これは**重要**です', 'これは重要です'],
    ['* one\n* two', '• one\n• two'],
    ['> Ship it.', 'Ship it.'],
    ['```text\nRun `npm ci` ~~now~~\n```', 'Run npm ci now'],
  ])('removes the Markdown of %j', (markdown, expected) => {
    expect(toPlainText(markdown)).toBe(expected);
  });

  it.each([
    ['Read [the guide](https://acme.com/a_b_c).', 'Read the guide (https://acme.com/a_b_c).'],
    ['[acme.com](https://acme.com)', 'https://acme.com'],
    ['[A](https://a.com)と[B](https://b.com)', 'A (https://a.com)とB (https://b.com)'],
  ])('keeps the URL of %j', (markdown, expected) => {
    expect(toPlainText(markdown)).toBe(expected);
  });

  it.each([
    '2 * 3',
    '2*3*4 and 2**3 or 4**2',
    'utm_source and utm_medium',
    'C# is #1',
    '#1 rule: ship',
    'https://x.com/_acme_ and @_acme_',
    '> 50% of users',
    '1. First\n2. Second\n- third',
    'f**k that, and f**k this',
    'می\u200Cخواهم 👩‍💻',
  ])('leaves %j unchanged', (text) => {
    expect(toPlainText(text)).toBe(text);
  });

  it('normalizes line breaks and spaces', () => {
    expect(toPlainText(' One.  \r\n\r\n\r\n\tTwo   words. ')).toBe('One.\n\nTwo words.');
  });

  it('removes control characters', () => {
    expect(toPlainText('Ship\u0000 it\u0007')).toBe('Ship it');
  });
});
