import { readFileSync, statSync } from 'node:fs';

const EXPORT_URL = new URL('../apps/mobile/dist/native/', import.meta.url);

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
}

interface NativeBundle {
  platform: string;
  byteCount: number;
  fontCount: number;
  sourcePaths: string[];
}

function readExportFile(path: string): string {
  return readFileSync(new URL(path, EXPORT_URL), 'utf8');
}

/** Describes the bundles that `npm run export:native --workspace apps/mobile` wrote. */
export function readNativeBundles(): NativeBundle[] {
  const { fileMetadata }: ExportMetadata = JSON.parse(readExportFile('metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    byteCount: statSync(new URL(bundle, EXPORT_URL)).size,
    fontCount: assets.filter(({ ext }) => ext === 'ttf').length,
    sourcePaths: JSON.parse(readExportFile(`${bundle}.map`)).sources,
  }));
}
