import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';

import { summarizeError } from '../logging/summarize-error.js';
import { ApiError } from './api-error.js';

/** Replaces the messages of Nest, body-parser and multer, which quote the request. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }

  switch (error instanceof Error && 'status' in error ? error.status : undefined) {
    case 400:
      return new ApiError(
        'invalid_request',
        'request has malformed JSON, a malformed form or an unexpected form part',
      );
    case 404:
      return new ApiError('not_found', 'no route matches the method and path');
    case 413:
      return new ApiError('payload_too_large', "request body exceeds the route's size limit");
    case 415:
      return new ApiError('unsupported_media_type', 'content type or encoding is not supported');
    default:
      return new ApiError('internal_error', 'unexpected server error', { cause: error });
  }
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    // A disconnect aborts the upload or the provider call; that is no server failure.
    if (response.destroyed) {
      return;
    }

    const { status, code, message, cause } = toApiError(error);
    if (status >= 500) {
      this.logger.error({ code, cause: summarizeError(cause) }, message);
    }
    response.status(status).json({ code, message });
  }
}
