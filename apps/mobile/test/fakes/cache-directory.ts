import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where expo-audio's native code creates a recording. */
export function getAudioUri(fileName: string) {
  return new File(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio', fileName).uri;
}

export function writeFile(fileUri: string, content: string) {
  const file = new File(fileUri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
}

function readFiles(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? readFiles(entry) : entry.textSync()));
}

/** Returns the content of every file under the cache directory. */
export function readCacheFiles() {
  return readFiles(Paths.cache);
}

export function evictCacheFiles() {
  Paths.cache.list().forEach((entry) => entry.delete());
}
