import { sortBy } from 'es-toolkit/array';

import type { CollectionStore } from '../../store/collectionStore';
import type { Draft, QueueItem } from '../../types/sync';
import type { ApiClient } from '../api/client';
import type { FileService } from '../device/files';

/** One user's drafts and queue. `api` carries that user's token, and no one else's. */
export interface SyncContext {
  api: ApiClient;
  files: FileService;
  drafts: CollectionStore<Draft>;
  queue: CollectionStore<QueueItem>;
}

export function sortBySequence<Item extends { sequence: number }>(items: Item[]): Item[] {
  return sortBy(items, ['sequence']);
}

export function listRecordItems({ queue }: SyncContext, recordId: string): QueueItem[] {
  return sortBySequence(queue.listItems().filter(item => item.draft.id === recordId));
}
