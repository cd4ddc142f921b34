import type { Page, ScopeQuery } from '@kvist/contract/common';
import type { Thread, ThreadQuery } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildOpenThreadFilter, buildSenderFilter, threadAccess } from '../../access/messages';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext } from '../../access/scope';
import { buildFamilyReadersQuery } from '../../access/threadReaders';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

const PREVIEW_LENGTH = 120;

const OWN_STATES_SQL = 'select thread_id from thread_states where user_id = :userId';
const STATUS_FILTERS = {
  current: 'state.is_archived is not true',
  unread: `threads.id in (${OWN_STATES_SQL} and unread_count > 0)`,
  archived: `threads.id in (${OWN_STATES_SQL} and is_archived)`,
};

/** A family's threads are merged from one index scan per child, which needs no sort of their history. */
function buildNewestThreadsQuery(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Knex.Raw {
  const { role, userId, childIds } = context.principal;
  const orderSql = 'order by last_message_at desc, id desc limit :rowLimit';
  // "limit 1" makes the state a lookup per thread, not a scan of the user's whole history.
  const threadsSql = `
    select threads.*, coalesce(state.unread_count, 0) as unread_count,
      state.is_archived is true as is_archived,
      state.needs_confirmation is true as needs_confirmation
    from threads
    left join lateral (
      select * from thread_states where thread_id = threads.id and user_id = :userId limit 1
    ) state on true
    where :readFilter and :filter`;
  return buildSql(
    context.db,
    isStaffRole(role)
      ? `${threadsSql} ${orderSql}`
      : `select threads.* from unnest(:childIds::uuid[]) own_child_id,
           lateral (${threadsSql} and threads.child_id = own_child_id ${orderSql}) threads
         ${orderSql}`,
    { filter, rowLimit, userId, childIds, readFilter: threadAccess.buildReadFilter(context) }
  );
}

async function selectThreads(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<Thread[]> {
  const { db, principal } = context;
  const rows = await queryRows<Omit<Thread, 'participantIds'>>(
    db,
    `select threads.id, subject, child_id, group_id, broadcast_id, last_message_at, version,
       unread_count, is_archived, needs_confirmation, :openFilter as can_reply,
       (select display_name from users where id = threads.child_id) as child_name,
       (select name from groups where id = threads.group_id) as group_name,
       (select coalesce(json_agg(json_build_object(
           'id', person.id, 'displayName', person.display_name, 'role', reader.role
         ) order by person.display_name), '[]')
        from (:familyReaders union all select threads.staff_user_id, :staffRole) reader
        join users person on person.id = reader.user_id and :identityFilter) as participants,
       (select json_build_object(
           'senderId', person.id, 'senderName', person.display_name, 'isFromStaff', is_from_staff,
           'body', left(body, ${PREVIEW_LENGTH}), 'isWithdrawn', withdrawn_at is not null)
        from (
          select * from messages where thread_id = threads.id and :senderFilter
          order by sent_at desc, id desc limit 1
        ) newest
        left join users person on person.id = newest.sender_id and :identityFilter) as last_message
     from (:newestThreads) threads order by last_message_at desc, id desc`,
    {
      newestThreads: buildNewestThreadsQuery(context, filter, rowLimit),
      staffRole: principal.schoolKind === 'preschool' ? 'preschoolTeacher' : 'teacher',
      openFilter: buildOpenThreadFilter(context),
      familyReaders: buildFamilyReadersQuery(context),
      senderFilter: buildSenderFilter(context),
      identityFilter: buildIdentityFilter(context, 'person'),
    }
  );
  return rows.map(row => ({ ...row, participantIds: row.participants.map(({ id }) => id) }));
}

/** A narrowed read filter would not do: it misses a broadcast's thread that is about a sibling. */
export function buildThreadScopeFilter(context: RequestContext, query: ScopeQuery): Knex.Raw {
  const { db, clock } = context;
  const { childId, groupId } = query;
  // Rejects an out-of-scope groupId or childId.
  narrowContext(context, query);
  return joinFilters(db, [
    buildSql(db, isStaffRole(context.principal.role) ? 'threads.is_listed_for_staff' : 'true'),
    childId && buildSql(db, ':childId = any(threads.child_id || threads.sibling_ids)', { childId }),
    groupId &&
      buildSql(
        db,
        `threads.group_id = :groupId or (threads.group_id is null and threads.child_id in (
           select user_id from active_child_memberships(:now) where group_id = :groupId))`,
        { groupId, now: clock.getCurrentTime() }
      ),
  ]);
}

export async function listThreads(
  context: RequestContext,
  query: ThreadQuery
): Promise<Page<Thread>> {
  const { db } = context;
  const { status, cursor, limit } = query;
  const filter = joinFilters(db, [
    buildThreadScopeFilter(context, query),
    buildSql(db, STATUS_FILTERS[status ?? 'current'], { userId: context.principal.userId }),
    buildKeysetFilter(db, { columns: 'last_message_at, threads.id', order: 'desc', cursor }),
  ]);
  const threads = await selectThreads(context, filter, limit + 1);
  return toPage(threads, limit, thread => thread.lastMessageAt);
}

export async function getThread(context: RequestContext, id: string): Promise<Thread> {
  const [thread] = await selectThreads(
    context,
    buildSql(context.db, 'threads.id = :id', { id }),
    1
  );
  if (!thread) throw new NotFoundError('id', id);
  return thread;
}
