import { describe, expect, it } from 'vitest';

import { getMsUntilUtcMidnight } from './utc-day.js';

describe('getMsUntilUtcMidnight', () => {
  it.each([
    ['2027-03-01T00:00:00Z', 86_400_000],
    ['2027-03-01T23:59:59Z', 1000],
    ['2027-03-02T08:00:00+09:00', 3_600_000],
  ])('gives %s as %i ms', (time, expected) => {
    expect(getMsUntilUtcMidnight(new Date(time))).toBe(expected);
  });
});
