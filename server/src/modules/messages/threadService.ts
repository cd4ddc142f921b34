import { randomUUID } from 'node:crypto';

import type { Thread, ThreadCreate } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';

import { getMessage } from './messageQueries';
import { insertMessage } from './messageService';
import { getThread } from './threadQueries';
import { messageAccess, threadAccess } from '../../access/messages';
import { isRecordReadable, lockEditableRecord } from '../../access/recordAccess';
import { resolveThreadSides } from '../../access/threadParticipants';
import { buildReadersQuery } from '../../access/threadReaders';
import type { RequestContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { emitChange } from '../notifications/changeEvents';
import { claimRecordId } from '../records/idempotency';

interface ThreadRow {
  lastMessageAt: string;
  isReadByFamily: boolean;
}

export interface ThreadStateUpdate {
  unreadCount?: number;
  isArchived?: boolean;
  needsConfirmation?: false;
}

/** Returns the ids of the readers who got a first message. */
async function insertThreads(transaction: RequestContext, input: ThreadCreate): Promise<string[]> {
  const { db, clock, principal } = transaction;
  const { childId, groupId, subject, body, attachmentIds } = input;
  const { staffUserId, familySides } = await resolveThreadSides(transaction, input);
  const readerIds: string[] = [];

  for (const [index, participants] of familySides.entries()) {
    const threadId = index === 0 ? input.id : randomUUID();
    if (index > 0) await claimRecordId(transaction, threadAccess.type, threadId);
    await db('threads').insert({
      id: threadId,
      schoolId: principal.schoolId,
      childId,
      groupId,
      staffUserId,
      subject,
      lastMessageAt: clock.getCurrentTime(),
    });
    await db('threadParticipants').insert(
      participants.map(({ id, role }) => ({ threadId, userId: id, role }))
    );
    await recordAuditEvent(transaction, 'thread.create', threadId);
    if (body === '' && attachmentIds.length === 0) continue;

    const id = randomUUID();
    await claimRecordId(transaction, messageAccess.type, id);
    readerIds.push(...(await insertMessage(transaction, { ...input, id, threadId })));
  }
  return readerIds;
}

export async function createThread(
  context: RequestContext,
  input: ThreadCreate
): Promise<CreateResult<Thread>> {
  const { isNew, readerIds } = await runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, threadAccess.type, input.id);
    return { isNew, readerIds: isNew ? await insertThreads(transaction, input) : [] };
  });
  emitChange(context, 'messages', readerIds);
  return { record: await getThread(context, input.id), isNew };
}

/** Updates the other side's read receipts and the reader's other devices. */
async function emitReceiptChange(context: RequestContext, id: string): Promise<void> {
  const { userId, role } = context.principal;
  const readers = await queryRows<{ userId: string }>(
    context.db,
    `select reader.user_id from threads, lateral (:readers) reader
     where threads.id = :id and reader.role <> :role`,
    { id, role, readers: buildReadersQuery(context) }
  );
  emitChange(context, 'messages', [userId, ...readers.map(reader => reader.userId)]);
}

/** A message that arrived after `messageId` stays unread. */
export async function markThreadRead(
  context: RequestContext,
  id: string,
  messageId?: string
): Promise<void> {
  const message = messageId ? await getMessage(context, messageId) : undefined;
  if (message && message.threadId !== id) throw new NotFoundError('messageId', message.id);

  await runInTransaction(context, async transaction => {
    const thread = await lockEditableRecord<ThreadRow>(transaction, threadAccess, id);
    await queryRows(
      transaction.db,
      `insert into thread_states (thread_id, user_id, read_through)
       values (:id, :userId, :readThrough)
       on conflict (thread_id, user_id) do update set
         read_through = greatest(thread_states.read_through, excluded.read_through),
         unread_count = least(thread_states.unread_count, (
           select count(*) from messages
           where thread_id = :id and sent_at > :readThrough and sender_id <> :userId))`,
      { id, userId: context.principal.userId, readThrough: message?.sentAt ?? thread.lastMessageAt }
    );
    if (!thread.isReadByFamily && !isStaffRole(context.principal.role)) {
      await transaction.db('threads').where({ id }).update({ isReadByFamily: true });
    }
  });
  await emitReceiptChange(context, id);
}

/** Changes the principal's own view of the thread. Read receipts are not taken back. */
export async function updateThreadState(
  context: RequestContext,
  id: string,
  update: ThreadStateUpdate
): Promise<void> {
  const { userId } = context.principal;
  if (!(await isRecordReadable(context, threadAccess, id))) throw new NotFoundError('id', id);
  await context
    .db('threadStates')
    .insert({ threadId: id, userId, ...update })
    .onConflict(['threadId', 'userId'])
    .merge(update);
  emitChange(context, 'messages', [userId]);
}

export async function confirmBroadcast(context: RequestContext, threadId: string): Promise<void> {
  await updateThreadState(context, threadId, { needsConfirmation: false });
  // Home shows only the broadcast's text, so later messages in the thread stay unread.
  const copy = await context.db('messages').where({ threadId, isBroadcastCopy: true }).first('id');
  if (!copy) return;
  await markThreadRead(context, threadId, copy.id);
  await recordAuditEvent(context, 'thread.confirm', threadId);
}
