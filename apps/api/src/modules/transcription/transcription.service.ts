import { Injectable } from '@nestjs/common';

import { ServerConfig } from '../../platform/config/server.config.js';
import { runWithDeadline } from '../../platform/provider/run-with-deadline.js';
import { DailyQuotaService } from '../usage/daily-quota.service.js';
import { AudioInspector } from './audio-inspector.port.js';
import { isSilenceTranscript } from './silence.js';
import { Transcriber } from './transcriber.port.js';
import type { TranscribeRequest, TranscribeResponse } from './transcription.schema.js';

@Injectable()
export class TranscriptionService {
  constructor(
    private readonly config: ServerConfig,
    private readonly audioInspector: AudioInspector,
    private readonly dailyQuota: DailyQuotaService,
    private readonly transcriber: Transcriber,
  ) {}

  async transcribeAudio(
    bytes: Buffer,
    { language = 'auto', keywords = [] }: TranscribeRequest,
    disconnectSignal: AbortSignal,
  ): Promise<TranscribeResponse> {
    const audio = await this.audioInspector.inspectAudio(bytes);
    await this.dailyQuota.consumeQuota('transcribe');

    const transcript = await runWithDeadline(
      this.config.transcriptionTimeoutMs,
      disconnectSignal,
      (signal) => this.transcriber.transcribeAudio({ audio, language, keywords }, signal),
    );
    return { text: isSilenceTranscript(transcript, keywords) ? '' : transcript.trim() };
  }
}
