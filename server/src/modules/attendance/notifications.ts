import { STAFF_ROLES } from '@kvist/contract/roles';

import { listChildRecipients } from '../../access/recipients';
import type { NotificationType } from '../notifications/notificationType';

function createNoticeNotification(
  name: string,
  status: 'active' | 'cancelled',
  titles: NotificationType['titles']
): NotificationType {
  return {
    name,
    titles,
    category: 'attendance',
    isPushOnly: true,
    async findAudience(dependencies, id) {
      const notice = await dependencies.db('attendanceNotices').where({ id }).first();
      if (!notice || status !== (notice.cancelledAt ? 'cancelled' : 'active')) return undefined;
      const { schoolId, childId } = notice;
      const recipients = await listChildRecipients(dependencies, {
        schoolId,
        childIds: [childId],
        roles: STAFF_ROLES,
      });
      return { schoolId, target: { kind: 'attendanceNotice', id }, recipients };
    },
  };
}

export const NOTICE_CREATED = {
  absence: createNoticeNotification('absenceReported', 'active', {
    sv: 'Ny frånvaroanmälan',
    en: 'New absence notice',
  }),
  pickup: createNoticeNotification('pickupReported', 'active', {
    sv: 'Nytt besked om hämtning',
    en: 'New pickup notice',
  }),
};

export const NOTICE_CHANGED = createNoticeNotification('attendanceNoticeChanged', 'active', {
  sv: 'Ändrad frånvaro eller hämtning',
  en: 'An absence or pickup has changed',
});

export const NOTICE_CANCELLED = createNoticeNotification('attendanceNoticeCancelled', 'cancelled', {
  sv: 'En frånvaro eller hämtning gäller inte längre',
  en: 'An absence or pickup was cancelled',
});

export const ATTENDANCE_NOTIFICATIONS: NotificationType[] = [
  ...Object.values(NOTICE_CREATED),
  NOTICE_CHANGED,
  NOTICE_CANCELLED,
];
