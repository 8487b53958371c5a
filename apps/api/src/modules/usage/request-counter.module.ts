import { Module } from '@nestjs/common';

import { DatabaseModule } from '../../platform/database/database.module.js';
import { CounterCleanupService } from './counter-cleanup.service.js';
import { RequestCounterRepository } from './request-counter.repository.js';

@Module({
  imports: [DatabaseModule],
  providers: [RequestCounterRepository, CounterCleanupService],
  exports: [RequestCounterRepository],
})
export class RequestCounterModule {}
