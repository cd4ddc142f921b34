import { readReceiptPageSchema, type ReadReceipt } from '@kvist/contract/readReceipts';

import { useApiListQuery, type ListQueryResult } from './api';

/** `recordPath` is the record's API path, such as `/blog-posts/{id}`. */
export function useReadReceiptsQuery(recordPath: string): ListQueryResult<ReadReceipt> {
  return useApiListQuery({ path: `${recordPath}/read-receipts`, schema: readReceiptPageSchema });
}
