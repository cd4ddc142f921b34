import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess } from './recordAccess';
import { buildMembershipPeriodFilter } from './scope';
import { buildSql } from '../db/query';

export const BLOG_PERMISSIONS = {
  read: ['preschoolTeacher', 'parent', 'child'],
  write: ['preschoolTeacher'],
  markRead: ['parent'],
  listReadReceipts: ['preschoolTeacher'],
} satisfies PermissionTable;

function buildEditFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(db, 'blog_posts.group_id = any(:groupIds)', {
    groupIds: principal.role === 'preschoolTeacher' ? principal.groupIds : [],
  });
}

function buildAudienceFilter(context: RequestContext): Knex.Raw {
  const { db, principal } = context;
  if (principal.role !== 'preschoolTeacher') {
    return buildMembershipPeriodFilter(context, {
      groupIds: 'blog_posts.audience_group_ids',
      publishedAt: 'blog_posts.published_at',
    });
  }
  return buildSql(
    db,
    `case blog_posts.status
       when 'published' then blog_posts.audience_group_ids && :groupIds
       else blog_posts.group_id = any(:groupIds) or blog_posts.author_id = :userId
     end`,
    { groupIds: principal.groupIds, userId: principal.userId }
  );
}

function buildReadFilter(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    '(blog_posts.school_id = :schoolId and blog_posts.deleted_at is null and :audienceFilter)',
    { schoolId: context.principal.schoolId, audienceFilter: buildAudienceFilter(context) }
  );
}

export const blogPostAccess: EditableRecordAccess = {
  type: 'blog',
  table: 'blog_posts',
  buildReadFilter,
  buildEditFilter,
};
