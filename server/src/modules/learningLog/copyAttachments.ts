import { isAttachmentForChild } from '@kvist/contract/documentation';
import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import { isEqual, uniqBy } from 'es-toolkit';
import type { Knex } from 'knex';

import { queryRows } from '../../db/query';
import { ValidationError } from '../../http/errors';

export interface TaggedAttachment {
  mediaId: string;
  /** The same for every rotation of a photo. */
  originalId: string;
  caption: string | null;
  /** Null stands for an erased child. */
  taggedChildIds: (string | null)[];
}

/** The attachments of the record that was written, before and after the write. */
interface AttachmentChange {
  before: TaggedAttachment[];
  after: TaggedAttachment[];
}

export async function listTaggedAttachments(
  db: Knex,
  recordIds: string[]
): Promise<TaggedAttachment[]> {
  const attachments = await queryRows<TaggedAttachment>(
    db,
    `select media_id, coalesce(media.original_id, media_id) as original_id, caption, to_json(array(
       select child_id from photo_tags where media_id = attachments.media_id order by child_id
     )) as tagged_child_ids
     from attachments join media on media.id = media_id
     where record_id = any(:recordIds) order by position`,
    { recordIds }
  );
  return uniqBy(attachments, attachment => attachment.mediaId);
}

/** Finds the same media, or else another rotation of it. */
function findAttachment(
  attachments: TaggedAttachment[],
  { mediaId, originalId }: TaggedAttachment
): TaggedAttachment | undefined {
  return (
    attachments.find(attachment => attachment.mediaId === mediaId) ??
    attachments.find(attachment => attachment.originalId === originalId)
  );
}

/** Only added and retagged media is distributed, so what one copy has alone stays its own. */
function mergeAttachments(
  stored: TaggedAttachment[],
  { before, after }: AttachmentChange,
  childId: string
): TaggedAttachment[] {
  const sharedAttachments = after.flatMap(attachment => {
    const previous = findAttachment(before, attachment);
    if (!previous || !isEqual(previous.taggedChildIds, attachment.taggedChildIds)) {
      return isAttachmentForChild(attachment, childId) ? [attachment] : [];
    }
    const storedAttachment = findAttachment(stored, attachment);
    if (!storedAttachment) return [];
    const { caption } = previous.caption === attachment.caption ? storedAttachment : attachment;
    const { mediaId } = previous.mediaId === attachment.mediaId ? storedAttachment : attachment;
    return [{ ...attachment, caption, mediaId }];
  });
  const ownAttachments = stored.filter(item => !findAttachment([...before, ...after], item));
  return uniqBy([...sharedAttachments, ...ownAttachments], ({ mediaId }) => mediaId);
}

/** Repeats `change` in one copy. `saveAttachments` has checked access on the written record. */
export async function applyAttachmentChange(
  db: Knex,
  copy: { id: string; ownerUserId: string },
  change: AttachmentChange
): Promise<void> {
  const stored = await listTaggedAttachments(db, [copy.id]);
  const rows = mergeAttachments(stored, change, copy.ownerUserId).map(
    ({ mediaId, caption }, position) => ({ recordId: copy.id, mediaId, caption, position })
  );
  if (rows.length > MAX_ATTACHMENT_COUNT) {
    throw new ValidationError({ mediaIds: `A copy exceeds ${MAX_ATTACHMENT_COUNT} attachments` });
  }
  if (stored.length > 0) await db('attachments').where({ recordId: copy.id }).delete();
  if (rows.length > 0) await db('attachments').insert(rows);
}
