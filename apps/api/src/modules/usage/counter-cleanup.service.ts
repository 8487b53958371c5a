import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

import { summarizeError } from '../../platform/logging/summarize-error.js';
import { RequestCounterRepository } from './request-counter.repository.js';

const CLEANUP_INTERVAL_MS = 60_000;

/** Deletes expired counters at startup and then once a minute. */
@Injectable()
export class CounterCleanupService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CounterCleanupService.name);
  private timer?: NodeJS.Timeout;

  constructor(private readonly counters: RequestCounterRepository) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.runCleanup();
    this.timer = setInterval(() => void this.runCleanup(), CLEANUP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async runCleanup(): Promise<void> {
    try {
      await this.counters.deleteExpiredCounters();
    } catch (error) {
      this.logger.warn({ cause: summarizeError(error) }, 'deleting expired counters failed');
    }
  }
}
