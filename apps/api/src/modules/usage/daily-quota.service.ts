import { Injectable } from '@nestjs/common';

import { ServerConfig } from '../../platform/config/server.config.js';
import { ApiError } from '../../platform/http/api-error.js';
import { RequestCounterRepository } from './request-counter.repository.js';
import { formatUtcDate, getMsUntilUtcMidnight } from './utc-day.js';

@Injectable()
export class DailyQuotaService {
  constructor(
    private readonly config: ServerConfig,
    private readonly counters: RequestCounterRepository,
  ) {}

  /** Call after every other check, so that a refused request does not consume the quota. */
  async consumeQuota(route: 'transcribe' | 'generate'): Promise<void> {
    const now = new Date();
    const quota = this.config.dailyRequestQuota;
    const isWithinQuota = await this.counters.incrementCounterBelowLimit(
      `${route}:quota:${formatUtcDate(now)}`,
      getMsUntilUtcMidnight(now),
      quota,
    );
    if (!isWithinQuota) {
      throw new ApiError(
        'quota_exhausted',
        `daily quota of /${route} is exhausted until 00:00 UTC`,
      );
    }
  }
}
