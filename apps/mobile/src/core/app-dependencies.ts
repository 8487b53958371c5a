import type { AudioFileStore } from './ports/audio-file-store';
import type { Billing } from './ports/billing';
import type { FileExporter } from './ports/file-exporter';
import type { KeyValueStorage } from './ports/key-value-storage';
import type { LinkOpener } from './ports/link-opener';

/** What an entry point passes to the app. */
export interface AppDependencies {
  apiUrl: string;
  audioFileStore: AudioFileStore;
  billing: Billing;
  fileExporter: FileExporter;
  linkOpener: LinkOpener;
  storage: KeyValueStorage;
}
