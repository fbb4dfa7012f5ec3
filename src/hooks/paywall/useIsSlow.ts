import { useEffect, useState } from 'react';

export const SLOW_STORE_TIMEOUT_MS = 10_000;

/** Returns true once `isWaiting` has stayed true for the timeout. */
export function useIsSlow(isWaiting: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), SLOW_STORE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);

  return isWaiting && hasTimedOut;
}
