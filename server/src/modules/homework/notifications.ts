import { toSchoolDate } from '@kvist/contract/time';

import { listGroupRecipients } from '../../access/recipients';
import type { NotificationType } from '../notifications/notificationType';

export const homeworkPublished: NotificationType = {
  name: 'homeworkPublished',
  category: 'schoolWork',
  titles: { sv: 'Ny läxa', en: 'New homework' },
  async findAudience(dependencies, id) {
    const homework = await dependencies
      .db('homework')
      .where({ id, deletedAt: null })
      .where('dueDate', '>=', toSchoolDate(dependencies.clock.getCurrentTime()))
      .first('schoolId', 'groupId');
    if (!homework) return undefined;
    const recipients = await listGroupRecipients(dependencies, {
      groupIds: [homework.groupId],
      roles: ['parent', 'student'],
    });
    return { schoolId: homework.schoolId, target: { kind: 'homework', id }, recipients };
  },
};

export const HOMEWORK_NOTIFICATIONS: NotificationType[] = [homeworkPublished];
