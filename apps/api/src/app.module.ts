import { type DynamicModule, Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';

import { GenerationModule } from './modules/generation/generation.module.js';
import { PostGenerator } from './modules/generation/post-generator.port.js';
import { AudioInspector } from './modules/transcription/audio-inspector.port.js';
import { Transcriber } from './modules/transcription/transcriber.port.js';
import { TranscriptionModule } from './modules/transcription/transcription.module.js';
import { ServerConfig } from './platform/config/server.config.js';
import { HealthModule } from './platform/health/health.module.js';
import { buildLoggerParams } from './platform/logging/logger.options.js';

export interface ProviderAdapters {
  transcriber: Transcriber;
  postGenerator: PostGenerator;
}

export interface ServerDependencies extends ProviderAdapters {
  config: ServerConfig;
  audioInspector: AudioInspector;
}

@Module({ imports: [TranscriptionModule, GenerationModule, HealthModule] })
export class AppModule {
  /** Makes the entry point's dependencies injectable in every module. */
  static forRoot({
    config,
    audioInspector,
    transcriber,
    postGenerator,
  }: ServerDependencies): DynamicModule {
    const providers = [
      { provide: ServerConfig, useValue: config },
      { provide: AudioInspector, useValue: audioInspector },
      { provide: Transcriber, useValue: transcriber },
      { provide: PostGenerator, useValue: postGenerator },
    ];
    return {
      module: AppModule,
      global: true,
      imports: [LoggerModule.forRoot(buildLoggerParams(config.logLevel))],
      providers,
      exports: providers,
    };
  }
}
