import { isStaffRole, STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { DatabaseContext, RequestContext } from '../context';
import { buildIdentityFilter } from './people';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess, RecordAccess } from './recordAccess';
import { buildSql } from '../db/query';

export const MESSAGE_PERMISSIONS = {
  useThreads: [...STAFF_ROLES, 'parent', 'student'],
  useBroadcasts: STAFF_ROLES,
  confirmBroadcast: ['parent'],
} satisfies PermissionTable;

function buildThreadFilter({ db, principal }: RequestContext): Knex.Raw {
  const { schoolId, userId, role, groupIds, childIds } = principal;
  const sideFilter = isStaffRole(role)
    ? `threads.group_id = any(:groupIds)
       or (threads.staff_user_id = :userId and threads.child_id = any(:childIds))`
    : `threads.child_id = any(:childIds) and (
         select own.role = :role from thread_participants own
         where own.thread_id = threads.id and own.user_id = :userId) is true`;
  return buildSql(db, `(threads.school_id = :schoolId and (${sideFilter}))`, {
    schoolId,
    userId,
    role,
    groupIds,
    childIds,
  });
}

/** Matches the threads whose school side still has the child, so that a message reaches someone. */
export function buildOpenThreadFilter({ db, clock }: DatabaseContext): Knex.Raw {
  return buildSql(
    db,
    `((select true from active_child_memberships(:now) enrolment
       where enrolment.user_id = threads.child_id and (enrolment.group_id = threads.group_id
         or enrolment.group_id = any(array(
           select group_id from active_memberships(:now) where user_id = threads.staff_user_id)))
       limit 1) is not null)`,
    { now: clock.getCurrentTime() }
  );
}

/** In a readable thread, hides the messages of a protected guardian from the other guardian. */
export function buildSenderFilter(context: RequestContext): Knex.Raw {
  if (isStaffRole(context.principal.role)) return buildSql(context.db, 'true');
  return buildSql(
    context.db,
    `(messages.is_from_staff
      or (select :identityFilter from users author where author.id = messages.sender_id))`,
    { identityFilter: buildIdentityFilter(context, 'author') }
  );
}

function buildMessageFilter(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `(exists (select from threads where threads.id = messages.thread_id and :threadFilter)
      and :senderFilter)`,
    { threadFilter: buildThreadFilter(context), senderFilter: buildSenderFilter(context) }
  );
}

/** Guardians read the copy in their own thread, never the broadcast itself. */
function buildBroadcastGroupFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(db, '(broadcasts.school_id = :schoolId and broadcasts.group_ids && :groupIds)', {
    schoolId: principal.schoolId,
    groupIds: isStaffRole(principal.role) ? principal.groupIds : [],
  });
}

/**
 * Matches the threads of a broadcast's recipients that staff may list. A guardian of siblings has one
 * thread, which can belong to another group's team.
 */
export function buildRecipientFilter(context: RequestContext): Knex.Raw {
  return buildSql(context.db, '(:threadFilter or threads.sibling_ids && :childIds)', {
    threadFilter: buildThreadFilter(context),
    childIds: context.principal.childIds,
  });
}

/** Selects the id of the thread that holds a guardian's copy of a broadcast, or null. */
export function buildCopyThreadColumn(
  context: RequestContext,
  broadcastIdColumn: string
): Knex.Raw {
  if (context.principal.role !== 'parent') return buildSql(context.db, 'null::uuid');
  return buildSql(
    context.db,
    `(select threads.id from threads join messages on messages.thread_id = threads.id
      where threads.broadcast_id = ${broadcastIdColumn} and :threadFilter
        and messages.is_broadcast_copy and messages.withdrawn_at is null limit 1)`,
    { threadFilter: buildThreadFilter(context) }
  );
}

/** Everyone who can read a thread can write in it. */
export const threadAccess: EditableRecordAccess = {
  type: 'thread',
  table: 'threads',
  buildReadFilter: buildThreadFilter,
  buildEditFilter: buildThreadFilter,
};

export const messageAccess: EditableRecordAccess = {
  type: 'message',
  table: 'messages',
  buildReadFilter: buildMessageFilter,
  buildEditFilter: context =>
    buildSql(context.db, 'messages.sender_id = :userId and :readFilter', {
      userId: context.principal.userId,
      readFilter: buildMessageFilter(context),
    }),
};

export const broadcastAccess: EditableRecordAccess = {
  type: 'broadcast',
  table: 'broadcasts',
  buildReadFilter: context =>
    buildSql(context.db, '(broadcasts.withdrawn_at is null and :groupFilter)', {
      groupFilter: buildBroadcastGroupFilter(context),
    }),
  buildEditFilter: context =>
    buildSql(context.db, 'broadcasts.author_id = :userId and :groupFilter', {
      userId: context.principal.userId,
      groupFilter: buildBroadcastGroupFilter(context),
    }),
};

/** For search, which indexes a broadcast once: a guardian finds it when they can read their copy. */
export const receivedBroadcastAccess: RecordAccess = {
  type: broadcastAccess.type,
  table: broadcastAccess.table,
  buildReadFilter: context =>
    buildSql(context.db, ':threadId is not null', {
      threadId: buildCopyThreadColumn(context, 'broadcasts.id'),
    }),
};

export const MESSAGE_ACCESSES: RecordAccess[] = [messageAccess, broadcastAccess];
