import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock, which would pause the recorder and suspend requests. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
