import type { Page, PageQuery } from '@kvist/contract/common';
import type { Media, UnassignedMediaCreate } from '@kvist/contract/media';

import { requireGroupAccess } from '../../access/scope';
import { unassignedMediaAccess } from '../../access/unassignedMedia';
import type { RequestContext } from '../../context';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveAttachments } from '../media/attachments';
import { listMedia } from '../media/queries';
import { claimRecordId } from '../records/idempotency';

export function createUnassignedMediaBatch(
  context: RequestContext,
  input: UnassignedMediaCreate
): Promise<CreateResult<{ id: string }>> {
  const { id, groupId } = input;
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, unassignedMediaAccess.type, id);
    if (isNew) {
      requireGroupAccess(context.principal, groupId);
      const createdAt = context.clock.getCurrentTime();
      await transaction.db('unassignedMediaBatches').insert({ id, groupId, createdAt });
      await saveAttachments(transaction, id, { ...input, audienceGroupIds: [] });
      await transaction
        .db('media')
        .whereIn('id', input.mediaIds)
        .whereNull('originGroupId')
        .update({ originGroupId: groupId });
      await recordAuditEvent(transaction, 'unassignedMedia.create', id);
    }
    return { record: { id }, isNew };
  });
}

/** A device's retried batch can arrive after a record that uses its photos. Those are left out. */
export function createBatchOfUnusedMedia(
  context: RequestContext,
  input: UnassignedMediaCreate
): Promise<CreateResult<{ id: string }>> {
  return runInTransaction(context, async transaction => {
    const result = await createUnassignedMediaBatch(transaction, input);
    await queryRows(
      transaction.db,
      `delete from attachments where record_id = :id and exists (
         select from attachments other
         where other.media_id = attachments.media_id and other.record_id <> :id)`,
      { id: input.id }
    );
    return result;
  });
}

export function listUnassignedMedia(
  context: RequestContext,
  groupId: string,
  pageQuery: PageQuery
): Promise<Page<Media>> {
  requireGroupAccess(context.principal, groupId);
  const filter = buildSql(
    context.db,
    `media.id = any(array(
       select media_id from attachments
       join unassigned_media_batches batch on batch.id = attachments.record_id
       where batch.group_id = :groupId))`,
    { groupId }
  );
  return listMedia(context, filter, pageQuery);
}

export function deleteUnassignedMedia(context: RequestContext, mediaId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const deletedRows = await queryRows(
      transaction.db,
      `delete from attachments using unassigned_media_batches
       where unassigned_media_batches.id = record_id and media_id = :mediaId and :readFilter
       returning media_id`,
      { mediaId, readFilter: unassignedMediaAccess.buildReadFilter(transaction) }
    );
    if (deletedRows.length === 0) throw new NotFoundError('mediaId', mediaId);
    await recordAuditEvent(transaction, 'unassignedMedia.delete', mediaId);
  });
}
