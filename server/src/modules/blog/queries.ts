import type { BlogPost, BlogPostQuery } from '@kvist/contract/blog';
import type { Page, ScopeQuery } from '@kvist/contract/common';
import { addMonthsToMonth } from '@kvist/contract/months';
import { addDaysToDate, getStartOfSchoolDate } from '@kvist/contract/time';
import { subDays } from 'date-fns/subDays';
import type { Knex } from 'knex';

import { blogPostAccess } from '../../access/blog';
import { buildCommentFilter } from '../../access/comments';
import { buildIdentityFilter } from '../../access/people';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { addGoalIds, buildGoalsColumn } from '../goals/recordGoals';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildPlanLinkColumns } from '../plans/links';
import { buildDeletedFilter } from '../records/deletedFilter';
import { buildUnreadFilter, type Publication } from '../records/readReceipts';

// Older posts keep their unread mark but no longer count towards the badge.
const UNREAD_COUNT_PERIOD_DAYS = 30;

function buildRoleColumns(context: RequestContext): Knex.Raw {
  const { db, principal } = context;
  if (principal.role === 'child') return buildSql(db, 'false as is_unread');
  if (principal.role === 'parent') {
    const unreadFilter = buildUnreadFilter(context, 'blog_posts.id');
    return buildSql(db, ':unreadFilter as is_unread', { unreadFilter });
  }
  return buildSql(
    db,
    `to_json(array(select id from unnest(blog_posts.child_ids) as id where id = any(:childIds)))
       as child_ids, copy_to_logs,
     (select count(distinct child_id) from read_receipts
      where record_id = blog_posts.id and child_id = any(:childIds)) as read_child_count,
     (select count(distinct user_id) from active_child_memberships(blog_posts.published_at)
      where group_id = any(blog_posts.audience_group_ids) and (user_id = any(:childIds)) is true
     ) as audience_child_count`,
    { childIds: principal.childIds }
  );
}

async function selectBlogPosts(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<BlogPost[]> {
  const rows = await queryRows<WithUnsignedMedia<Omit<BlogPost, 'goalIds'>>>(
    context.db,
    `select blog_posts.id, blog_posts.group_id, groups.name as group_name,
       author.id as author_id, author.display_name as author_name,
       audience, status, title, body, version,
       blog_posts.created_at, published_at, edited_at, deleted_at,
       :editFilter as can_edit, :attachmentsColumn as media, :goalsColumn as goals, :roleColumns,
       :planLinkColumns,
       (select count(*) from comments
        where comments.parent_id = blog_posts.id and :commentFilter) as comment_count
     from (
       select * from blog_posts where :filter order by sort_at desc, id desc limit :rowLimit
     ) blog_posts
     join groups on groups.id = blog_posts.group_id
     left join users author on author.id = blog_posts.author_id and :identityFilter
     order by blog_posts.sort_at desc, blog_posts.id desc`,
    {
      filter,
      rowLimit,
      editFilter: blogPostAccess.buildEditFilter(context),
      attachmentsColumn: buildAttachmentsColumn(context, 'blog_posts.id'),
      goalsColumn: buildGoalsColumn(context.db, 'blog_posts.id'),
      roleColumns: buildRoleColumns(context),
      planLinkColumns: buildPlanLinkColumns(context, 'blog_posts'),
      commentFilter: buildCommentFilter(context),
      identityFilter: buildIdentityFilter(context, 'author'),
    }
  );
  return rows.map(row => addGoalIds(signRecordMedia(context, row)));
}

/** `endDate` is exclusive. */
function buildPeriodFilter(db: Knex, startDate: string, endDate: string): Knex.Raw {
  return buildSql(db, 'sort_at >= :startsAt and sort_at < :endsAt', {
    startsAt: getStartOfSchoolDate(startDate),
    endsAt: getStartOfSchoolDate(endDate),
  });
}

export async function listBlogPosts(
  context: RequestContext,
  query: BlogPostQuery & { weekStartDate?: string }
): Promise<Page<BlogPost>> {
  const { db } = context;
  const { groupId, status, month, weekStartDate, cursor, limit } = query;
  const scope = narrowContext(context, query);
  const filter = joinFilters(db, [
    status === 'deleted'
      ? buildDeletedFilter(scope, blogPostAccess)
      : blogPostAccess.buildReadFilter(scope),
    status && status !== 'deleted' && buildSql(db, 'status = :status', { status }),
    groupId && buildSql(db, ':groupId = any(audience_group_ids)', { groupId }),
    month && buildPeriodFilter(db, `${month}-01`, `${addMonthsToMonth(month, 1)}-01`),
    weekStartDate && buildPeriodFilter(db, weekStartDate, addDaysToDate(weekStartDate, 7)),
    buildKeysetFilter(db, { columns: 'sort_at, id', order: 'desc', cursor }),
  ]);
  const posts = await selectBlogPosts(context, filter, limit + 1);
  return toPage(posts, limit, post => post.publishedAt ?? post.createdAt);
}

export async function getBlogPost(
  context: RequestContext,
  id: string,
  accessFilter: Knex.Raw = blogPostAccess.buildReadFilter(context)
): Promise<BlogPost> {
  const filter = buildSql(context.db, 'id = :id and :accessFilter', { id, accessFilter });
  const [post] = await selectBlogPosts(context, filter, 1);
  if (!post) throw new NotFoundError('id', id);
  return post;
}

export async function getBlogPostPublication(
  context: RequestContext,
  id: string
): Promise<Publication> {
  const [publication] = await queryRows<Publication>(
    context.db,
    `select id as record_id, audience_group_ids as group_ids, published_at
     from blog_posts where id = :id and :readFilter`,
    { id, readFilter: blogPostAccess.buildReadFilter(context) }
  );
  if (!publication) throw new NotFoundError('id', id);
  return publication;
}

export async function countUnreadBlogPosts(
  context: RequestContext,
  query: ScopeQuery
): Promise<number> {
  const [{ count }] = await queryRows<{ count: number }>(
    context.db,
    'select count(*) from blog_posts where sort_at >= :since and :readFilter and :unreadFilter',
    {
      since: subDays(context.clock.getCurrentTime(), UNREAD_COUNT_PERIOD_DAYS),
      readFilter: blogPostAccess.buildReadFilter(narrowContext(context, query)),
      unreadFilter: buildUnreadFilter(context, 'blog_posts.id'),
    }
  );
  return count;
}

/** Lists the groups in the department of `groupId`. A group without a department is alone in it. */
export async function listDepartmentGroupIds(db: Knex, groupId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `select other.id from groups own
     join groups other on other.school_id = own.school_id
       and (other.id = own.id or other.department = own.department)
     where own.id = :groupId`,
    { groupId }
  );
  return rows.map(row => row.id);
}
