import { describe, expect, it } from 'vitest';

import { startDatabaseProxy } from './support/database-proxy.js';
import { startBackingServices, startReplica } from './support/test-server.js';

async function startServerWithOutage() {
  const { provider, database, environment } = await startBackingServices();
  const databaseProxy = await startDatabaseProxy(database.url);
  const api = await startReplica(environment, { databaseUrl: databaseProxy.url });
  await api.http.get('/health').expect(200, { status: 'ok' });
  databaseProxy.beginOutage();
  return { api, provider, databaseProxy };
}

describe('database outage', () => {
  it('makes /health return 503', async () => {
    // Given
    const { api } = await startServerWithOutage();

    // When
    const response = await api.http.get('/health');

    // Then
    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });

  it('refuses requests instead of calling the provider uncounted', async () => {
    // Given
    const { api, provider } = await startServerWithOutage();

    // When
    const responses = [await api.postGenerate(), await api.postTranscribe()];

    // Then
    expect(responses.map(({ status }) => status)).toEqual([503, 503]);
    expect(provider.calls).toHaveLength(0);
  });

  it('needs no server restart once the database is back', async () => {
    // Given
    const { api, databaseProxy } = await startServerWithOutage();
    await api.postGenerate().expect(503);

    // When
    databaseProxy.endOutage();
    const response = await api.postGenerate();

    // Then
    expect(response.status).toBe(200);
  });
});
