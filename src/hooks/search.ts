import { searchResultPageSchema, type SearchResult } from '@kvist/contract/search';

import { useApiListQuery, type ListQueryResult } from './api';
import type { SearchState } from '../store/searchStore';

export function useSearchQuery(search: SearchState): ListQueryResult<SearchResult> {
  return useApiListQuery({ path: '/search', params: search, schema: searchResultPageSchema, isCached: false });
}
