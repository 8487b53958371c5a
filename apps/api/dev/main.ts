import { createOpenAiAdapters } from '../src/create-openai-adapters.js';
import { createServer } from '../src/create-server.js';
import { parseOpenAiConfig } from '../src/platform/config/openai.config.js';
import { parseServerConfig } from '../src/platform/config/server.config.js';
import { exitWithError } from '../src/platform/logging/exit-with-error.js';
import { loadDevelopmentEnvironment } from './environment.js';
import { createFakeAdapters } from './fake-adapters.js';
import { prepareDatabase } from './prepare-database.js';
import { WebmOrM4aInspector } from './webm-or-m4a-inspector.js';

async function startDevelopmentServer(): Promise<void> {
  const environment = loadDevelopmentEnvironment();
  const config = parseServerConfig(environment);
  const hasApiKey = environment.OPENAI_API_KEY !== undefined;
  const adapters = hasApiKey
    ? createOpenAiAdapters(parseOpenAiConfig(environment))
    : createFakeAdapters();
  await prepareDatabase(config.databaseUrl);

  const app = await createServer({ config, audioInspector: new WebmOrM4aInspector(), ...adapters });
  app.enableCors({ exposedHeaders: ['Retry-After'] });
  await app.listen(config.port);

  const { port } = new URL(await app.getUrl());
  const provider = hasApiKey
    ? 'OpenAI'
    : 'sample transcripts and posts (OPENAI_API_KEY is not set)';
  console.info(`Utterpost API on port ${port}, using ${provider}`);
}

await startDevelopmentServer().catch(exitWithError);
