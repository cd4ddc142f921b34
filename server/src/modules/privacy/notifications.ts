import { listChildRecipients } from '../../access/recipients';
import { queryRows } from '../../db/query';
import type { NotificationType } from '../notifications/notificationType';

export const LEAVING_NOTIFICATION: NotificationType = {
  name: 'childLeaving',
  category: 'learningLog',
  titles: { sv: 'Dags att spara lärloggen', en: 'Time to save the learning log' },
  async findAudience(dependencies, id) {
    const [reminder] = await queryRows<{ childId: string; schoolId: string }>(
      dependencies.db,
      `select child_id, school_id from leaving_reminders reminder
       where id = :id and leaving_date = (
         select leaving_date from leaving_dates(:now)
         where child_id = reminder.child_id and school_id = reminder.school_id)`,
      { id, now: dependencies.clock.getCurrentTime() }
    );
    if (!reminder) return undefined;
    const { childId, schoolId } = reminder;
    const recipients = await listChildRecipients(dependencies, {
      schoolId,
      childIds: [childId],
      roles: ['parent'],
    });
    return { schoolId, target: { kind: 'childProfile', id: childId }, recipients };
  },
};

export const PRIVACY_NOTIFICATIONS: NotificationType[] = [LEAVING_NOTIFICATION];
