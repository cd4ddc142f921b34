import type { Page, PageQuery } from '@kvist/contract/common';
import type { PlanDocumentation, PlanOverview } from '@kvist/contract/planReports';
import { isStaffRole } from '@kvist/contract/roles';
import { SCHOOL_TIME_ZONE } from '@kvist/contract/time';
import { compact, omit } from 'es-toolkit';
import type { Knex } from 'knex';

import { assignmentAccess } from '../../access/assignments';
import { blogPostAccess } from '../../access/blog';
import { logEntryAccess } from '../../access/learningLog';
import { planAccess } from '../../access/plans';
import { isRecordReadable } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { recordLogRead } from '../learningLog/auditedReads';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';

/** The columns of `DocumentationCounts`, for a query that defines `documentation`. */
export const DOCUMENTATION_COUNT_COLUMNS = `
  (select count(distinct batch_id) from documentation) as documentation_count,
  (select coalesce(json_object_agg(goal_id, batch_count), '{}') from (
     select goal_id, count(distinct batch_id) as batch_count
     from documentation join record_goals on record_goals.record_id = documentation.id
     group by goal_id) goal_counts) as count_by_goal_id`;

/**
 * Selects the plan's published posts and log entries that the principal can read. `planId` is a
 * value or a SQL expression.
 */
export function buildPlanDocumentationQuery(
  context: RequestContext,
  planId: string | Knex.Raw
): Knex.Raw {
  return buildSql(
    context.db,
    `select id, id as batch_id, 'blog' as type, child_ids, sort_at from blog_posts
     where plan_id = :planId and status = 'published' and :blogReadFilter
     union all
     select id, batch_id, 'log', array[owner_user_id], sort_at from log_entries
     where plan_id = :planId and status = 'published' and :logReadFilter`,
    {
      planId,
      blogReadFilter: blogPostAccess.buildReadFilter(context),
      logReadFilter: logEntryAccess.buildReadFilter(context),
    }
  );
}

/**
 * The group's children: the present ones, or those at the end of an ended plan. A child takes part
 * through a log entry, by being selected or tagged in a post, or by submitting an assignment.
 */
function buildChildrenColumn({ db, clock, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    `(select coalesce(json_agg(child), '[]') from (
        select users.id, display_name as "displayName", users.id in (
            select unnest(child_ids) from documentation
            union all
            select photo_tags.child_id from documentation
            join attachments on attachments.record_id = documentation.id
            join photo_tags on photo_tags.media_id = attachments.media_id
            where documentation.type = 'blog' and photo_tags.child_id is not null
            union all
            select student_id from submissions
            join assignments on assignments.id = submissions.assignment_id
            where assignments.plan_id = plans.id and assignments.deleted_at is null
              and submitted_at is not null
          ) as "hasParticipated"
        from users
        where users.id = any(:childIds) and users.id in (
          select user_id from active_child_memberships(least(:now, greatest(plans.created_at,
            (plans.end_date + time '12:00') at time zone :timeZone)))
          where group_id = plans.group_id)
        order by display_name, users.id) child)`,
    { childIds: principal.childIds, timeZone: SCHOOL_TIME_ZONE, now: clock.getCurrentTime() }
  );
}

export async function getPlanOverview(context: RequestContext, id: string): Promise<PlanOverview> {
  const staffColumns = isStaffRole(context.principal.role) ? ', :childrenColumn as children' : '';
  const [overview] = await queryRows<PlanOverview>(
    context.db,
    `with documentation as materialized (:documentationQuery)
     select ${DOCUMENTATION_COUNT_COLUMNS},
       (select coalesce(json_agg(assignment), '[]') from (
          select id, title, due_at as "dueAt" from assignments
          where plan_id = :id and :assignmentFilter order by due_at, id) assignment
       ) as assignments ${staffColumns}
     from plans where id = :id and :readFilter`,
    {
      id,
      documentationQuery: buildPlanDocumentationQuery(context, id),
      assignmentFilter: assignmentAccess.buildReadFilter(context),
      childrenColumn: buildChildrenColumn(context),
      readFilter: planAccess.buildReadFilter(context),
    }
  );
  if (!overview) throw new NotFoundError('planId', id);
  return overview;
}

/** Newest first. A blog post, or else the first readable copy, stands for a batch. */
export async function listPlanDocumentation(
  context: RequestContext,
  id: string,
  { limit, cursor }: PageQuery
): Promise<Page<PlanDocumentation>> {
  const { db } = context;
  if (!(await isRecordReadable(context, planAccess, id))) throw new NotFoundError('planId', id);
  const rows = await queryRows<
    WithUnsignedMedia<PlanDocumentation> & { ownerUserId: string | null }
  >(
    db,
    `select page.id, type, sort_at, title, body, owner_user_id, :attachmentsColumn as media
     from (
       select * from (
         select distinct on (batch_id) id, type, sort_at from (:documentationQuery) documentation
         order by batch_id, type, sort_at, id
       ) batch
       where :keysetFilter order by sort_at desc, id desc limit :rowLimit
     ) page,
     lateral (
       select title, body, null::uuid as owner_user_id from blog_posts where id = page.id
       union all
       select title, body, owner_user_id from log_entries where id = page.id
       limit 1
     ) content
     order by sort_at desc, page.id desc`,
    {
      documentationQuery: buildPlanDocumentationQuery(context, id),
      attachmentsColumn: buildAttachmentsColumn(context, 'page.id'),
      keysetFilter: buildKeysetFilter(db, { columns: 'sort_at, id', order: 'desc', cursor }),
      rowLimit: limit + 1,
    }
  );
  await recordLogRead(context, ...compact(rows.slice(0, limit).map(row => row.ownerUserId)));
  const records = rows.map(row => signRecordMedia(context, omit(row, ['ownerUserId'])));
  return toPage(records, limit, record => record.sortAt);
}
