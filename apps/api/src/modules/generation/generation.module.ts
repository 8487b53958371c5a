import { Module } from '@nestjs/common';

import { UsageModule } from '../usage/usage.module.js';
import { GenerationController } from './generation.controller.js';
import { GenerationService } from './generation.service.js';

@Module({
  imports: [UsageModule],
  controllers: [GenerationController],
  providers: [GenerationService],
})
export class GenerationModule {}
