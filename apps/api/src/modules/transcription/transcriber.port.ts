import type { AudioFile } from './audio-inspector.port.js';

export interface TranscriberInput {
  audio: AudioFile;
  /** "auto" or a BCP-47 tag. */
  language: string;
  keywords: string[];
}

export abstract class Transcriber {
  abstract transcribeAudio(input: TranscriberInput, signal: AbortSignal): Promise<string>;
}
