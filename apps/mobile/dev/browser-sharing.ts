import type { FileExporter } from '@/core/ports/file-exporter';
import type { LinkOpener } from '@/core/ports/link-opener';

// expo-linking would navigate the preview's own tab.
export const browserLinkOpener: LinkOpener = {
  async openLink(url) {
    window.open(url, '_blank', 'noopener');
  },
};

export const browserFileExporter: FileExporter = {
  async exportTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    link.download = fileName;
    link.click();
  },

  async deleteExportedFiles() {
    // A download leaves no temporary file.
  },
};
