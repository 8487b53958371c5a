import { Injectable } from '@nestjs/common';

import { ServerConfig } from '../../platform/config/server.config.js';
import { runWithDeadline } from '../../platform/provider/run-with-deadline.js';
import { DailyQuotaService } from '../usage/daily-quota.service.js';
import { generateCheckedPost } from './generate-checked-post.js';
import type { GenerateRequest, GenerateResponse } from './generation.schema.js';
import { PostGenerator } from './post-generator.port.js';

@Injectable()
export class GenerationService {
  constructor(
    private readonly config: ServerConfig,
    private readonly dailyQuota: DailyQuotaService,
    private readonly postGenerator: PostGenerator,
  ) {}

  async generatePost(
    request: GenerateRequest,
    disconnectSignal: AbortSignal,
  ): Promise<GenerateResponse> {
    await this.dailyQuota.consumeQuota('generate');

    return runWithDeadline(this.config.generationTimeoutMs, disconnectSignal, (signal) =>
      generateCheckedPost(this.postGenerator, request, signal),
    );
  }
}
