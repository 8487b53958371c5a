import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { omitEmptyVariables } from '../src/platform/config/parse-environment.js';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

export const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/utterpost',
  RATE_LIMIT_SECRET: 'development-only-secret',
  TRUST_PROXY_HOPS: '0',
  DAILY_REQUEST_QUOTA: '10000',
  LOG_LEVEL: 'warn',
};

/** The process environment wins over `.env`, even where it is empty; defaults fill the rest. */
export function loadDevelopmentEnvironment(): NodeJS.ProcessEnv & typeof DEVELOPMENT_DEFAULTS {
  const fileVariables = existsSync(ENV_FILE_URL)
    ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8'))
    : {};
  return { ...DEVELOPMENT_DEFAULTS, ...omitEmptyVariables({ ...fileVariables, ...process.env }) };
}
