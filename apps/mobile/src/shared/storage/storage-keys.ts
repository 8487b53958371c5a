import type { KeyValueStorage } from '@/core/ports/key-value-storage';

/** Every key that the app writes starts with this prefix. */
export const STORAGE_KEY_PREFIX = 'utterpost:';

export async function getKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await getKeysByPrefix(storage, prefix);
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
