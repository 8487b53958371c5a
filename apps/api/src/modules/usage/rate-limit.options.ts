import type { ThrottlerModuleOptions, ThrottlerStorage } from '@nestjs/throttler';

import type { ServerConfig } from '../../platform/config/server.config.js';
import { hashClientAddress } from './client-hash.js';
import type { RequestCounterRepository } from './request-counter.repository.js';
import { getMsUntilUtcMidnight } from './utc-day.js';

const MINUTE_MS = 60_000;

function createThrottlerStorage(counters: RequestCounterRepository): ThrottlerStorage {
  return {
    increment: async (key, windowMs, limit) => {
      const { requestCount, secondsUntilExpiry } = await counters.incrementCounter(key, windowMs);
      return {
        totalHits: requestCount,
        isBlocked: requestCount > limit,
        timeToExpire: secondsUntilExpiry,
        timeToBlockExpire: secondsUntilExpiry,
      };
    },
  };
}

export function buildRateLimitOptions(
  config: ServerConfig,
  counters: RequestCounterRepository,
): ThrottlerModuleOptions {
  return {
    throttlers: [
      { name: 'minute', limit: config.rateLimitPerMinute, ttl: MINUTE_MS },
      { name: 'day', limit: config.rateLimitPerDay, ttl: () => getMsUntilUtcMidnight(new Date()) },
    ],
    storage: createThrottlerStorage(counters),
    // The default key is an unsalted hash, from which the address can be recovered.
    generateKey: (context, address, windowName) => {
      const clientHash = hashClientAddress(address, new Date(), config.rateLimitSecret);
      return `${context.getHandler().name}:${windowName}:${clientHash}`;
    },
    setHeaders: false,
  };
}
