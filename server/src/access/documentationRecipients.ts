import type { CommentParent } from '@kvist/contract/comments';
import { isStaffRole, STAFF_ROLES } from '@kvist/contract/roles';

import type { DatabaseContext } from '../context';
import { listChildRecipients, listGroupRecipients, type Recipient } from './recipients';
import { queryRows } from '../db/query';

/*
 * The read filters answer "which records may this user read". These functions answer the reverse
 * for notifications, and must never list a user whom the filter would refuse.
 */

export interface RecordReaders {
  schoolId: string;
  recipients: Recipient[];
}

export interface CommentAuthorship extends CommentParent {
  authorId: string;
  isAuthorStaff: boolean;
  isProtected: boolean;
  hasProtectedFamily: boolean;
}

export async function findBlogPostReaders(
  context: DatabaseContext,
  id: string
): Promise<(RecordReaders & { groupId: string }) | undefined> {
  const [post] = await queryRows<{
    schoolId: string;
    groupId: string;
    groupIds: string[];
    childIds: string[];
  }>(
    context.db,
    `select school_id, group_id, audience_group_ids as group_ids,
       array(select user_id from active_child_memberships(published_at) member
         where member.group_id = any(audience_group_ids)) as child_ids
     from blog_posts where id = :id and status = 'published' and deleted_at is null`,
    { id }
  );
  if (!post) return undefined;
  const { schoolId, groupId, groupIds, childIds } = post;
  const members = await listGroupRecipients(context, {
    groupIds,
    roles: ['preschoolTeacher', 'parent'],
  });
  const recipients = members.filter(({ childId }) => !childId || childIds.includes(childId));
  return { schoolId, groupId, recipients };
}

export async function findLogEntryReaders(
  context: DatabaseContext,
  id: string
): Promise<(RecordReaders & { authorKind: string }) | undefined> {
  const [entry] = await queryRows<{
    schoolId: string;
    ownerUserId: string;
    authorId: string | null;
    authorKind: string;
    isHiddenFromFamily: boolean;
  }>(
    context.db,
    `select school_id, owner_user_id, author_id, author_kind,
       is_awaiting_approval or (author_kind = 'guardian' and author.is_protected is not false)
         as is_hidden_from_family
     from log_entries left join users author on author.id = log_entries.author_id
     where log_entries.id = :id and status = 'published' and deleted_at is null`,
    { id }
  );
  if (!entry) return undefined;
  const { schoolId, ownerUserId, authorId, authorKind, isHiddenFromFamily } = entry;
  const members = await listChildRecipients(context, {
    schoolId,
    childIds: [ownerUserId],
    roles: [...STAFF_ROLES, 'parent', 'student'],
  });
  const recipients = members.filter(
    ({ role, userId }) => !isHiddenFromFamily || isStaffRole(role) || userId === authorId
  );
  return { schoolId, authorKind, recipients };
}

/** Tells whether a reader of the comment's parent also sees the comment. See `buildCommentFilter`. */
export function canReadComment({ role, childId }: Recipient, comment: CommentAuthorship): boolean {
  if (isStaffRole(role) || comment.isAuthorStaff || childId === comment.authorId) return true;
  if (comment.isProtected) return false;
  return comment.parentType !== 'blog' || !comment.hasProtectedFamily;
}
