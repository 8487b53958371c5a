import { useRef, useState } from 'react';

import { useAppStateChange } from './use-app-state-change';
import { useUnmount } from './use-unmount';

const AUTOSAVE_INTERVAL_MS = 1000;

export interface Draft {
  text: string;
  isDirty: boolean;
  changeText: (text: string) => void;
  saveText: () => void;
}

/** Holds typed text locally, and saves it every second, on backgrounding and on unmount. */
export function useAutosave(initialText: string, onSave: (text: string) => void): Draft {
  const [text, setText] = useState(initialText);
  const [isDirty, setIsDirty] = useState(false);
  const unsavedTextRef = useRef<string>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveText(): void {
    if (unsavedTextRef.current !== null) {
      clearTimeout(timerRef.current);
      onSave(unsavedTextRef.current);
      unsavedTextRef.current = null;
      setIsDirty(false);
    }
  }

  function changeText(nextText: string): void {
    if (unsavedTextRef.current === null) {
      timerRef.current = setTimeout(saveText, AUTOSAVE_INTERVAL_MS);
    }
    unsavedTextRef.current = nextText;
    setText(nextText);
    setIsDirty(true);
  }

  useUnmount(saveText);
  useAppStateChange(saveText);

  return { text, isDirty, changeText, saveText };
}
