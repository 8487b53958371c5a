import type { AudioFile } from '../src/modules/transcription/audio-inspector.port.js';
import { M4aInspector } from '../src/modules/transcription/m4a-inspector.js';

const WEBM_SIGNATURE = Buffer.from('1a45dfa3', 'hex');

/** The browser preview records WebM, and writes no duration that could be checked. */
export class WebmOrM4aInspector extends M4aInspector {
  override async inspectAudio(bytes: Buffer): Promise<AudioFile> {
    const isWebm = bytes.subarray(0, WEBM_SIGNATURE.length).equals(WEBM_SIGNATURE);
    return isWebm
      ? { bytes, extension: 'webm', mimeType: 'audio/webm' }
      : super.inspectAudio(bytes);
  }
}
