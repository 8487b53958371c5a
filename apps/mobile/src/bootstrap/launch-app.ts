import type { AppDependencies } from '@/core/app-dependencies';
import { restorePendingRecording } from '@/features/recording/recording.thunks';

import { openStore, type OpenStoreResult } from './open-store';

export async function launchApp(dependencies: AppDependencies): Promise<OpenStoreResult> {
  const result = await openStore(dependencies);
  if (result.status === 'open') {
    // A file that cannot be deleted must not block the launch; the next launch tries again.
    await Promise.allSettled([
      result.store.dispatch(restorePendingRecording()),
      dependencies.fileExporter.deleteExportedFiles(),
    ]);
  }
  return result;
}
