import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Returns a function that tells, after an await, whether the user still sees this component. */
export function useFocusCheck(): () => boolean {
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  return () => isFocusedRef.current;
}
