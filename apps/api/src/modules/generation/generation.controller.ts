import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';

import { ApiErrorResponses } from '../../platform/http/api-error-responses.decorator.js';
import { DisconnectSignal } from '../../platform/http/disconnect-signal.decorator.js';
import { RateLimited } from '../usage/rate-limit.guard.js';
import {
  type GenerateRequest,
  generateRequestSchema,
  type GenerateResponse,
  generateResponseSchema,
} from './generation.schema.js';
import { GenerationService } from './generation.service.js';

@Controller('generate')
export class GenerationController {
  constructor(private readonly generation: GenerationService) {}

  @Post()
  @HttpCode(200)
  @RateLimited()
  @ApiOperation({ summary: 'Write a post from a transcript' })
  @ApiOkResponse({ description: 'The post.', standardSchema: generateResponseSchema })
  @ApiErrorResponses({
    400: 'A field is invalid, or the JSON is malformed.',
    413: 'The JSON is over 256 kB.',
    502: 'The provider failed, refused or returned unusable output.',
    503: 'The daily quota is exhausted, or the database is unreachable.',
    504: 'The provider did not respond within 40 s.',
  })
  generatePost(
    @Body({ schema: generateRequestSchema }) request: GenerateRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<GenerateResponse> {
    return this.generation.generatePost(request, disconnectSignal);
  }
}
