import {
  driveItemPageSchema,
  drivePageSchema,
  type Drive,
  type DriveItem,
  type DriveItemQuery,
  type DriveProviderName,
} from '@kvist/contract/drives';
import { mediaSchema, type Media } from '@kvist/contract/media';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  useApiMutation,
  useApiQuery,
  useSendRequest,
  type ApiMutation,
  type ListQueryResult,
} from './api';
import { useServices, useUserRuntime } from './runtime';
import { useScope } from './scope';
import { authorizeInBrowser } from '../services/auth/authorizeInBrowser';

const DRIVES_PATH = '/drives';
const ITEM_PAGE_SIZE = 50;
// The server downloads up to 25 MB, and may convert it, before it answers.
const IMPORT_TIMEOUT_MS = 120_000;

/** Lists the drives that the server has settings for. Children and administrators have none. */
export function useDrives(enabled: boolean = true): Drive[] {
  const { role } = useScope();
  const canUseDrives = role !== 'child' && role !== 'admin';
  const query = useApiQuery({
    path: DRIVES_PATH,
    schema: drivePageSchema,
    enabled: enabled && canUseDrives,
  });
  return query.data?.items ?? [];
}

/** Not persisted: the names of a user's private files must not stay on a shared device. */
export function useDriveItemsQuery(
  provider: DriveProviderName,
  params: Pick<DriveItemQuery, 'parentId' | 'query'>
): ListQueryResult<DriveItem> {
  const sendRequest = useSendRequest();
  const path = `${DRIVES_PATH}/${provider}/files`;
  return useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) =>
      sendRequest({
        path,
        params: { ...params, limit: ITEM_PAGE_SIZE, cursor: pageParam },
        schema: driveItemPageSchema,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    persister: undefined,
    gcTime: 0,
  });
}

export function useConnectDriveMutation(provider: DriveProviderName): ApiMutation<void> {
  const { authSession } = useServices();
  const { cache } = useUserRuntime();
  const sendRequest = useSendRequest();
  const drivePath = `${DRIVES_PATH}/${provider}`;

  async function connectDrive(): Promise<void> {
    const body = await authorizeInBrowser(authSession, sendRequest, `${drivePath}/start`);
    await sendRequest({ method: 'post', path: `${drivePath}/complete`, body });
    await cache.invalidatePaths([DRIVES_PATH]);
  }

  return useMutation({ mutationFn: connectDrive });
}

export function useDisconnectDriveMutation(provider: DriveProviderName): ApiMutation<void> {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', path: `${DRIVES_PATH}/${provider}/connection` }),
    invalidatedPaths: [DRIVES_PATH],
  });
}

/** Returns a function that has the server copy a drive file to the user's media. */
export function useImportDriveFile(): (
  provider: DriveProviderName,
  fileId: string
) => Promise<Media> {
  const sendRequest = useSendRequest();
  return (provider, fileId) =>
    sendRequest({
      method: 'post',
      path: `${DRIVES_PATH}/${provider}/imports`,
      body: { id: randomUUID(), fileId },
      schema: mediaSchema,
      timeout: IMPORT_TIMEOUT_MS,
    });
}
