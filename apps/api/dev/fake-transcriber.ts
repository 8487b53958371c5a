import { setTimeout as delay } from 'node:timers/promises';

import type {
  Transcriber,
  TranscriberInput,
} from '../src/modules/transcription/transcriber.port.js';
import { SAMPLE_IDEAS } from './sample-ideas.js';

/** Ignores the audio and returns the sample ideas in rotation. */
export class FakeTranscriber implements Transcriber {
  private transcriptionCount = 0;

  constructor(private readonly latencyMs: number) {}

  async transcribeAudio(_input: TranscriberInput, signal: AbortSignal): Promise<string> {
    await delay(this.latencyMs, undefined, { signal });

    const idea = SAMPLE_IDEAS[this.transcriptionCount % SAMPLE_IDEAS.length];
    this.transcriptionCount += 1;
    return idea?.transcript ?? '';
  }
}
