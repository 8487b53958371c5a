import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '@/core/ports/file-exporter';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const deviceFileExporter: FileExporter = {
  // The receiving app may read the file after shareAsync resolves, so it is not deleted here.
  async exportTextFile(fileName, text) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },

  async deleteExportedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
