import { debounce, type DebouncedFunction } from 'es-toolkit/function';
import { useEffect, useMemo } from 'react';

const SEARCH_DELAY_MS = 300;

/** Calls `onSearch` once the typing pauses. `onSearch` must keep its identity between renders. */
export function useDebouncedSearch(
  onSearch: (text: string) => void
): DebouncedFunction<typeof onSearch> {
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);
  return scheduleSearch;
}
