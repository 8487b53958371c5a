import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Pool, type QueryConfig, type QueryResultRow } from 'pg';

import { ServerConfig } from '../config/server.config.js';
import { ApiError } from '../http/api-error.js';
import { summarizeError } from '../logging/summarize-error.js';

const DATABASE_TIMEOUT_MS = 3000;

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: Pool;

  constructor(config: ServerConfig) {
    this.pool = new Pool({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    // Without a listener, a database restart ends the process.
    this.pool.on('error', (error) => {
      this.logger.warn({ cause: summarizeError(error) }, 'idle database connection closed');
    });
  }

  async queryRows<Row extends QueryResultRow>(query: QueryConfig): Promise<Row[]> {
    try {
      const result = await this.pool.query<Row>(query);
      return result.rows;
    } catch (error) {
      throw new ApiError('database_unavailable', 'database query failed', { cause: error });
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
