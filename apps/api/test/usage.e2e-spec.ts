import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { ServerConfig } from '../src/platform/config/server.config.js';
import { readFixture } from './support/requests.js';
import { startBackingServices, startReplica, startTestServer } from './support/test-server.js';

const EXPIRE_MINUTE_COUNTERS =
  "UPDATE request_counters SET expires_at = now() WHERE key LIKE '%:minute:%'";

/** Sends 20 concurrent requests to each of two replicas, and returns the statuses in order. */
async function sendBurstToTwoReplicas(config: Partial<ServerConfig>) {
  const { environment } = await startBackingServices();
  const replicas = [
    await startReplica(environment, config),
    await startReplica(environment, config),
  ];
  const responses = await Promise.all(
    replicas.flatMap((replica) => Array.from({ length: 20 }, () => replica.postGenerate())),
  );
  return responses.map(({ status }) => status).toSorted((first, second) => first - second);
}

describe('per-client rate limits', () => {
  it.each(['rateLimitPerMinute', 'rateLimitPerDay'])(
    'hold %s exactly across two replicas',
    async (limitName) => {
      // When
      const statuses = await sendBurstToTwoReplicas({ [limitName]: 13 });

      // Then
      expect(statuses).toEqual([...Array(13).fill(200), ...Array(27).fill(429)]);
    },
  );

  it('return 429 with Retry-After, without calling the provider', async () => {
    // Given
    const { api, provider } = await startTestServer({ rateLimitPerMinute: 1 });
    await api.postTranscribe();

    // When
    const response = await api.postTranscribe();

    // Then
    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.get('Retry-After'))).toSatisfy(
      (seconds) => seconds > 0 && seconds <= 60,
    );
    expect(provider.calls).toHaveLength(1);
  });

  it('start a new window when the minute ends', async () => {
    // Given
    const { api, database } = await startTestServer({ rateLimitPerMinute: 1 });
    await api.postGenerate();
    await database.executeSql(EXPIRE_MINUTE_COUNTERS);

    // When
    const responses = [await api.postGenerate(), await api.postGenerate()];

    // Then
    expect(responses.map(({ status }) => status)).toEqual([200, 429]);
  });

  it("do not count a request over the minute's limit against the day's", async () => {
    // Given
    const { api, database } = await startTestServer({ rateLimitPerMinute: 1, rateLimitPerDay: 2 });
    await api.postGenerate();
    await api.postGenerate().expect(429);
    await database.executeSql(EXPIRE_MINUTE_COUNTERS);

    // When
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
  });

  it('count each route separately', async () => {
    // Given
    const { api } = await startTestServer({ rateLimitPerMinute: 1 });
    await api.postTranscribe();

    // When
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
  });

  it.each([
    ['another IPv4 address', 200, '203.0.113.1', '203.0.113.2'],
    ['another IPv6 network', 200, '2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['the same IPv6 /64', 429, '2001:db8:0:1::1', '2001:db8:0:1::2'],
    ['the same client behind a forged hop', 429, '203.0.113.1', '198.51.100.9, 203.0.113.1'],
  ])('answer a request from %s with %i', async (_name, status, firstAddress, secondAddress) => {
    // Given
    const { api } = await startTestServer({ rateLimitPerMinute: 1, trustProxyHops: 1 });
    await api.postGenerate().set('X-Forwarded-For', firstAddress);

    // When
    const response = await api.postGenerate().set('X-Forwarded-For', secondAddress);

    // Then
    expect(response.status).toBe(status);
  });

  it('ignore X-Forwarded-For when no proxy is trusted', async () => {
    // Given
    const { api } = await startTestServer({ rateLimitPerMinute: 1, trustProxyHops: 0 });
    await api.postGenerate().set('X-Forwarded-For', '203.0.113.1');

    // When
    const response = await api.postGenerate().set('X-Forwarded-For', '203.0.113.2');

    // Then
    expect(response.status).toBe(429);
  });
});

describe('daily quota', () => {
  it('holds exactly across two replicas', async () => {
    // When
    const statuses = await sendBurstToTwoReplicas({
      dailyRequestQuota: 13,
      rateLimitPerMinute: 40,
    });

    // Then
    expect(statuses).toEqual([...Array(13).fill(200), ...Array(27).fill(503)]);
  });

  it('refuses every client once exhausted, without calling the provider', async () => {
    // Given
    const { api, provider } = await startTestServer({ dailyRequestQuota: 1 });
    await api.postTranscribe().set('X-Forwarded-For', '203.0.113.1');

    // When
    const response = await api.postTranscribe().set('X-Forwarded-For', '203.0.113.2');

    // Then
    expect(response).toMatchObject({ status: 503, body: { code: 'quota_exhausted' } });
    expect(provider.calls).toHaveLength(1);
  });

  it('counts each route separately', async () => {
    // Given
    const { api } = await startTestServer({ dailyRequestQuota: 1 });
    await api.postTranscribe();

    // When
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
  });

  it('is not consumed by a refused request', async () => {
    // Given
    const { api, database } = await startTestServer({
      dailyRequestQuota: 2,
      rateLimitPerMinute: 2,
    });
    await api.postGenerate();

    // When
    await api.postGenerate({ transcript: '' }).expect(400);
    await api.postGenerate().expect(429);
    await api.postTranscribe(readFixture('speech.webm')).expect(415);

    // Then
    const quotaCounters = await database.executeSql(
      "SELECT request_count FROM request_counters WHERE key LIKE '%:quota:%'",
    );
    expect(quotaCounters).toEqual([{ request_count: 1 }]);
  });

  it('resets at 00:00 UTC', async () => {
    // Given
    const { api } = await startTestServer({ dailyRequestQuota: 1 });
    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime('2027-03-01T23:00:00Z');
    await api.postGenerate();

    // When
    vi.setSystemTime('2027-03-02T00:00:00Z');
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
  });
});

describe('counter cleanup', () => {
  it('deletes only the expired rows within a minute', async () => {
    // Given
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { api, database } = await startTestServer();
    await api.postGenerate();
    await database.executeSql(EXPIRE_MINUTE_COUNTERS);

    // When
    vi.advanceTimersByTime(60_000);

    // Then
    await expect
      .poll(() =>
        database.executeSql(
          "SELECT split_part(key, ':', 2) AS name FROM request_counters ORDER BY name",
        ),
      )
      .toEqual([{ name: 'day' }, { name: 'quota' }]);
  });
});
