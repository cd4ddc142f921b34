import type { Page } from '@kvist/contract/common';
import {
  CHART_MONTH_COUNT,
  type CoverageRecord,
  type CoverageRecordQuery,
  type LogOverview,
  type LogOverviewQuery,
  type LogSummary,
} from '@kvist/contract/learningLog';
import { addMonthsToMonth, toSchoolMonth } from '@kvist/contract/months';
import { SCHOOL_TIME_ZONE, getStartOfSchoolDate, toSchoolDate } from '@kvist/contract/time';
import { chunk, range, uniqBy } from 'es-toolkit';
import type { Knex } from 'knex';

import { blogPostAccess } from '../../access/blog';
import { buildGoalReadFilter } from '../../access/goals';
import { logEntryAccess } from '../../access/learningLog';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildAnyOperand, buildSql, queryRows } from '../../db/query';
import { buildAreaFilter } from '../goals/recordGoals';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';

const MONTHS_PER_QUERY = 2;

function getMonthStart(month: string, monthOffset: number): Date {
  return getStartOfSchoolDate(`${addMonthsToMonth(month, monthOffset)}-01`);
}

/** Summarizes the log of each child in the principal's groups, in name order. */
export function listLogSummaries(context: RequestContext): Promise<LogSummary[]> {
  const now = context.clock.getCurrentTime();
  const entriesSql =
    "from log_entries where owner_user_id = child.id and status = 'published' and :readFilter";
  return queryRows<LogSummary>(
    context.db,
    // "offset 0" keeps the planner from evaluating last_entry_on twice.
    `select child.id as child_id, child.display_name as child_name, log.*,
       greatest(0, :today::date - coalesce(log.last_entry_on, member.joined_on)) as days_without_entry
     from (
       select user_id, (min(starts_at) at time zone :timeZone)::date as joined_on
       from active_child_memberships(:now) where group_id = :anyGroupId group by user_id
     ) member
     join users child on child.id = member.user_id,
     lateral (
       select
         (select count(*) ${entriesSql} and is_awaiting_approval) as awaiting_approval_count,
         (select occurred_on ${entriesSql} and author_kind <> 'guardian'
          order by sort_at desc limit 1) as last_entry_on
       offset 0
     ) log
     order by child.display_name, child.id`,
    {
      now,
      today: toSchoolDate(now),
      timeZone: SCHOOL_TIME_ZONE,
      anyGroupId: buildAnyOperand(context.db, context.principal.groupIds),
      readFilter: logEntryAccess.buildReadFilter(context),
    }
  );
}

/**
 * Selects the published documentation of the principal's groups from `startsAt` until `endsAt`:
 * their posts, and the entries written at school while the child was a member.
 */
export function buildDocumentationQuery(
  context: RequestContext,
  startsAt: Date,
  endsAt: Date
): Knex.Raw {
  return buildSql(
    context.db,
    `select id, id as batch_id, 'blog' as type, null::uuid as owner_user_id, title, body, sort_at,
       (sort_at at time zone :timeZone)::date as occurred_on
     from blog_posts
     where group_id = :anyGroupId and status = 'published' and :blogReadFilter
       and sort_at >= :startsAt and sort_at < :endsAt
     union all
     select id, batch_id, 'log', owner_user_id, title, body, sort_at, occurred_on
     from (
       select user_id, min(starts_at) as joined_at, max(coalesce(ends_at, 'infinity')) as left_at
       from memberships where group_id = :anyGroupId group by user_id
     ) member
     join log_entries on owner_user_id = member.user_id
       and published_at >= member.joined_at and published_at < member.left_at
     where author_kind <> 'guardian' and :logReadFilter
       and sort_at >= :startsAt and sort_at < :endsAt`,
    {
      startsAt,
      endsAt,
      timeZone: SCHOOL_TIME_ZONE,
      anyGroupId: buildAnyOperand(context.db, context.principal.groupIds),
      blogReadFilter: blogPostAccess.buildReadFilter(context),
      logReadFilter: logEntryAccess.buildReadFilter(context),
    }
  );
}

