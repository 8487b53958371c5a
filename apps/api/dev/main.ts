import { createServer } from '../src/create-server.js';
import { parseServerConfig } from '../src/platform/config/server.config.js';
import { exitWithError } from '../src/platform/logging/exit-with-error.js';
import { loadDevelopmentEnvironment } from './environment.js';
import { createFakeAdapters } from './fake-adapters.js';
import { prepareDatabase } from './prepare-database.js';
import { WebmOrM4aInspector } from './webm-or-m4a-inspector.js';

async function startDevelopmentServer(): Promise<void> {
  const config = parseServerConfig(loadDevelopmentEnvironment());
  await prepareDatabase(config.databaseUrl);

  const app = await createServer({
    config,
    audioInspector: new WebmOrM4aInspector(),
    ...createFakeAdapters(),
  });
  app.enableCors({ exposedHeaders: ['Retry-After'] });
  await app.listen(config.port);
  console.info(`Utterpost API on port ${config.port}, using sample transcripts and posts`);
}

await startDevelopmentServer().catch(exitWithError);
