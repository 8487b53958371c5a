import { describe, expect, it } from 'vitest';

import { hashClientAddress } from './client-hash.js';

const ADDRESS = '203.0.113.1';
const DAY_START = new Date('2027-03-01T00:00:00Z');

describe('hashClientAddress', () => {
  const hash = hashClientAddress(ADDRESS, DAY_START, 'secret');

  it('keeps only 24 bits', () => {
    expect(hash).toMatch(/^[\da-f]{6}$/);
  });

  it('is stable within a UTC day', () => {
    expect(hashClientAddress(ADDRESS, new Date('2027-03-01T23:59:59Z'), 'secret')).toBe(hash);
  });

  it('changes with the UTC date', () => {
    expect(hashClientAddress(ADDRESS, new Date('2027-03-02T00:00:00Z'), 'secret')).not.toBe(hash);
  });

  it('changes with the secret', () => {
    expect(hashClientAddress(ADDRESS, DAY_START, 'another secret')).not.toBe(hash);
  });
});
