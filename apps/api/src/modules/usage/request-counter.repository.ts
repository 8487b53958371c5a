import assert from 'node:assert/strict';

import { Injectable } from '@nestjs/common';

import { Database } from '../../platform/database/database.js';

interface RequestCounter {
  requestCount: number;
  secondsUntilExpiry: number;
}

/** Each method is one statement, so the row lock keeps counts exact across replicas. */
@Injectable()
export class RequestCounterRepository {
  constructor(private readonly database: Database) {}

  /** Counts a request. An absent or expired counter starts a new window of `windowMs`. */
  async incrementCounter(key: string, windowMs: number): Promise<RequestCounter> {
    const [counter] = await this.database.queryRows<RequestCounter>({
      name: 'increment-counter',
      text: `
        INSERT INTO request_counters AS counter (key, request_count, expires_at)
        VALUES ($1, 1, now() + $2 * interval '1 millisecond')
        ON CONFLICT (key) DO UPDATE SET
          request_count = CASE WHEN counter.expires_at > now()
            THEN counter.request_count + 1 ELSE 1 END,
          expires_at = CASE WHEN counter.expires_at > now()
            THEN counter.expires_at ELSE excluded.expires_at END
        RETURNING
          request_count AS "requestCount",
          greatest(1, ceil(extract(epoch FROM expires_at - clock_timestamp())))::integer
            AS "secondsUntilExpiry"`,
      values: [key, windowMs],
    });
    assert.ok(counter, 'upsert into request_counters returned no row');
    return counter;
  }

  /** Counts a request unless the counter has reached `limit`, and returns whether it did. */
  async incrementCounterBelowLimit(key: string, windowMs: number, limit: number): Promise<boolean> {
    const rows = await this.database.queryRows({
      name: 'increment-counter-below-limit',
      text: `
        INSERT INTO request_counters AS counter (key, request_count, expires_at)
        VALUES ($1, 1, now() + $2 * interval '1 millisecond')
        ON CONFLICT (key) DO UPDATE SET request_count = counter.request_count + 1
        WHERE counter.request_count < $3
        RETURNING key`,
      values: [key, windowMs, limit],
    });
    return rows.length > 0;
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.queryRows({
      text: 'DELETE FROM request_counters WHERE expires_at <= now()',
    });
  }
}
