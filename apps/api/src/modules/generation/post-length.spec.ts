import { describe, expect, it } from 'vitest';

import { measurePostLength } from './post-length.js';

describe('measurePostLength', () => {
  it.each([
    { text: 'Ship it', linkedin: 7, x: 7 },
    { text: '👨‍👩‍👧', linkedin: 1, x: 2 },
    { text: '会議', linkedin: 2, x: 4 },
    { text: 'cal.com', linkedin: 7, x: 23 },
    { text: 'https://example.com/a-very-long-path', linkedin: 36, x: 36 },
  ])('counts $text as $linkedin on LinkedIn and $x on X', ({ text, linkedin, x }) => {
    expect(measurePostLength(text, 'linkedin')).toBe(linkedin);
    expect(measurePostLength(text, 'x')).toBe(x);
  });
});
