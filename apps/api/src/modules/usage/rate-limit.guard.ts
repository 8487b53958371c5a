import { applyDecorators, type ExecutionContext, Injectable, UseGuards } from '@nestjs/common';
import { ApiTooManyRequestsResponse } from '@nestjs/swagger';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { Response } from 'express';

import { ApiError, errorResponseSchema } from '../../platform/http/api-error.js';

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
  // The base class would name the header after the window: `Retry-After-minute`.
  protected override throwThrottlingException(
    context: ExecutionContext,
    { limit, timeToExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    context.switchToHttp().getResponse<Response>().setHeader('Retry-After', timeToExpire);
    throw new ApiError(
      'rate_limited',
      `rate limit of ${limit} requests exceeded; retry after ${timeToExpire} s`,
    );
  }
}

/** Applies the per-client limits to a route, and documents its 429 response. */
export function RateLimited(): MethodDecorator {
  return applyDecorators(
    UseGuards(RateLimitGuard),
    ApiTooManyRequestsResponse({
      description: 'The client is over its rate limit.',
      standardSchema: errorResponseSchema,
      headers: {
        'Retry-After': {
          description: 'Seconds until the limit resets.',
          schema: { type: 'integer' },
        },
      },
    }),
  );
}
