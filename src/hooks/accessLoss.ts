import { useEffect, useRef } from 'react';

import { useUserRuntime } from './runtime';

/** Purges the cache when a school, group or child disappears from `items`. */
export function usePurgeOnAccessLoss(items: { id: string }[] | undefined): void {
  const { cache } = useUserRuntime();
  const previousIds = useRef<string[]>([]);

  useEffect(() => {
    if (!items) return;
    const ids = items.map(item => item.id);
    if (previousIds.current.some(id => !ids.includes(id))) void cache.purge();
    previousIds.current = ids;
  }, [items, cache]);
}
