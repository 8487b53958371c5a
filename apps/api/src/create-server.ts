import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';

import { AppModule, type ServerDependencies } from './app.module.js';
import { configureHttp } from './platform/http/configure-http.js';

/** Builds the server that production, development and tests share. The caller starts it. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(dependencies), {
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  configureHttp(app, dependencies.config.trustProxyHops);
  return app;
}
