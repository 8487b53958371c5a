export interface AudioFile {
  bytes: Buffer;
  extension: string;
  mimeType: string;
}

export abstract class AudioInspector {
  /** Identifies the format by content. Rejects with an `ApiError` if the audio is not acceptable. */
  abstract inspectAudio(bytes: Buffer): Promise<AudioFile>;
}
