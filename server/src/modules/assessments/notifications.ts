import { listChildRecipients } from '../../access/recipients';
import type { NotificationType } from '../notifications/notificationType';

export const assessmentCreated: NotificationType = {
  name: 'assessmentCreated',
  category: 'schoolWork',
  titles: { sv: 'Ny bedömning', en: 'New assessment' },
  async findAudience(dependencies, id) {
    const assessment = await dependencies
      .db('assessments')
      .where({ id })
      .first('schoolId', 'studentId', 'submissionId');
    if (!assessment) return undefined;
    const { schoolId, studentId, submissionId } = assessment;
    return {
      schoolId,
      target: submissionId ? { kind: 'submission', id: submissionId } : { kind: 'assessment', id },
      recipients: await listChildRecipients(dependencies, {
        schoolId,
        childIds: [studentId],
        roles: ['student', 'parent'],
      }),
    };
  },
};

export const ASSESSMENT_NOTIFICATIONS: NotificationType[] = [assessmentCreated];
