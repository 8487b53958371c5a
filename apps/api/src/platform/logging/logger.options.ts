import type { Request, Response } from 'express';
import type { Params } from 'nestjs-pino';

const ROUTE_PATHS = new Set(['/transcribe', '/generate', '/health']);

interface RequestSummary {
  method: string;
  path: string | undefined;
  status: number | undefined;
  durationMs: number;
}

/** An allowlist: pino-http's defaults record the address, the headers and the full URL. */
function summarizeRequest(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): RequestSummary {
  return {
    method: request.method,
    path: ROUTE_PATHS.has(request.originalUrl) ? request.originalUrl : undefined,
    status: response.headersSent ? response.statusCode : undefined,
    durationMs: responseTime,
  };
}

export function buildLoggerParams(level: string): Params<Request, Response> {
  return {
    pinoHttp: {
      level,
      serializers: { req: () => undefined },
      customSuccessObject: summarizeRequest,
      customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
        summarizeRequest(request, response, timing),
    },
  };
}
