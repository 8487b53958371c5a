import { describe, expect, it } from 'vitest';

import { SAMPLE_IDEAS } from '../dev/sample-ideas.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { DEFAULT_POST, startFakeProvider } from './support/fake-provider.js';
import { buildDraftReply } from './support/provider-replies.js';
import { readFixture } from './support/requests.js';
import { createApiClient, spawnEntryPoint, startBackingServices } from './support/test-server.js';

describe('production entry point', () => {
  it('refuses to start without OPENAI_API_KEY, in one line that names it', async () => {
    // Given
    const { environment } = await startBackingServices();

    // When
    const server = spawnEntryPoint('src/main.ts', { ...environment, OPENAI_API_KEY: '' });

    // Then
    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toBe('Invalid configuration: OPENAI_API_KEY is not set\n');
  });

  it('finishes a request in progress on SIGTERM', async () => {
    // Given
    const { provider, environment } = await startBackingServices();
    const server = spawnEntryPoint('src/main.ts', environment);
    const api = createApiClient(await server.waitForUrl());
    provider.queueReplies('pending');
    const responseBody = api.postGenerate().then(({ body }) => body);
    const call = await provider.waitForCall();

    // When
    void server.terminateProcess();
    await expect
      .poll(() =>
        api.http.get('/health').then(
          () => 'open',
          () => 'closed',
        ),
      )
      .toBe('closed');
    call.sendReply(buildDraftReply('We shipped.'));

    // Then
    expect(await responseBody).toEqual({ text: 'We shipped.' });
    expect(await server.waitForExitCode()).toBe(0);
  });
});

describe('development entry point', () => {
  it("answers the browser preview's WebM upload with a sample when there is no key", async () => {
    // Given
    const { environment } = await startBackingServices();
    const server = spawnEntryPoint('dev/main.ts', { ...environment, OPENAI_API_KEY: '' });
    const api = createApiClient(await server.waitForUrl());

    // When
    const response = await api.postTranscribe(readFixture('speech.webm'));

    // Then
    expect(response.body).toEqual({ text: SAMPLE_IDEAS[0]?.transcript });
    expect(response.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('calls the provider when there is a key', async () => {
    // Given
    const { environment } = await startBackingServices();
    const server = spawnEntryPoint('dev/main.ts', environment);
    const api = createApiClient(await server.waitForUrl());

    // When
    const response = await api.postGenerate({ transcript: 'Another idea' });

    // Then
    expect(response.body).toEqual({ text: DEFAULT_POST });
    expect(server.getOutput()).toContain('using OpenAI');
  });

  it('reports an unreachable database in one line, without its password', async () => {
    // Given
    const { database, environment } = await startBackingServices();
    const databaseProxy = await startDatabaseProxy(database.url);
    databaseProxy.beginOutage();
    const { host, pathname } = new URL(databaseProxy.url);

    // When
    const server = spawnEntryPoint('dev/main.ts', {
      ...environment,
      DATABASE_URL: databaseProxy.url,
    });

    // Then
    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toBe(
      `Cannot reach PostgreSQL at ${host}${pathname} (no connection). Start it, or set DATABASE_URL.\n`,
    );
  });
});

describe('evaluation entry point', () => {
  it('reports no score without a key', async () => {
    // Given
    const { baseUrl } = await startFakeProvider();

    // When
    const evaluation = spawnEntryPoint('evaluation/main.ts', {
      OPENAI_API_KEY: '',
      OPENAI_BASE_URL: baseUrl,
    });

    // Then
    expect(await evaluation.waitForExitCode()).toBe(1);
    expect(evaluation.getOutput()).toMatch(/^OPENAI_API_KEY is not set\..* no score\.\n$/);
  });

  it('scores zero for a provider that ignores the transcript', async () => {
    // Given
    const { baseUrl } = await startFakeProvider();

    // When
    const evaluation = spawnEntryPoint('evaluation/main.ts', {
      OPENAI_API_KEY: 'sk-test-key',
      OPENAI_BASE_URL: baseUrl,
    });
    await evaluation.waitForExitCode();

    // Then
    expect(evaluation.getOutput()).toMatch(/: 0 of \d+ cases passed/);
  });
});
