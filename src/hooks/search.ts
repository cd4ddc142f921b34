import { searchResultPageSchema, type SearchResult } from '@kvist/contract/search';

import { useApiListQuery, type ListQueryResult } from './api';
import { useIsOnline } from './network';
import type { SearchState } from '../store/searchStore';

export function useSearchQuery(search: SearchState): ListQueryResult<SearchResult> {
  const isOnline = useIsOnline();
  return useApiListQuery({
    enabled: isOnline,
    path: '/search',
    params: search,
    schema: searchResultPageSchema,
    isCached: false,
  });
}
