import { z } from 'zod';

import { parseEnvironment } from './parse-environment.js';

// Each is 5 s below the app's own timeout, so the app receives the 504.
const TRANSCRIPTION_TIMEOUT_MS = 55_000;
export const GENERATION_TIMEOUT_MS = 40_000;

const limitSchema = z.coerce.number().pipe(z.int32().positive());

const serverEnvironmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0),
  RATE_LIMIT_SECRET: z.string(),
  RATE_LIMIT_PER_MINUTE: limitSchema.default(30),
  RATE_LIMIT_PER_DAY: limitSchema.default(500),
  DAILY_REQUEST_QUOTA: limitSchema,
  MAX_CONCURRENT_UPLOADS: limitSchema.default(64),
});

export abstract class ServerConfig {
  abstract readonly port: number;
  abstract readonly logLevel: string;
  abstract readonly databaseUrl: string;
  abstract readonly trustProxyHops: number;
  abstract readonly rateLimitSecret: string;
  abstract readonly rateLimitPerMinute: number;
  abstract readonly rateLimitPerDay: number;
  abstract readonly dailyRequestQuota: number;
  abstract readonly maxConcurrentUploads: number;
  abstract readonly transcriptionTimeoutMs: number;
  abstract readonly generationTimeoutMs: number;
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    databaseUrl: variables.DATABASE_URL,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    rateLimitSecret: variables.RATE_LIMIT_SECRET,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    rateLimitPerDay: variables.RATE_LIMIT_PER_DAY,
    dailyRequestQuota: variables.DAILY_REQUEST_QUOTA,
    maxConcurrentUploads: variables.MAX_CONCURRENT_UPLOADS,
    transcriptionTimeoutMs: TRANSCRIPTION_TIMEOUT_MS,
    generationTimeoutMs: GENERATION_TIMEOUT_MS,
  };
}