function selectAreaCounts(
  context: RequestContext,
  months: string[]
): Promise<LogOverview['areas']> {
  const [firstMonth] = months;
  return queryRows(
    context.db,
    `with cells as materialized (
       select area, first_day, count(distinct batch_id) as record_count
       from (
         select goal_id, date_trunc('month', occurred_on::timestamp)::date as first_day,
           array_agg(batch_id) as batch_ids
         from (:documentationQuery) documentation
         join record_goals on record_goals.record_id = documentation.id
         group by goal_id, first_day
       ) goal_months
       join goals on goals.id = goal_id, unnest(batch_ids) batch_id
       group by area, first_day
     )
     select area, max(area_en) as area_en,
       (select json_agg(coalesce(cells.record_count, 0) order by months.first_day)
        from unnest(:firstDays::date[]) as months (first_day)
        left join cells on cells.first_day = months.first_day and cells.area = goals.area) as counts
     from goals where :goalFilter and (archived_at is null or area in (select area from cells))
     group by area order by min(position)`,
    {
      firstDays: months.map(month => `${month}-01`),
      goalFilter: buildGoalReadFilter(context),
      documentationQuery: buildDocumentationQuery(
        context,
        getMonthStart(firstMonth, 0),
        getMonthStart(firstMonth, months.length)
      ),
    }
  );
}

/** Every record costs a lookup of its goals, so the months are counted in parallel queries. */
async function countAreaCoverage(
  context: RequestContext,
  months: string[]
): Promise<LogOverview['areas']> {
  const periods = chunk(months, MONTHS_PER_QUERY);
  const results = await Promise.all(periods.map(period => selectAreaCounts(context, period)));
  return uniqBy(results.flat(), row => row.area).map(row => ({
    ...row,
    // An archived area is missing from a period in which it has no records.
    counts: periods.flatMap(
      (period, index) =>
        results[index].find(({ area }) => area === row.area)?.counts ?? period.map(() => 0)
    ),
  }));
}

export async function getLogOverview(
  context: RequestContext,
  { groupId, month = toSchoolMonth(context.clock.getCurrentTime()) }: LogOverviewQuery
): Promise<LogOverview> {
  const scope = narrowContext(context, { groupId });
  const months = range(1 - CHART_MONTH_COUNT, 1).map(offset => addMonthsToMonth(month, offset));
  const [children, areas] = await Promise.all([
    listLogSummaries(scope),
    countAreaCoverage(scope, months),
  ]);
  return { children, months, areas };
}

/** Lists what one cell of the chart counts. A blog post, or else the first copy, stands for a batch. */
export async function listCoverageRecords(
  context: RequestContext,
  { groupId, area, month, limit, cursor }: CoverageRecordQuery
): Promise<Page<CoverageRecord>> {
  const { db } = context;
  const rows = await queryRows<WithUnsignedMedia<CoverageRecord> & { sortAt: string }>(
    db,
    `with matches as (select * from (:documentationQuery) documentation where :areaFilter)
     select id, type, title, body, occurred_on, sort_at, :attachmentsColumn as media,
       array(select display_name from matches join users on users.id = matches.owner_user_id
         where matches.batch_id = batch.batch_id order by display_name) as child_names
     from (select distinct on (batch_id) * from matches order by batch_id, type, sort_at, id) batch
     where :keysetFilter order by sort_at desc, id desc limit :rowLimit`,
    {
      documentationQuery: buildDocumentationQuery(
        narrowContext(context, { groupId }),
        getMonthStart(month, 0),
        getMonthStart(month, 1)
      ),
      areaFilter: buildAreaFilter(db, 'documentation.id', area),
      attachmentsColumn: buildAttachmentsColumn(context, 'batch.id'),
      keysetFilter: buildKeysetFilter(db, { columns: 'sort_at, id', order: 'desc', cursor }),
      rowLimit: limit + 1,
    }
  );
  const records = rows.map(row => signRecordMedia(context, row));
  return toPage(records, limit, record => record.sortAt);
}
