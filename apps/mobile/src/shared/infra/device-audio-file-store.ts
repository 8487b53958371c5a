import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { AudioFileStore } from '@/core/ports/audio-file-store';

/** The directory in which expo-audio creates recordings. */
function getAudioDirectory(): Directory {
  return new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
}

// iOS moves the app's container during an update, so only the name in a stored URI is stable.
function resolveFile(fileUri: string): File {
  return new File(getAudioDirectory(), Paths.basename(fileUri));
}

async function deleteFilesExcept(fileUri: string | null): Promise<void> {
  const directory = getAudioDirectory();
  const keptName = fileUri === null ? null : Paths.basename(fileUri);
  for (const entry of directory.exists ? directory.list() : []) {
    if (entry.name !== keptName) {
      entry.delete();
    }
  }
}

export const deviceAudioFileStore: AudioFileStore = {
  async locateFile(fileUri) {
    const file = resolveFile(fileUri);
    return file.exists ? file.uri : null;
  },

  // expo/fetch uploads a File through its bytes(); it rejects { uri, name, type }.
  async openFile(fileUri) {
    return resolveFile(fileUri);
  },

  async deleteFile(fileUri) {
    const file = resolveFile(fileUri);
    if (file.exists) {
      file.delete();
    }
  },

  deleteFilesExcept,

  async clearCacheDirectory() {
    await deleteFilesExcept(null);
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // The OS keeps entries here that the app has no permission to delete.
      }
    }
  },
};
