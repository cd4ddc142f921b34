import type { Comment, CommentCreate, CommentUpdate } from '@kvist/contract/comments';
import { isStaffRole } from '@kvist/contract/roles';

import { getComment, requireReadableParent } from './queries';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ForbiddenError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { blogCommentNotification } from '../blog/notifications';
import { logCommentNotification } from '../learningLog/notifications';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { NotificationType } from '../notifications/notificationType';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { submissionCommented } from '../submissions/notifications';

const COMMENT_NOTIFICATIONS: Partial<Record<Comment['parentType'], NotificationType>> = {
  blog: blogCommentNotification,
  log: logCommentNotification,
  submission: submissionCommented,
};

export function createComment(
  context: RequestContext,
  input: CommentCreate
): Promise<CreateResult<Comment>> {
  return runInTransaction(context, async transaction => {
    const { db, clock, principal } = transaction;
    const isNew = await claimRecordId(transaction, 'comment', input.id);
    if (isNew) {
      await requireReadableParent(transaction, input);
      await db('comments').insert({
        ...input,
        authorId: principal.userId,
        isAuthorStaff: isStaffRole(principal.role),
        createdAt: clock.getCurrentTime(),
      });
      const notification = COMMENT_NOTIFICATIONS[input.parentType];
      if (notification) await enqueueNotification(transaction, notification, input.id);
      await recordAuditEvent(transaction, 'comment.create', input.id);
    }
    return { record: await getComment(transaction, input.id), isNew };
  });
}

export function updateComment(
  context: RequestContext,
  id: string,
  update: CommentUpdate
): Promise<Comment> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    await db('comments').where({ id }).forUpdate().select('id');
    const comment = await getComment(transaction, id);
    if (!comment.canEdit) {
      throw new ForbiddenError('forbidden', `Only the author may edit comment id (${id})`);
    }
    if (await claimRecordVersion(transaction, comment, update)) {
      await db('comments')
        .where({ id })
        .update({
          body: update.body,
          version: comment.version + 1,
          editedAt: clock.getCurrentTime(),
        });
      await recordAuditEvent(transaction, 'comment.update', id);
    }
    return getComment(transaction, id);
  });
}

export function deleteComment(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const comment = await getComment(transaction, id);
    if (!comment.canDelete) {
      throw new ForbiddenError(
        'forbidden',
        `Only the author or staff may delete comment id (${id})`
      );
    }
    // The row in `records` stays, so that a delayed retry of the POST cannot recreate the comment.
    await transaction.db('comments').where({ id }).delete();
    await recordAuditEvent(transaction, 'comment.delete', id);
  });
}
