import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'provider_failed',
  'quota_exhausted',
  'too_many_uploads',
  'database_unavailable',
  'provider_timeout',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('For developers. Never quotes the request or the provider.'),
  })
  .meta({ id: 'ErrorResponse' });

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  provider_failed: 502,
  quota_exhausted: 503,
  too_many_uploads: 503,
  database_unavailable: 503,
  provider_timeout: 504,
} satisfies Record<ErrorCode, number>;

/** The only error whose `message` reaches a response or a log, so it must quote no content. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
