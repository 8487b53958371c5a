import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { z } from 'zod';

import { ApiErrorFilter } from './api-error.filter.js';
import { ApiError } from './api-error.js';

const MAX_JSON_BYTES = 256 * 1024;
const MAX_REPORTED_ISSUES = 10;
// The app abandons an upload after 60 s; a slower sender would only occupy an upload slot.
const RECEIVE_TIMEOUT_MS = 60_000;

function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const descriptions = issues
        .slice(0, MAX_REPORTED_ISSUES)
        .map(({ path = [], message }) => `${z.core.toDotPath(path) || 'body'}: ${message}`);
      return new ApiError('invalid_request', descriptions.join('; '));
    },
  });
}

export function configureHttp(app: NestExpressApplication, trustProxyHops: number): void {
  app.getHttpServer().requestTimeout = RECEIVE_TIMEOUT_MS;
  app.set('trust proxy', trustProxyHops);
  app.disable('x-powered-by');
  app.disable('etag');
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiErrorFilter());
}
