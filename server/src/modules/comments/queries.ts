import type { Comment, CommentParent, CommentQuery } from '@kvist/contract/comments';
import type { Page } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildCommentFilter } from '../../access/comments';
import { buildIdentityFilter } from '../../access/people';
import { isRecordReadable } from '../../access/recordAccess';
import { getRecordAccess } from '../../access/recordTypes';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

function selectComments(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<Comment[]> {
  const { userId, role } = context.principal;
  return queryRows<Comment>(
    context.db,
    `select comments.id, parent_type, parent_id, body, version, is_author_staff,
       comments.created_at, edited_at, users.display_name as author_name,
       case when :isStaff or is_author_staff or author_id = :userId then users.id end as author_id,
       author_id is not distinct from :userId as can_edit,
       :isStaff or author_id is not distinct from :userId as can_delete
     from comments left join users on users.id = comments.author_id and :identityFilter
     where :filter and :commentFilter
     order by comments.created_at, comments.id limit :rowLimit`,
    {
      filter,
      rowLimit,
      userId,
      isStaff: isStaffRole(role),
      commentFilter: buildCommentFilter(context),
      identityFilter: buildIdentityFilter(context, 'users'),
    }
  );
}

function isParentReadable(context: RequestContext, parent: CommentParent): Promise<boolean> {
  return isRecordReadable(context, getRecordAccess(parent.parentType), parent.parentId);
}

export async function requireReadableParent(
  context: RequestContext,
  parent: CommentParent
): Promise<void> {
  if (!(await isParentReadable(context, parent))) {
    throw new NotFoundError('parentId', parent.parentId);
  }
}

export async function listComments(
  context: RequestContext,
  query: CommentQuery
): Promise<Page<Comment>> {
  const { db } = context;
  const { parentId, cursor, limit } = query;
  await requireReadableParent(context, query);
  const filter = buildSql(db, 'parent_id = :parentId and :keysetFilter', {
    parentId,
    keysetFilter: buildKeysetFilter(db, {
      columns: 'comments.created_at, comments.id',
      order: 'asc',
      cursor,
    }),
  });
  return toPage(await selectComments(context, filter, limit + 1), limit, row => row.createdAt);
}

export async function getComment(context: RequestContext, id: string): Promise<Comment> {
  const filter = buildSql(context.db, 'comments.id = :id', { id });
  const [comment] = await selectComments(context, filter, 1);
  if (!comment || !(await isParentReadable(context, comment))) throw new NotFoundError('id', id);
  return comment;
}
