import type { BottomSheetRef } from 'heroui-native/bottom-sheet';
import { type RefObject, useRef, useState } from 'react';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  /** Resolves after the animation, when it is safe to navigate or to present something else. */
  close: () => Promise<void>;
  nativeRef: RefObject<BottomSheetRef | null>;
  handleDismiss: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const nativeRef = useRef<BottomSheetRef>(null);

  return {
    isOpen,
    open: () => setIsOpen(true),
    close: async () => {
      await nativeRef.current?.dismiss();
      setIsOpen(false);
    },
    nativeRef,
    handleDismiss: () => setIsOpen(false),
  };
}
