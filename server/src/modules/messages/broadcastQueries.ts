import type { Page } from '@kvist/contract/common';
import type {
  Broadcast,
  BroadcastQuery,
  BroadcastRecipient,
  BroadcastSummary,
} from '@kvist/contract/messages';
import type { Knex } from 'knex';

import { broadcastAccess, buildRecipientFilter, threadAccess } from '../../access/messages';
import { narrowContext } from '../../access/scope';
import { buildFamilyReadersQuery } from '../../access/threadReaders';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';

type BroadcastRow = Omit<
  WithUnsignedMedia<Broadcast>,
  'attachmentIds' | 'recipients' | 'recipientCount' | 'readCount'
>;

/** Selects a JSON array of the newest `BroadcastSummary` rows that match `filter`. */
export function buildBroadcastSummariesQuery(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Knex.Raw {
  return buildSql(
    context.db,
    `select coalesce(json_agg(json_build_object(
         'id', id, 'subject', subject, 'isImportant', is_important, 'createdAt', created_at,
         'recipientCount', counts.recipient_count, 'readCount', counts.read_count
       ) order by created_at desc, id desc), '[]') as summaries
     from (
       select * from broadcasts where :readFilter and :filter
       order by created_at desc, id desc limit :rowLimit
     ) broadcasts,
     lateral (
       select count(*) as recipient_count, count(*) filter (where is_read_by_family) as read_count
       from threads where threads.broadcast_id = broadcasts.id and :recipientFilter
     ) counts`,
    {
      filter,
      rowLimit,
      readFilter: broadcastAccess.buildReadFilter(context),
      recipientFilter: buildRecipientFilter(context),
    }
  );
}

export async function listBroadcasts(
  context: RequestContext,
  { groupId, cursor, limit }: BroadcastQuery
): Promise<Page<BroadcastSummary>> {
  const { db } = context;
  const filter = buildKeysetFilter(db, { columns: 'created_at, id', order: 'desc', cursor });
  const [{ summaries }] = await queryRows<{ summaries: BroadcastSummary[] }>(db, ':query', {
    query: buildBroadcastSummariesQuery(narrowContext(context, { groupId }), filter, limit + 1),
  });
  return toPage(summaries, limit, summary => summary.createdAt);
}

/** Lists the guardians in the principal's groups who can still read the broadcast. */
function listRecipients(context: RequestContext, id: string): Promise<BroadcastRecipient[]> {
  return queryRows<BroadcastRecipient>(
    context.db,
    `select guardian.id, guardian.display_name, child.display_name as child_name,
       threads.id as thread_id, (:threadFilter) is true as can_read_thread, state.reminded_at,
       (threads.is_listed_for_staff and :threadFilter) is true as has_reply,
       case when state.read_through is null then 'unread'
         when state.needs_confirmation then 'unconfirmed' else 'read' end as status
     from threads cross join lateral (:familyReaders) reader
     join thread_states state on state.thread_id = threads.id and state.user_id = reader.user_id
     join users guardian on guardian.id = reader.user_id
     join users child on child.id = case when :threadFilter then threads.child_id
       else (select id from unnest(threads.sibling_ids) id where id = any(:childIds) limit 1) end
     where threads.broadcast_id = :id and :recipientFilter
     order by child.display_name, guardian.display_name`,
    {
      id,
      childIds: context.principal.childIds,
      recipientFilter: buildRecipientFilter(context),
      familyReaders: buildFamilyReadersQuery(context),
      threadFilter: threadAccess.buildReadFilter(context),
    }
  );
}

export async function getBroadcast(
  context: RequestContext,
  id: string,
  accessFilter: Knex.Raw = broadcastAccess.buildReadFilter(context)
): Promise<Broadcast> {
  const [row] = await queryRows<BroadcastRow>(
    context.db,
    `select id, subject, body, is_important, created_at, author_id, to_json(group_ids) as group_ids,
       (select display_name from users where id = author_id) as author_name,
       array(select name from groups where id = any(group_ids) order by name) as group_names,
       :attachmentsColumn as media
     from broadcasts where id = :id and :accessFilter`,
    { id, accessFilter, attachmentsColumn: buildAttachmentsColumn(context, 'broadcasts.id') }
  );
  if (!row) throw new NotFoundError('id', id);
  const recipients = await listRecipients(context, id);
  const { mediaIds, ...broadcast } = signRecordMedia(context, row);
  return {
    ...broadcast,
    attachmentIds: mediaIds,
    recipients,
    recipientCount: recipients.length,
    readCount: recipients.filter(({ status }) => status !== 'unread').length,
  };
}
