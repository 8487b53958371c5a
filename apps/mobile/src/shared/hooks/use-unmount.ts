import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `listener` when the component unmounts. */
export function useUnmount(listener: () => void): void {
  const handleUnmount = useEffectEvent(listener);
  useEffect(() => () => handleUnmount(), []);
}
