import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  onlineManager,
  QueryCache,
  QueryClient,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';

import { createCacheStorage } from './cacheStorage';
import { clearMediaCaches } from './userCache';
import { getUserKeyPrefix } from '../../store/storageKeys';
import { getErrorCode, isAccessError, isTransientError } from '../../utils/errors';
import type { DeviceServices } from '../device/deviceServices';

/** Increment when a response schema changes, so that no screen reads data in the old shape. */
const CACHE_FORMAT_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const RETRY_DELAY_MS = 1000;
const STALE_TIME_MS = 30_000;
const MAX_PERSISTED_PAGE_COUNT = 3;
const KEY_PREFIX = 'query';

export interface UserQueryCache {
  queryClient: QueryClient;
  /** Refetches the queries whose path starts with one of `paths`, or all of them. */
  invalidatePaths(paths?: string[]): Promise<void>;
  /** Deletes the stored records and media, after the user has lost access to some of them. */
  purge(): Promise<void>;
  close(): void;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (!isInfiniteData(data)) return JSON.stringify(query);
  const firstPages = {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

/** Retries once. A timeout is not retried: the user has already waited 15 s. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && isTransientError(error) && getErrorCode(error) !== 'timeout';
}

export async function createUserQueryCache(
  services: DeviceServices,
  userId: string
): Promise<UserQueryCache> {
  const storage = await createCacheStorage(services.storage, getUserKeyPrefix(userId, 'cache'));
  const { persisterFn } = experimental_createQueryPersister({
    storage,
    prefix: KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    serialize: serializeQuery,
    refetchOnRestore: 'always',
  });

  /** A list that is not on screen would otherwise show a refused record again, offline. */
  function removeStoredLists(collectionPath: string): void {
    queryClient.removeQueries({ type: 'inactive', queryKey: [collectionPath] });
    void storage.clear(`${KEY_PREFIX}-["${collectionPath}"`);
  }

  const queryCache = new QueryCache({
    onError(error, query) {
      const isRepeatedError = query.state.data === undefined && query.state.errorUpdateCount > 1;
      if (!isAccessError(error) || isRepeatedError) return;
      query.setState({ data: undefined });
      void storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
      removeStoredLists(String(query.queryKey[0]).replace(/\/[^/]*$/, ''));
      void clearMediaCaches(services);
      // The cause can be a lost membership or guardian link, which other queries depend on.
      void queryClient.invalidateQueries({
        // Refetching a query that is already refused would flash its loading state.
        predicate: other =>
          other.queryHash !== query.queryHash && !isAccessError(other.state.error),
      });
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'offlineFirst',
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
        // A query pauses, and so shows its offline state, only after this delay.
        retryDelay: () => (onlineManager.isOnline() ? RETRY_DELAY_MS : 0),
      },
      // A mutation fails at once when offline. Writes that must wait go through the sync queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return {
    queryClient,
    invalidatePaths(paths) {
      const predicate = ({ queryKey }: Query): boolean =>
        !paths || paths.some(path => String(queryKey[0]).startsWith(path));
      // Invalidation alone would reuse a first fetch that started before the change. With
      // `silent`, whoever awaits the cancelled fetch gets its replacement.
      void queryClient.cancelQueries(
        { type: 'active', fetchStatus: 'fetching', predicate },
        { silent: true }
      );
      return queryClient.invalidateQueries({ predicate });
    },
    async purge() {
      queryClient.removeQueries({ type: 'inactive' });
      await Promise.all([storage.clear(), clearMediaCaches(services)]);
      await queryClient.invalidateQueries();
    },
    close() {
      storage.close();
      queryClient.clear();
    },
  };
}
