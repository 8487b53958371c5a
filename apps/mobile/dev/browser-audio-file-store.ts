import type { AudioFileStore } from '@/core/ports/audio-file-store';

const CACHE_NAME = 'utterpost-audio';
/** The URIs that were created since the page loaded. */
const currentUris = new Set<string>();

function getCacheKey(fileUri: string): string {
  return `${window.location.origin}/audio/${encodeURIComponent(fileUri)}`;
}

async function openFile(fileUri: string): Promise<Blob> {
  const cachedResponse = await caches.match(getCacheKey(fileUri));
  return (cachedResponse ?? (await fetch(fileUri))).blob();
}

async function deleteFile(fileUri: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(fileUri));
}

/** A browser records to a blob: URL, which a reload invalidates, so Cache Storage holds a copy. */
export const browserAudioFileStore: AudioFileStore = {
  async locateFile(fileUri) {
    if (currentUris.has(fileUri)) {
      return fileUri;
    }
    const audio = await openFile(fileUri).catch(() => null);
    if (!audio) {
      return null;
    }
    const currentUri = URL.createObjectURL(audio);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(currentUri), new Response(audio));
    currentUris.add(currentUri);
    return currentUri;
  },

  openFile,
  deleteFile,

  async deleteFilesExcept(fileUri) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (fileUri === null || request.url !== getCacheKey(fileUri)) {
        await cache.delete(request);
      }
    }
  },

  async clearCacheDirectory() {
    await caches.delete(CACHE_NAME);
  },
};
