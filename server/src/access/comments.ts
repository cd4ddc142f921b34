import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import { buildSql } from '../db/query';

/**
 * Matches the comments that the principal may see on a parent that they can read. A protected
 * guardian or student is hidden everywhere; on the blog, which other families read, so is their
 * whole family. A protected teacher's comments are shown without a name.
 */
export function buildCommentFilter({ db, principal }: RequestContext): Knex.Raw {
  if (isStaffRole(principal.role)) return buildSql(db, 'true');
  if (principal.role === 'child') return buildSql(db, 'false');
  return buildSql(
    db,
    `(comments.is_author_staff or comments.author_id = :userId
      or comments.author_id = any(:childIds) or (
        select not author.is_protected
          and (comments.parent_type <> 'blog' or not author.has_protected_family)
        from users author where author.id = comments.author_id))`,
    { userId: principal.userId, childIds: principal.childIds }
  );
}
