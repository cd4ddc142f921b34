import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import type { AttachmentDetails } from '@kvist/contract/media';
import { difference } from 'es-toolkit';

import { buildPhotoFilter, requireAttachableMedia } from '../../access/media';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { ValidationError } from '../../http/errors';
import { replacePhotoTags } from '../photoPermission/photoTags';
import { recordPhotoPublication } from '../photoPermission/publications';

interface AttachmentUpdate extends AttachmentDetails {
  /** When omitted, the record keeps its attachments. */
  mediaIds?: string[];
  /**
   * The groups whose families can now read the record, or several copies of it. Empty for a draft
   * and for a record that only one family reads.
   */
  audienceGroupIds: string[];
}

interface StoredAttachment {
  mediaId: string;
  caption: string | null;
  isVisible: boolean;
}

function listStoredAttachments(
  transaction: RequestContext,
  recordId: string
): Promise<StoredAttachment[]> {
  return queryRows<StoredAttachment>(
    transaction.db,
    `select attachments.media_id, attachments.caption, :photoFilter as is_visible
     from attachments join media on media.id = attachments.media_id
     where attachments.record_id = :recordId order by attachments.position`,
    { recordId, photoFilter: buildPhotoFilter(transaction) }
  );
}

/** A photo stops being unassigned once any record uses it. */
async function removeFromUnassignedMedia({ db }: RequestContext, ids: string[]): Promise<void> {
  await queryRows(
    db,
    `delete from attachments using unassigned_media_batches batch
     where batch.id = attachments.record_id and attachments.media_id = any(:ids)`,
    { ids }
  );
}

/**
 * Sets a record's attachments, with their order, captions and tags. Attachments that are hidden
 * from the principal stay attached.
 */
export async function saveAttachments(
  transaction: RequestContext,
  recordId: string,
  update: AttachmentUpdate
): Promise<void> {
  const { db } = transaction;
  const stored = await listStoredAttachments(transaction, recordId);
  const storedIds = stored.map(attachment => attachment.mediaId);
  const visibleIds = stored.filter(({ isVisible }) => isVisible).map(({ mediaId }) => mediaId);
  const requestedIds = update.mediaIds ?? visibleIds;
  const hiddenIds = difference(storedIds, [...visibleIds, ...requestedIds]);
  const mediaIds = update.mediaIds ? [...requestedIds, ...hiddenIds] : storedIds;

  if (mediaIds.length > MAX_ATTACHMENT_COUNT) {
    throw new ValidationError({ mediaIds: `Exceeds ${MAX_ATTACHMENT_COUNT} attachments` });
  }
  const [unattachedId] = difference(Object.keys(update.photoTags ?? {}), requestedIds);
  if (unattachedId) {
    throw new ValidationError({ photoTags: `mediaId (${unattachedId}) is not attached` });
  }
  await requireAttachableMedia(transaction, difference(requestedIds, visibleIds));

  if (stored.length > 0) await db('attachments').where({ recordId }).delete();
  if (mediaIds.length === 0) return;

  await removeFromUnassignedMedia(transaction, mediaIds);
  const storedCaptions = new Map(stored.map(({ mediaId, caption }) => [mediaId, caption]));
  await db('attachments').insert(
    mediaIds.map((mediaId, position) => {
      const caption = update.captions?.[mediaId] ?? storedCaptions.get(mediaId);
      return { recordId, mediaId, position, caption: caption || null };
    })
  );
  await replacePhotoTags(transaction, update);
  await recordPhotoPublication(transaction, {
    mediaIds,
    groupIds: update.audienceGroupIds,
    knownRestrictedChildIds: update.knownRestrictedChildIds,
    knownDepartmentRestrictionAt: update.knownDepartmentRestrictionAt,
  });
}
