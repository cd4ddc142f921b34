import type { Role } from '@kvist/contract/roles';

import { listChildRecipients, listGroupRecipients } from '../../access/recipients';
import type { Dependencies } from '../../context';
import type { NotificationType } from '../notifications/notificationType';

interface SubmissionScope {
  schoolId: string;
  groupId: string;
  studentId: string;
}

const FAMILY_ROLES: Role[] = ['student', 'parent'];

function findSubmissionScope(
  { db }: Dependencies,
  id: string
): Promise<SubmissionScope | undefined> {
  return db('submissions')
    .join('assignments', 'assignments.id', 'submissions.assignmentId')
    .where('submissions.id', id)
    .first('schoolId', 'submissions.groupId', 'studentId');
}

export const submissionReceived: NotificationType = {
  name: 'submissionReceived',
  category: 'schoolWork',
  titles: { sv: 'Ny inlämning', en: 'New submission' },
  async findAudience(dependencies, id) {
    const scope = await findSubmissionScope(dependencies, id);
    if (!scope) return undefined;
    return {
      schoolId: scope.schoolId,
      target: { kind: 'submission', id },
      recipients: await listGroupRecipients(dependencies, {
        groupIds: [scope.groupId],
        roles: ['teacher'],
      }),
    };
  },
};

export const submissionReturned: NotificationType = {
  name: 'submissionReturned',
  category: 'schoolWork',
  titles: { sv: 'En uppgift har återlämnats', en: 'An assignment was returned' },
  async findAudience(dependencies, id) {
    const scope = await findSubmissionScope(dependencies, id);
    if (!scope) return undefined;
    const { schoolId, studentId } = scope;
    return {
      schoolId,
      target: { kind: 'submission', id },
      recipients: await listChildRecipients(dependencies, {
        schoolId,
        childIds: [studentId],
        roles: FAMILY_ROLES,
      }),
    };
  },
};
