import { toSchoolDate } from '@kvist/contract/time';

import { listGroupRecipients } from '../../access/recipients';
import type { NotificationType } from '../notifications/notificationType';

export const planPublished: NotificationType = {
  name: 'planPublished',
  category: 'planning',
  titles: { sv: 'Ny planering', en: 'New plan' },
  async findAudience(dependencies, id) {
    const plan = await dependencies
      .db('plans')
      .where({ id, status: 'published', deletedAt: null })
      .where('endDate', '>=', toSchoolDate(dependencies.clock.getCurrentTime()))
      .first('schoolId', 'groupId');
    if (!plan) return undefined;
    const recipients = await listGroupRecipients(dependencies, {
      groupIds: [plan.groupId],
      roles: ['parent', 'student'],
    });
    return { schoolId: plan.schoolId, target: { kind: 'plan', id }, recipients };
  },
};

export const PLAN_NOTIFICATIONS: NotificationType[] = [planPublished];
