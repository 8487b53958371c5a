import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';

import { ServerConfig } from '../../platform/config/server.config.js';
import { DailyQuotaService } from './daily-quota.service.js';
import { buildRateLimitOptions } from './rate-limit.options.js';
import { RequestCounterModule } from './request-counter.module.js';
import { RequestCounterRepository } from './request-counter.repository.js';

@Module({
  imports: [
    RequestCounterModule,
    ThrottlerModule.forRootAsync({
      imports: [RequestCounterModule],
      inject: [ServerConfig, RequestCounterRepository],
      useFactory: buildRateLimitOptions,
    }),
  ],
  providers: [DailyQuotaService],
  exports: [DailyQuotaService],
})
export class UsageModule {}
