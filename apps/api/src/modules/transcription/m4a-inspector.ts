import { type IFormat, parseBuffer } from 'music-metadata';

import { ApiError } from '../../platform/http/api-error.js';
import type { AudioFile, AudioInspector } from './audio-inspector.port.js';
import { MAX_AUDIO_DURATION_SECONDS } from './transcription.schema.js';

// iOS writes the brand M4A; Android writes mp42 and isom.
const M4A_BRAND_PATTERN = /M4A|mp42|isom/;

function isM4aAudio({ container = '', hasAudio, hasVideo }: IFormat): boolean {
  return M4A_BRAND_PATTERN.test(container) && hasAudio === true && hasVideo !== true;
}

export class M4aInspector implements AudioInspector {
  async inspectAudio(bytes: Buffer): Promise<AudioFile> {
    // Naming the type keeps untrusted bytes away from the library's other parsers.
    const metadata = await parseBuffer(bytes, 'audio/mp4', { skipCovers: true }).catch(() => null);
    if (!metadata?.format.duration || !isM4aAudio(metadata.format)) {
      throw new ApiError('unsupported_media_type', 'audio is not a readable m4a file');
    }

    const durationSeconds = Math.round(metadata.format.duration);
    if (durationSeconds > MAX_AUDIO_DURATION_SECONDS) {
      throw new ApiError(
        'payload_too_large',
        `audio duration ${durationSeconds} s exceeds ${MAX_AUDIO_DURATION_SECONDS} s`,
      );
    }
    return { bytes, extension: 'm4a', mimeType: 'audio/mp4' };
  }
}
