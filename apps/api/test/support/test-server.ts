import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createOpenAiAdapters } from '../../src/create-openai-adapters.js';
import { createServer } from '../../src/create-server.js';
import { M4aInspector } from '../../src/modules/transcription/m4a-inspector.js';
import { parseOpenAiConfig } from '../../src/platform/config/openai.config.js';
import { parseServerConfig, type ServerConfig } from '../../src/platform/config/server.config.js';
import { startFakeProvider } from './fake-provider.js';
import { spawnNodeProcess, TYPESCRIPT_FLAG } from './node-process.js';
import { buildGenerateRequest, type GenerateRequestOverrides, readFixture } from './requests.js';
import { createTemporaryDatabase } from './temporary-database.js';

export function createApiClient(url: string) {
  const http = supertest(url);
  return {
    url,
    http,
    postGenerate: (overrides?: GenerateRequestOverrides) =>
      http.post('/generate').send(buildGenerateRequest(overrides)),
    postTranscribe: (audio: Buffer = readFixture('speech.m4a')) =>
      http.post('/transcribe').attach('audio', audio, 'recording.m4a'),
  };
}

/** A fake provider, a database, and the production environment that points at both. */
export async function startBackingServices() {
  const provider = await startFakeProvider();
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const environment = {
    PORT: '0',
    DATABASE_URL: database.url,
    OPENAI_API_KEY: 'sk-test-key',
    OPENAI_BASE_URL: provider.baseUrl,
    RATE_LIMIT_SECRET: 'test-rate-limit-secret',
    TRUST_PROXY_HOPS: '1',
    DAILY_REQUEST_QUOTA: '1000',
  };
  return { provider, database, environment };
}

/** Starts the server with its production adapters, in this process. */
export async function startReplica(
  environment: NodeJS.ProcessEnv,
  overrides: Partial<ServerConfig> = {},
) {
  const app = await createServer({
    config: Object.assign(parseServerConfig({ ...environment, LOG_LEVEL: 'silent' }), overrides),
    audioInspector: new M4aInspector(),
    ...createOpenAiAdapters(parseOpenAiConfig(environment)),
  });
  await app.listen(0, '127.0.0.1');
  onTestFinished(async () => {
    app.getHttpServer().closeAllConnections();
    await app.close();
  });
  return createApiClient(await app.getUrl());
}

export async function startTestServer(overrides?: Partial<ServerConfig>) {
  const services = await startBackingServices();
  return { ...services, api: await startReplica(services.environment, overrides) };
}

/** Runs an entry point as a process of its own, for tests of its output, signals and exit code. */
export function spawnEntryPoint(entryPath: string, environment: NodeJS.ProcessEnv) {
  const nodeProcess = spawnNodeProcess([TYPESCRIPT_FLAG, entryPath], environment);
  onTestFinished(nodeProcess.terminateProcess);
  return nodeProcess;
}
