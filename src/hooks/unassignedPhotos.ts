import { uniqBy, without } from 'es-toolkit/array';
import { useState } from 'react';

import type { ListQueryResult } from './api';
import { useUnassignedMediaQuery } from './media';
import { usePendingRecords, type PendingRecord } from './syncQueue';
import type { Attachment } from '../types/attachments';
import { toAttachment } from '../utils/attachments';

interface SelectionOptions {
  groupId: string | undefined;
  maxCount: number;
}

export interface UnassignedPhotoSelection {
  query: ListQueryResult<unknown>;
  pendingRecords: PendingRecord<unknown>[];
  photos: Attachment[];
  selectedPhotos: Attachment[];
  togglePhoto(id: string): void;
  clearSelection(): void;
}

/** A group's unassigned photos, the queued ones too. Sends no request without `groupId`. */
export function useUnassignedPhotoSelection({
  groupId,
  maxCount,
}: SelectionOptions): UnassignedPhotoSelection {
  const query = useUnassignedMediaQuery(groupId);
  const pendingRecords = usePendingRecords<{ groupId: string }>('unassignedMedia').filter(
    ({ draft }) => draft.values.groupId === groupId
  );
  // Ids, because a queued photo loses its local file once it has been sent.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const photos = uniqBy(
    [
      ...pendingRecords.flatMap(({ draft }) => draft.attachments),
      ...(query.data ?? []).map(toAttachment),
    ],
    photo => photo.id
  );
  const selectedPhotos = selectedIds.flatMap(id => photos.filter(photo => photo.id === id));

  return {
    query,
    pendingRecords,
    photos,
    selectedPhotos,
    togglePhoto(id) {
      if (selectedIds.includes(id)) setSelectedIds(without(selectedIds, id));
      else if (selectedPhotos.length < maxCount) setSelectedIds([...selectedIds, id]);
    },
    clearSelection: () => setSelectedIds([]),
  };
}
