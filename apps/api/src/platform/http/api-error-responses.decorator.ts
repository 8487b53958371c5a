import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';

import { errorResponseSchema } from './api-error.js';

/** Documents a route's error statuses in the OpenAPI file. */
export function ApiErrorResponses(descriptionByStatus: Record<number, string>): MethodDecorator {
  return applyDecorators(
    ...Object.entries(descriptionByStatus).map(([status, description]) =>
      ApiResponse({ status: Number(status), description, standardSchema: errorResponseSchema }),
    ),
  );
}
