import type { Page } from '@kvist/contract/common';
import type { Message, MessageQuery } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildSenderFilter, messageAccess, threadAccess } from '../../access/messages';
import { buildIdentityFilter } from '../../access/people';
import { isRecordReadable } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';

async function selectMessages(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<Message[]> {
  const { db, principal } = context;
  const rows = await queryRows<Omit<WithUnsignedMedia<Message>, 'attachmentIds'>>(
    db,
    `select messages.id, thread_id, sender.id as sender_id, sender.display_name as sender_name,
       is_from_staff, body, sent_at, withdrawn_at is not null as is_withdrawn,
       :attachmentsColumn as media,
       to_json(array(select state.user_id from thread_states state
         where state.thread_id = messages.thread_id and state.read_through >= messages.sent_at
           and state.user_id is distinct from messages.sender_id
           and (:isStaff or state.user_id = :userId))) as read_by,
       is_from_staff = :isStaff and exists (select from thread_states state
         left join thread_participants participant using (thread_id, user_id)
         where state.thread_id = messages.thread_id and state.read_through >= messages.sent_at
           and (participant.role is not null) = messages.is_from_staff) as is_read_by_recipient
     from (
       select * from messages where :filter order by sent_at desc, id desc limit :rowLimit
     ) messages
     left join users sender on sender.id = messages.sender_id and :identityFilter
     order by sent_at desc, messages.id desc`,
    {
      filter,
      rowLimit,
      userId: principal.userId,
      isStaff: isStaffRole(principal.role),
      attachmentsColumn: buildAttachmentsColumn(context, 'messages.id'),
      identityFilter: buildIdentityFilter(context, 'sender'),
    }
  );
  return rows.map(row => {
    const { mediaIds, ...message } = signRecordMedia(context, row);
    return { ...message, attachmentIds: mediaIds };
  });
}

/** Lists a thread's messages, newest first. */
export async function listMessages(
  context: RequestContext,
  { threadId, cursor, limit }: MessageQuery
): Promise<Page<Message>> {
  const { db } = context;
  if (!(await isRecordReadable(context, threadAccess, threadId))) {
    throw new NotFoundError('threadId', threadId);
  }
  const filter = joinFilters(db, [
    buildSql(db, 'thread_id = :threadId', { threadId }),
    buildSenderFilter(context),
    buildKeysetFilter(db, { columns: 'sent_at, id', order: 'desc', cursor }),
  ]);
  return toPage(await selectMessages(context, filter, limit + 1), limit, ({ sentAt }) => sentAt);
}

export async function getMessage(context: RequestContext, id: string): Promise<Message> {
  const filter = buildSql(context.db, 'id = :id and :readFilter', {
    id,
    readFilter: messageAccess.buildReadFilter(context),
  });
  const [message] = await selectMessages(context, filter, 1);
  if (!message) throw new NotFoundError('id', id);
  return message;
}
