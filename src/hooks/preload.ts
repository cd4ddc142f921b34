import { useEffect, useState } from 'react';

const PRELOAD_DELAY_MS = 5000;

/** Becomes true once the requests that Home needs have had time to finish. */
export function useIsPreloadDue(): boolean {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDue(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isDue;
}
