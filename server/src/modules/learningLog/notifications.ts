import { isStaffRole } from '@kvist/contract/roles';

import { findLogEntryReaders } from '../../access/documentationRecipients';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';
import { findCommentAudience } from '../comments/notifications';
import type { NotificationType } from '../notifications/notificationType';

/** Of the copies that were published together, a guardian of siblings is told about the first. */
async function listGuardianIdsOfEarlierCopies(
  { db, clock }: DatabaseContext,
  id: string
): Promise<string[]> {
  const links = await queryRows<{ guardianUserId: string }>(
    db,
    `select link.guardian_user_id from log_entries entry
     join log_entries copy on copy.batch_id = entry.batch_id and copy.id < entry.id
     join active_guardian_links(:now) link on link.child_user_id = copy.owner_user_id
     where entry.id = :id and copy.deleted_at is null
       and abs(extract(epoch from copy.published_at - entry.published_at)) < 60`,
    { id, now: clock.getCurrentTime() }
  );
  return links.map(link => link.guardianUserId);
}

/** Goes to the family. Staff are told about entries from home and from students. */
export const logEntryNotification: NotificationType = {
  name: 'logEntryPublished',
  category: 'learningLog',
  titles: { sv: 'Nytt inlägg i lärloggen', en: 'New learning log entry' },
  async findAudience(dependencies, id) {
    const readers = await findLogEntryReaders(dependencies, id);
    if (!readers) return undefined;
    const { schoolId, authorKind } = readers;
    const notifiedIds = await listGuardianIdsOfEarlierCopies(dependencies, id);
    const recipients = readers.recipients
      .filter(({ userId }) => !notifiedIds.includes(userId))
      .filter(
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
