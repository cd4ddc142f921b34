import { listChildRecipients, listGroupRecipients } from '../../access/recipients';
import type { Dependencies } from '../../context';
import type { NotificationAudience, NotificationType } from '../notifications/notificationType';

async function findSubmissionAudience(
  dependencies: Dependencies,
  id: string,
  audience: 'teachers' | 'family'
): Promise<NotificationAudience | undefined> {
  const submission = await dependencies
    .db('submissions')
    .join('groups', 'groups.id', 'submissions.groupId')
    .where('submissions.id', id)
    .first('schoolId', 'groupId', 'studentId');
  if (!submission) return undefined;
  const { schoolId, groupId, studentId } = submission;
  const recipients =
    audience === 'teachers'
      ? await listGroupRecipients(dependencies, { groupIds: [groupId], roles: ['teacher'] })
      : await listChildRecipients(dependencies, {
          schoolId,
          childIds: [studentId],
          roles: ['student', 'parent'],
        });
  return { schoolId, target: { kind: 'submission', id }, recipients };
}

export const submissionReceived: NotificationType = {
  name: 'submissionReceived',
  category: 'schoolWork',
  titles: { sv: 'Ny inlämning', en: 'New submission' },
  findAudience: (dependencies, id) => findSubmissionAudience(dependencies, id, 'teachers'),
};

export const submissionReturned: NotificationType = {
  name: 'submissionReturned',
  category: 'schoolWork',
  titles: { sv: 'En uppgift har återlämnats', en: 'An assignment was returned' },
  findAudience: (dependencies, id) => findSubmissionAudience(dependencies, id, 'family'),
};

export const submissionCommented: NotificationType = {
  name: 'submissionCommented',
  category: 'schoolWork',
  titles: { sv: 'Ny kommentar till en inlämning', en: 'New comment on a submission' },
  async findAudience(dependencies, commentId) {
    const comment = await dependencies
      .db('comments')
      .where({ id: commentId })
      .first('parentId', 'isAuthorStaff');
    if (!comment) return undefined;
    return findSubmissionAudience(
      dependencies,
      comment.parentId,
      comment.isAuthorStaff ? 'family' : 'teachers'
    );
  },
};
