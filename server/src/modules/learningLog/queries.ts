import type { Page, PageQuery } from '@kvist/contract/common';
import type { LogEntry, LogEntryQuery, LogFilter } from '@kvist/contract/learningLog';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildCommentFilter } from '../../access/comments';
import { canEditContent, logEntryAccess } from '../../access/learningLog';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext, requireChildAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError, ValidationError } from '../../http/errors';
import { addGoalIds, buildAreaFilter, buildGoalsColumn } from '../goals/recordGoals';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildPlanLinkColumns } from '../plans/links';
import { buildDeletedFilter } from '../records/deletedFilter';

type SelectedRow = Omit<WithUnsignedMedia<LogEntry>, 'goalIds' | 'canEdit'> & { sortAt: string };

const STAFF_COLUMNS = `, staff_note,
  (select count(*) from log_entries other
   where other.batch_id = log_entries.batch_id and other.id <> log_entries.id
     and other.deleted_at is null and other.owner_user_id = any(:childIds)) as other_copy_count`;

/** Lists the entries that match `filter`, newest first. `filter` must include an access filter. */
export async function selectLogEntries(
  context: RequestContext,
  filter: Knex.Raw,
  { limit, cursor }: PageQuery
): Promise<Page<LogEntry>> {
  const { db, principal } = context;
  const rows = await queryRows<SelectedRow>(
    db,
    `select log_entries.id, owner_user_id, owner.display_name as owner_name,
       author.id as author_id, author.display_name as author_name, author_kind,
       status, is_awaiting_approval, title, body, child_quote, per_child_note, occurred_on, version,
       log_entries.created_at, published_at, edited_at, deleted_at, sort_at,
       :editFilter as can_delete, :attachmentsColumn as media, :goalsColumn as goals,
       :planLinkColumns,
       (select count(*) from comments
        where comments.parent_id = log_entries.id and :commentFilter) as comment_count,
       (select json_build_object('authorName', author.display_name, 'body', comments.body)
        from comments left join users author on author.id = comments.author_id and :identityFilter
        where comments.parent_id = log_entries.id and :commentFilter
        order by comments.created_at desc limit 1) as latest_comment
       ${isStaffRole(principal.role) ? STAFF_COLUMNS : ''}
     from (
       select * from log_entries where :filter and :keysetFilter
       order by sort_at desc, id desc limit :rowLimit
     ) log_entries
     join users owner on owner.id = log_entries.owner_user_id
     left join users author on author.id = log_entries.author_id and :identityFilter
     order by log_entries.sort_at desc, log_entries.id desc`,
    {
      filter,
      keysetFilter: buildKeysetFilter(db, { columns: 'sort_at, id', order: 'desc', cursor }),
      rowLimit: limit + 1,
      childIds: principal.childIds,
      editFilter: logEntryAccess.buildEditFilter(context),
      attachmentsColumn: buildAttachmentsColumn(context, 'log_entries.id'),
      goalsColumn: buildGoalsColumn(db, 'log_entries.id'),
      planLinkColumns: buildPlanLinkColumns(context, 'log_entries'),
      commentFilter: buildCommentFilter(context),
      identityFilter: buildIdentityFilter(context, 'author'),
    }
  );
  const page = toPage(rows, limit, row => row.sortAt);
  const items = page.items.map(row => ({
    ...addGoalIds(signRecordMedia(context, row)),
    canEdit: row.canDelete && canEditContent(principal, row.authorKind),
  }));
  return { ...page, items };
}

function buildStatusFilter(context: RequestContext, status: LogFilter['status']): Knex.Raw {
  const { db } = context;
  if (status === 'deleted') return buildDeletedFilter(context, logEntryAccess);
  return joinFilters(db, [
    logEntryAccess.buildReadFilter(context),
    status === 'awaitingApproval'
      ? buildSql(db, 'is_awaiting_approval')
      : status && buildSql(db, 'status = :status', { status }),
  ]);
}

function buildOwnerFilter(context: RequestContext, query: LogEntryQuery): Knex.Raw {
  const { db, clock, principal } = narrowContext(context, query);
  const { groupId, childId, ownerUserId = childId } = query;
  if (ownerUserId) requireChildAccess(principal, ownerUserId);
  return joinFilters(db, [
    // Only an equality lets PostgreSQL read a log in index order.
    ownerUserId
      ? buildSql(db, 'owner_user_id = :ownerUserId', { ownerUserId })
      : buildSql(db, 'owner_user_id = any(:childIds)', { childIds: principal.childIds }),
    groupId &&
      buildSql(
        db,
        'owner_user_id in (select user_id from active_child_memberships(:now) where group_id = :groupId)',
        { groupId, now: clock.getCurrentTime() }
      ),
  ]);
}

export function listLogEntries(
  context: RequestContext,
  query: LogEntryQuery
): Promise<Page<LogEntry>> {
  const { db } = context;
  const { status, area, authorKind, from, to } = query;
  if (from && to && to < from) {
    throw new ValidationError({ to: `to (${to}) must be on or after from (${from})` });
  }
  const filter = joinFilters(db, [
    buildOwnerFilter(context, query),
    buildStatusFilter(context, status),
    area && buildAreaFilter(db, 'log_entries.id', area),
    authorKind && buildSql(db, 'author_kind = :authorKind', { authorKind }),
    from && buildSql(db, 'occurred_on >= :from', { from }),
    to && buildSql(db, 'occurred_on <= :to', { to }),
  ]);
  return selectLogEntries(context, filter, query);
}

export async function countPublishedEntries(
  context: RequestContext,
  ownerUserId: string
): Promise<number> {
  const [{ count }] = await queryRows<{ count: number }>(
    context.db,
    `select count(*) from log_entries
     where owner_user_id = :ownerUserId and status = 'published' and :readFilter`,
    { ownerUserId, readFilter: logEntryAccess.buildReadFilter(context) }
  );
  return count;
}

export async function getLogEntry(
  context: RequestContext,
  id: string,
  accessFilter: Knex.Raw = logEntryAccess.buildReadFilter(context)
): Promise<LogEntry> {
  const filter = buildSql(context.db, 'id = :id and :accessFilter', { id, accessFilter });
  const [entry] = (await selectLogEntries(context, filter, { limit: 1 })).items;
  if (!entry) throw new NotFoundError('id', id);
  return entry;
}
