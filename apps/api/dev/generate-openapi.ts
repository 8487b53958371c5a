import { writeFile } from 'node:fs/promises';

import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { createServer } from '../src/create-server.js';
import { M4aInspector } from '../src/modules/transcription/m4a-inspector.js';
import { parseServerConfig } from '../src/platform/config/server.config.js';
import { DEVELOPMENT_DEFAULTS } from './environment.js';
import { createFakeAdapters } from './fake-adapters.js';

// The server is never started, so it opens no database connection.
const app = await createServer({
  config: parseServerConfig(DEVELOPMENT_DEFAULTS),
  audioInspector: new M4aInspector(),
  ...createFakeAdapters(),
});

const baseDocument = new DocumentBuilder()
  .setTitle('Utterpost API')
  .setDescription('Transcribes a spoken idea and writes a post from it. Stores no content.')
  .setVersion('1.0.0')
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
