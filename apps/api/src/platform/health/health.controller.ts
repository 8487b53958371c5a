import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';

import { Database } from '../database/database.js';
import { ApiErrorResponses } from '../http/api-error-responses.decorator.js';

const healthResponseSchema = z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' });

type HealthResponse = z.infer<typeof healthResponseSchema>;

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: 'Report whether the server can reach its database' })
  @ApiOkResponse({ description: 'The server is ready.', standardSchema: healthResponseSchema })
  @ApiErrorResponses({ 503: 'The database is unreachable.' })
  async checkHealth(): Promise<HealthResponse> {
    await this.database.queryRows({ text: 'SELECT 1' });
    return { status: 'ok' };
  }
}
