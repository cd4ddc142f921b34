import { isStaffRole } from '@kvist/contract/roles';

import { findLogEntryReaders } from '../../access/documentationRecipients';
import { findCommentAudience } from '../comments/notifications';
import type { NotificationType } from '../notifications/notificationType';

/** Goes to the family. Staff are told about entries from home and from students. */
export const logEntryNotification: NotificationType = {
  name: 'logEntryPublished',
  category: 'learningLog',
  titles: { sv: 'Nytt inlägg i lärloggen', en: 'New learning log entry' },
  async findAudience(dependencies, id) {
    const readers = await findLogEntryReaders(dependencies, id);
    if (!readers) return undefined;
    const { schoolId, authorKind } = readers;
    const recipients = readers.recipients.filter(
      ({ role }) =>
        !isStaffRole(role) ||
        authorKind === 'guardian' ||
        (authorKind === 'owner' && role === 'teacher')
    );
    return { schoolId, target: { kind: 'log', id }, recipients };
  },
};

export const logCommentNotification: NotificationType = {
  name: 'logCommentCreated',
  category: 'learningLog',
  titles: { sv: 'Ny kommentar i lärloggen', en: 'New comment in the learning log' },
  findAudience: (dependencies, id) => findCommentAudience(dependencies, id, findLogEntryReaders),
};

export const LEARNING_LOG_NOTIFICATIONS: NotificationType[] = [
  logEntryNotification,
  logCommentNotification,
];
