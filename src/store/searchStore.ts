import type { SearchQuery } from '@kvist/contract/search';
import { createStore, type StoreApi } from 'zustand';

export type SearchState = Pick<SearchQuery, 'query' | 'kind'>;

/** The user's latest search, in memory only. It outlasts the screen, which opening a tab closes. */
export function createSearchStore(): StoreApi<SearchState> {
  return createStore<SearchState>(() => ({ query: '' }));
}
