import {
  canReadComment,
  type CommentAuthorship,
  type RecordReaders,
} from '../../access/documentationRecipients';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';
import type { NotificationAudience } from '../notifications/notificationType';

/** Narrows the subscribers of a comment's parent to those who see the comment. */
export async function findCommentAudience(
  context: DatabaseContext,
  commentId: string,
  findSubscribers: (
    context: DatabaseContext,
    parentId: string
  ) => Promise<RecordReaders | undefined>
): Promise<NotificationAudience | undefined> {
  const [comment] = await queryRows<CommentAuthorship>(
    context.db,
    `select parent_type, parent_id, author_id, is_author_staff, is_protected, has_protected_family
     from comments join users on users.id = comments.author_id where comments.id = :commentId`,
    { commentId }
  );
  const subscribers = comment && (await findSubscribers(context, comment.parentId));
  if (!subscribers) return undefined;
  return {
    schoolId: subscribers.schoolId,
    target: { kind: comment.parentType, id: comment.parentId },
    recipients: subscribers.recipients.filter(recipient => canReadComment(recipient, comment)),
  };
}
