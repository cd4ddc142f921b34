import type { ScopeQuery } from '@kvist/contract/common';
import type { MessageFeed } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import { subDays } from 'date-fns/subDays';
import type { Knex } from 'knex';

import { buildBroadcastSummariesQuery } from './broadcastQueries';
import { buildThreadScopeFilter } from './threadQueries';
import { threadAccess } from '../../access/messages';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';

const PENDING_THREAD_COUNT = 20;
const RECENT_BROADCAST_COUNT = 3;
const RECENT_BROADCAST_DAYS = 14;

function buildRecentBroadcastsQuery(context: RequestContext): Knex.Raw {
  const { db, clock, principal } = context;
  if (!isStaffRole(principal.role)) return buildSql(db, "select '[]'::json");
  const filter = buildSql(db, 'created_at >= :since', {
    since: subDays(clock.getCurrentTime(), RECENT_BROADCAST_DAYS),
  });
  return buildBroadcastSummariesQuery(context, filter, RECENT_BROADCAST_COUNT);
}

/** Ignores `groupId`: staff must notice a message to any of their groups. */
export async function getMessageFeed(
  context: RequestContext,
  { childId }: ScopeQuery
): Promise<MessageFeed> {
  const [feed] = await queryRows<MessageFeed>(
    context.db,
    `with pending as (
       select threads.*, state.unread_count, state.needs_confirmation
       from thread_states state join threads on threads.id = state.thread_id
       where state.user_id = :userId and (state.unread_count > 0 or state.needs_confirmation)
         and :readFilter and :scopeFilter
     )
     select (select coalesce(sum(unread_count), 0) from pending) as unread_message_count,
       to_json(array(
         select json_build_object(
           'id', id, 'subject', subject, 'unreadCount', unread_count,
           'needsConfirmation', needs_confirmation,
           'childName', (select display_name from users where id = pending.child_id),
           'broadcastBody', (select body from broadcasts
             where id = pending.broadcast_id and pending.needs_confirmation))
         from pending order by needs_confirmation desc, last_message_at desc
         limit ${PENDING_THREAD_COUNT})) as pending_threads,
       (:recentBroadcasts) as recent_broadcasts`,
    {
      userId: context.principal.userId,
      readFilter: threadAccess.buildReadFilter(context),
      scopeFilter: buildThreadScopeFilter(context, { childId }),
      recentBroadcasts: buildRecentBroadcastsQuery(context),
    }
  );
  return feed;
}
