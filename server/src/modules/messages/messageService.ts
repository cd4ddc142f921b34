import type { Message, MessageCreate } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { getMessage } from './messageQueries';
import { MESSAGE_NOTIFICATION } from './notifications';
import { buildOpenThreadFilter, messageAccess, threadAccess } from '../../access/messages';
import { isRecordReadable, lockEditableRecord } from '../../access/recordAccess';
import { buildReadersQuery, MESSAGE_RECIPIENT_FILTER } from '../../access/threadReaders';
import type { RequestContext } from '../../context';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveAttachments } from '../media/attachments';
import { emitChange } from '../notifications/changeEvents';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId } from '../records/idempotency';

/**
 * Returns the ids of the thread's readers, or none when the principal cannot write in it. Updating
 * the thread first locks it, so `sent_at` increases in commit order and a reader skips nothing.
 */
async function appendMessage(
  transaction: RequestContext,
  { id, threadId, body }: MessageCreate
): Promise<string[]> {
  const { db, clock, principal } = transaction;
  const readers = await queryRows<{ userId: string }>(
    db,
    `with updated_thread as (
       update threads set version = version + 1, is_listed_for_staff = true,
         last_message_at = greatest(:now, last_message_at + interval '1 millisecond')
       where id = :threadId and :editFilter and :openFilter returning *
     ), inserted_message as (
       insert into messages (id, thread_id, sender_id, is_from_staff, body, sent_at)
       select :id, id, :userId, :isStaff, :body, last_message_at from updated_thread returning *
     )
     insert into thread_states (thread_id, user_id, unread_count)
     select threads.id, reader.user_id, ${MESSAGE_RECIPIENT_FILTER}::integer
     from updated_thread threads, inserted_message messages, lateral (:readers) reader
     on conflict (thread_id, user_id) do update
       set unread_count = thread_states.unread_count + excluded.unread_count, is_archived = false
     returning user_id`,
    {
      id,
      threadId,
      body,
      userId: principal.userId,
      isStaff: isStaffRole(principal.role),
      now: clock.getCurrentTime(),
      editFilter: threadAccess.buildEditFilter(transaction),
      openFilter: buildOpenThreadFilter(transaction),
      readers: buildReadersQuery(transaction),
    }
  );
  return readers.map(reader => reader.userId);
}

/** Stores a message whose id has been claimed, and returns the ids of the thread's readers. */
export async function insertMessage(
  transaction: RequestContext,
  input: MessageCreate
): Promise<string[]> {
  const { id, threadId, attachmentIds } = input;
  const readerIds = await appendMessage(transaction, input);
  if (readerIds.length === 0) {
    throw (await isRecordReadable(transaction, threadAccess, threadId))
      ? new ConflictError('thread_closed', `The child has left the staff of threadId (${threadId})`)
      : new NotFoundError('threadId', threadId);
  }
  if (attachmentIds.length > 0) {
    await saveAttachments(transaction, id, {
      ...input,
      mediaIds: attachmentIds,
      audienceGroupIds: [],
    });
  }
  await recordAuditEvent(transaction, 'message.create', id);
  await enqueueNotification(transaction, MESSAGE_NOTIFICATION, id);
  return readerIds;
}

export async function createMessage(
  context: RequestContext,
  input: MessageCreate
): Promise<CreateResult<Message>> {
  if (input.body === '' && input.attachmentIds.length === 0) {
    throw new ValidationError({ body: 'Expected text or an attachment' }, 'empty_content');
  }
  const { isNew, readerIds } = await runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, messageAccess.type, input.id);
    return { isNew, readerIds: isNew ? await insertMessage(transaction, input) : [] };
  });
  emitChange(context, 'messages', readerIds);
  return { record: await getMessage(context, input.id), isNew };
}

/** Erases the content of the messages that match `filter`, and returns the ids of their readers. */
export async function withdrawMessages(
  transaction: RequestContext,
  filter: Knex.Raw
): Promise<string[]> {
  const readers = await queryRows<{ userId: string }>(
    transaction.db,
    // "is true" rules out the index of unread threads, which would read all of a user's.
    `with withdrawn as (
       update messages set body = '', withdrawn_at = :now
       where withdrawn_at is null and :filter returning *
     ), detached as (
       delete from attachments where record_id in (select id from withdrawn)
     ), readers as (
       select messages.thread_id, messages.sent_at, reader.user_id,
         ${MESSAGE_RECIPIENT_FILTER} as is_recipient
       from withdrawn messages join threads on threads.id = messages.thread_id,
         lateral (:readers) reader
     ), recounted as (
       update thread_states state set unread_count = unread_count - 1 from readers
       where state.thread_id = readers.thread_id and state.user_id = readers.user_id
         and is_recipient and (unread_count > 0) is true and (read_through >= sent_at) is not true
     )
     select distinct user_id from readers`,
    { filter, readers: buildReadersQuery(transaction), now: transaction.clock.getCurrentTime() }
  );
  return readers.map(reader => reader.userId);
}

export async function withdrawMessage(context: RequestContext, id: string): Promise<void> {
  const readerIds = await runInTransaction(context, async transaction => {
    const { threadId, isBroadcastCopy } = await lockEditableRecord<{
      threadId: string;
      isBroadcastCopy: boolean;
    }>(transaction, messageAccess, id);
    if (isBroadcastCopy) {
      await transaction.db('threadStates').where({ threadId }).update({ needsConfirmation: false });
    }
    await recordAuditEvent(transaction, 'message.delete', id);
    return withdrawMessages(transaction, buildSql(transaction.db, 'id = :id', { id }));
  });
  emitChange(context, 'messages', readerIds);
}
