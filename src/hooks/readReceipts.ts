import { readReceiptPageSchema, type ReadReceipt } from '@kvist/contract/readReceipts';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiListQuery, useSendRequest, type ListQueryResult } from './api';
import { useUserRuntime } from './runtime';

/** `recordPath` is the record's API path, such as `/blog-posts/{id}`. */
export function useReadReceiptsQuery(recordPath: string): ListQueryResult<ReadReceipt> {
  return useApiListQuery({ path: `${recordPath}/read-receipts`, schema: readReceiptPageSchema });
}

/** Marks the record as read. Offline, the request waits for a connection, also after unmounting. */
export function useMarkRead(recordPath: string, isUnread: boolean | undefined): void {
  const { cache } = useUserRuntime();
  const sendRequest = useSendRequest();
  const { mutate: markRead } = useMutation({
    mutationFn: (path: string) => sendRequest({ method: 'post', path: `${path}/read` }),
    onSuccess: () => void cache.invalidatePaths(),
    networkMode: 'online',
    // A paused mutation is checked for removal at this interval, which by default is 0 here.
    gcTime: 60_000,
  });

  useEffect(() => {
    if (isUnread) markRead(recordPath);
  }, [recordPath, isUnread, markRead]);
}
