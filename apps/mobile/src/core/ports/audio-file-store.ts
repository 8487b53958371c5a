export interface AudioFileStore {
  /** Returns the file's current URI, or null when the file no longer exists. */
  locateFile(fileUri: string): Promise<string | null>;
  /** Returns a value that the runtime's `fetch` accepts as a multipart file. */
  openFile(fileUri: string): Promise<Blob>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileUri: string): Promise<void>;
  deleteFilesExcept(fileUri: string | null): Promise<void>;
  clearCacheDirectory(): Promise<void>;
}
