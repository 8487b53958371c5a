export interface FileExporter {
  /** Writes a temporary text file and offers it to other apps. */
  exportTextFile(fileName: string, text: string): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
