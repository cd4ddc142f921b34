import type { Broadcast, BroadcastCreate, ReminderResult } from '@kvist/contract/messages';
import { STAFF_ROLES } from '@kvist/contract/roles';
import { subMinutes } from 'date-fns/subMinutes';
import { groupBy, uniq } from 'es-toolkit';
import { v7 as createUuidV7 } from 'uuid';

import { getBroadcast } from './broadcastQueries';
import { withdrawMessages } from './messageService';
import {
  IMPORTANT_MESSAGE_NOTIFICATION,
  MESSAGE_NOTIFICATION,
  REMINDER_NOTIFICATION,
} from './notifications';
import { broadcastAccess, messageAccess, threadAccess } from '../../access/messages';
import { listGroupRecipients, type Recipient } from '../../access/recipients';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireGroupAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveAttachments } from '../media/attachments';
import { emitChange } from '../notifications/changeEvents';
import { enqueueNotifications } from '../notifications/enqueueNotification';
import { claimRecordId } from '../records/idempotency';

const MIN_REMINDER_INTERVAL_MINUTES = 60;

/** Opens one thread per guardian in a single statement, and returns the ids of their messages. */
async function insertBroadcastCopies(
  { db }: RequestContext,
  broadcastId: string,
  guardians: Recipient[]
): Promise<string[]> {
  const copies = Object.values(groupBy(guardians, guardian => guardian.userId)).map(
    ([recipient, ...others]) => ({
      ...recipient,
      siblingIds: uniq(others.map(other => other.childId)),
      // Time-ordered ids put all the copies in the same few index pages.
      threadId: createUuidV7(),
      messageId: createUuidV7(),
    })
  );
  await queryRows(
    db,
    `with copies as (
       select * from broadcasts, json_to_recordset(:copies::json) as copy ("userId" uuid,
         "groupId" uuid, "childId" uuid, "siblingIds" uuid[], "threadId" uuid, "messageId" uuid)
       where broadcasts.id = :broadcastId
     ), inserted_records as (
       insert into records (id, type, creator_id)
       select "threadId", :threadType, author_id from copies
       union all select "messageId", :messageType, author_id from copies
     ), inserted_threads as (
       insert into threads (id, school_id, child_id, sibling_ids, group_id, broadcast_id,
         is_listed_for_staff, subject, last_message_at)
       select "threadId", school_id, "childId", "siblingIds", "groupId", id, false, subject,
         created_at from copies
     ), inserted_participants as (
       insert into thread_participants (thread_id, user_id, role)
       select "threadId", "userId", 'parent' from copies
     ), inserted_states as (
       insert into thread_states (thread_id, user_id, unread_count, needs_confirmation)
       select "threadId", "userId", 1, is_important from copies
     ), inserted_attachments as (
       insert into attachments (record_id, media_id, position, caption)
       select "messageId", media_id, position, caption
       from copies join attachments on attachments.record_id = copies.id
     )
     insert into messages (id, thread_id, sender_id, is_from_staff, is_broadcast_copy, body, sent_at)
     select "messageId", "threadId", author_id, true, true, body, created_at from copies`,
    {
      broadcastId,
      copies: JSON.stringify(copies),
      threadType: threadAccess.type,
      messageType: messageAccess.type,
    }
  );
  return copies.map(copy => copy.messageId);
}

/** Returns the ids of the guardians and staff who can read the broadcast. */
async function insertBroadcast(
  transaction: RequestContext,
  input: BroadcastCreate
): Promise<string[]> {
  const { db, clock, principal } = transaction;
  const { id, groupIds, subject, body, isImportant } = input;
  for (const groupId of groupIds) requireGroupAccess(principal, groupId);

  await db('broadcasts').insert({
    id,
    schoolId: principal.schoolId,
    groupIds,
    authorId: principal.userId,
    subject,
    body,
    isImportant,
    createdAt: clock.getCurrentTime(),
  });
  await saveAttachments(transaction, id, {
    ...input,
    mediaIds: input.attachmentIds,
    audienceGroupIds: groupIds,
  });
  const readers = await listGroupRecipients(transaction, {
    groupIds,
    roles: [...STAFF_ROLES, 'parent'],
  });
  const guardians = readers.filter(reader => reader.role === 'parent');
  await enqueueNotifications(
    transaction,
    isImportant ? IMPORTANT_MESSAGE_NOTIFICATION : MESSAGE_NOTIFICATION,
    await insertBroadcastCopies(transaction, id, guardians)
  );
  await recordAuditEvent(transaction, 'broadcast.create', id);
  return readers.map(reader => reader.userId);
}

export async function createBroadcast(
  context: RequestContext,
  input: BroadcastCreate
): Promise<CreateResult<Broadcast>> {
  const { isNew, readerIds } = await runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, broadcastAccess.type, input.id);
    return { isNew, readerIds: isNew ? await insertBroadcast(transaction, input) : [] };
  });
  emitChange(context, 'messages', readerIds);
  const record = await getBroadcast(context, input.id, broadcastAccess.buildEditFilter(context));
  return { record, isNew };
}

/** Reminds the guardians who have not read the broadcast, or not confirmed an important one. */
export function remindBroadcastRecipients(
  context: RequestContext,
  id: string
): Promise<ReminderResult> {
  return runInTransaction(context, async transaction => {
    const { recipients } = await getBroadcast(transaction, id);
    const pendingRecipients = recipients.filter(recipient => recipient.status !== 'read');
    const now = transaction.clock.getCurrentTime();
    const states = await queryRows<{ threadId: string }>(
      transaction.db,
      `update thread_states
       set reminded_at = :now, is_archived = false, unread_count = greatest(unread_count, 1)
       where (thread_id, user_id) in (select * from unnest(:threadIds::uuid[], :userIds::uuid[]))
         and (reminded_at is null or reminded_at <= :cutoff)
       returning thread_id`,
      {
        now,
        cutoff: subMinutes(now, MIN_REMINDER_INTERVAL_MINUTES),
        threadIds: pendingRecipients.map(recipient => recipient.threadId),
        userIds: pendingRecipients.map(recipient => recipient.id),
      }
    );
    const threadIds = states.map(state => state.threadId);
    await enqueueNotifications(transaction, REMINDER_NOTIFICATION, threadIds);
    await recordAuditEvent(transaction, 'broadcast.remind', id);
    return { remindedCount: threadIds.length };
  });
}

/** Withdraws every guardian's copy. Their replies stay. */
export async function withdrawBroadcast(context: RequestContext, id: string): Promise<void> {
  const readerIds = await runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    await lockEditableRecord(transaction, broadcastAccess, id);
    const threadFilter = buildSql(
      db,
      'thread_id in (select id from threads where broadcast_id = :id)',
      { id }
    );
    await db('broadcasts').where({ id }).update({ body: '', withdrawnAt: clock.getCurrentTime() });
    await db('attachments').where({ recordId: id }).delete();
    await db('threadStates').where(threadFilter).update({ needsConfirmation: false });
    await recordAuditEvent(transaction, 'broadcast.delete', id);
    return withdrawMessages(
      transaction,
      buildSql(db, 'is_broadcast_copy and :threadFilter', { threadFilter })
    );
  });
  emitChange(context, 'messages', readerIds);
}
