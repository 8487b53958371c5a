import { Logger } from '@nestjs/common';

import { createOpenAiAdapters } from './create-openai-adapters.js';
import { createServer } from './create-server.js';
import { M4aInspector } from './modules/transcription/m4a-inspector.js';
import { parseOpenAiConfig } from './platform/config/openai.config.js';
import { parseServerConfig } from './platform/config/server.config.js';
import { exitWithError } from './platform/logging/exit-with-error.js';

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const adapters = createOpenAiAdapters(parseOpenAiConfig(process.env));

  const app = await createServer({ config, audioInspector: new M4aInspector(), ...adapters });
  // process.exit lets pino flush its last lines.
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.port);

  const { port } = new URL(await app.getUrl());
  Logger.log(`Utterpost API on port ${port}`);
}

await startServer().catch(exitWithError);
