import { describe, expect, it } from 'vitest';

import { parseServerConfig } from './server.config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@localhost/utterpost',
  TRUST_PROXY_HOPS: '0',
  RATE_LIMIT_SECRET: 'a-secret-of-some-length',
  DAILY_REQUEST_QUOTA: '1000',
};

describe('parseServerConfig', () => {
  it('applies the documented defaults', () => {
    expect(parseServerConfig(REQUIRED_VARIABLES)).toMatchObject({
      port: 3000,
      rateLimitPerMinute: 30,
      rateLimitPerDay: 500,
      maxConcurrentUploads: 64,
      transcriptionTimeoutMs: 55_000,
      generationTimeoutMs: 40_000,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
    expect(() => parseServerConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
      `${name} is not set`,
    );
  });

  it('names an invalid variable without its value', () => {
    const environment = { ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://user:password@localhost' };

    expect(() => parseServerConfig(environment)).toThrow(
      new Error('Invalid configuration: DATABASE_URL is invalid (Invalid URL)'),
    );
  });
});
