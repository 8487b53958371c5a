import { setStringAsync } from 'expo-clipboard';

/** Returns whether the clipboard now holds the text. */
export function copyToClipboard(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
