import type { Page } from '@kvist/contract/common';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type MutationScope,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { compact, maxBy } from 'es-toolkit/array';
import { use } from 'react';
import type { z } from 'zod';

import { useFeedback } from './feedback';
import { useUserRuntime } from './runtime';
import { RequestScopeContext } from './scope';
import type { ApiRequest } from '../services/api/client';
import { getErrorStatus, isAccessError } from '../utils/errors';

interface ApiQueryOptions<Data> {
  path: string;
  params?: object;
  schema: z.ZodType<Data>;
  enabled?: boolean;
  /** False for routes that span schools, such as `/children`. */
  isScoped?: boolean;
  /** False when only a response fetched for this screen will do. */
  isCached?: boolean;
}

interface RecordQueryOptions<Data> extends ApiQueryOptions<Data> {
  /** Milliseconds for which a response counts as fresh, for data that rarely changes. */
  staleTime?: number;
}

export type RecordQueryResult<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isPaused' | 'refetch'
>;

export type ListQueryResult<Item> = UseInfiniteQueryResult<Item[]>;
export type ApiMutation<Variables, Response = void> = UseMutationResult<Response, Error, Variables>;

/** The key holds user, school, role and params, so a late response never shows in another scope. */
function useQueryKey(path: string, params: object = {}, isScoped: boolean = true): QueryKey {
  const { session } = useUserRuntime();
  const scope = isScoped ? use(RequestScopeContext) : undefined;
  return [path, { userId: session.user.id, ...scope, childId: scope?.childId ?? null }, params];
}

/** Returns a function that sends a request with the active school and role. */
export function useSendRequest(): <Response = void>(
  request: ApiRequest<Response>
) => Promise<Response> {
  const { api } = useUserRuntime();
  const scope = use(RequestScopeContext);
  return request => api.sendRequest({ scope, ...request });
}

export function useApiQuery<Data>({
  path,
  params,
  schema,
  enabled,
  isScoped,
  isCached = true,
  staleTime,
}: RecordQueryOptions<Data>): RecordQueryResult<Data> {
  const sendRequest = useSendRequest();
  const queryKey = useQueryKey(path, params, isScoped);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [...queryKey, isCached ? 'record' : 'uncached'],
    queryFn: () => sendRequest({ path, params, schema }),
    enabled,
    ...(staleTime !== undefined && { staleTime }),
    ...(!isCached && { persister: undefined, gcTime: 0 }),
  });
  return { data, error, isPaused, refetch };
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Reads a paged list. `data` is what `select` derives from the loaded pages. */
export function useApiPagesQuery<ListPage extends Page<unknown>, Data>(
  { path, params, schema, enabled, isScoped, isCached = true }: ApiQueryOptions<ListPage>,
  select: (data: InfiniteData<ListPage>) => Data
): UseInfiniteQueryResult<Data> {
  const sendRequest = useSendRequest();
  return useInfiniteQuery({
    queryKey: [...useQueryKey(path, params, isScoped), 'list'],
    queryFn: ({ pageParam }) =>
      sendRequest({ path, params: { ...params, cursor: pageParam }, schema }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select,
    enabled,
    ...(!isCached && { persister: undefined, gcTime: 0 }),
  });
}

/** Reads a paged list. `data` holds the items of every loaded page. */
export function useApiListQuery<Item>(options: ApiQueryOptions<Page<Item>>): ListQueryResult<Item> {
  return useApiPagesQuery(options, flattenPages<Item>);
}

interface ListedRecordOptions<Item> extends Pick<ApiQueryOptions<Item>, 'schema' | 'enabled'> {
  collectionPath: string;
  id: string;
  /** Copies of the collection's records that are loaded elsewhere, such as on Home. */
  otherItems?: Item[];
}

/**
 * Reads one record of a collection whose list items are whole records. A loaded copy stands in
 * until the response arrives, so the detail opens at once and offline.
 */
export function useListedRecordQuery<Item extends { id: string; version: number }>({
  collectionPath,
  id,
  otherItems = [],
  ...options
}: ListedRecordOptions<Item>): RecordQueryResult<Item> {
  const query = useApiQuery({ ...options, path: `${collectionPath}/${id}` });
  const queryKey = [...useQueryKey(collectionPath), 'list'];
  const listedItems = useQueryClient()
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  if (isAccessError(query.error)) return query;
  const copies = compact([query.data, ...listedItems, ...otherItems]).filter(
    item => item.id === id
  );
  return { ...query, data: maxBy(copies, item => item.version) };
}

interface ApiMutationOptions<Variables, Response> {
  buildRequest: (variables: Variables) => ApiRequest<Response>;
  /** The path prefixes to refetch afterwards. By default every query is refetched. */
  invalidatedPaths?: string[];
  /** False when the screen shows `mutation.error` itself, or the failure does not matter. */
  showsErrorToast?: boolean;
  /** Mutations with the same scope run one at a time, in order. */
  scope?: MutationScope;
  /** Runs even if the component has unmounted, unlike the callbacks of `mutate`. */
  onSuccess?: (response: Response, variables: Variables) => void;
}

/** A write that needs a connection. Editors use `useDraftEditor` instead. */
export function useApiMutation<Variables = void, Response = void>({
  buildRequest,
  invalidatedPaths,
  showsErrorToast = true,
  scope,
  onSuccess,
}: ApiMutationOptions<Variables, Response>): ApiMutation<Variables, Response> {
  const { cache } = useUserRuntime();
  const sendRequest = useSendRequest();
  const { showError } = useFeedback();
  return useMutation({
    scope,
    mutationFn: (variables: Variables) => sendRequest(buildRequest(variables)),
    onSuccess(response, variables) {
      onSuccess?.(response, variables);
      void cache.invalidatePaths(invalidatedPaths);
    },
    onError(error) {
      if (showsErrorToast) showError(error);
      // A conflict means that the screen shows stale data.
      if (getErrorStatus(error) === 409) void cache.invalidatePaths(invalidatedPaths);
    },
  });
}
