import { useEffect, useRef } from 'react';

/** Calls `run` the first time that `isReady` is true, for a request that uses up a token. */
export function useRunOnce(isReady: boolean, run: () => void): void {
  const hasRunRef = useRef(false);
  useEffect(() => {
    if (!isReady || hasRunRef.current) return;
    hasRunRef.current = true;
    run();
  });
}
