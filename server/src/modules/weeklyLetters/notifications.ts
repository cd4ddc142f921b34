import { listGroupRecipients } from '../../access/recipients';
import type { AuthenticatedSession, DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { NotificationType } from '../notifications/notificationType';

const weeklyLetterPublished: NotificationType = {
  name: 'weeklyLetterPublished',
  category: 'weeklyLetters',
  titles: { sv: 'Nytt veckobrev', en: 'New weekly letter' },
  async findAudience(dependencies, id) {
    const letter = await dependencies
      .db('weeklyLetters')
      .where({ id, deletedAt: null })
      .where('publishedAt', '<=', dependencies.clock.getCurrentTime())
      .first('schoolId', 'groupId');
    if (!letter) return undefined;
    const recipients = await listGroupRecipients(dependencies, {
      groupIds: [letter.groupId],
      roles: ['parent', 'student'],
    });
    return { schoolId: letter.schoolId, target: { kind: 'weeklyLetter', id }, recipients };
  },
};

export const WEEKLY_LETTER_NOTIFICATIONS: NotificationType[] = [weeklyLetterPublished];

/** Queues one notification for each letter that has become visible, or only for the letter `id`. */
export async function notifyAboutPublishedLetters(
  transaction: DatabaseContext & { session?: AuthenticatedSession },
  id: string | null = null
): Promise<void> {
  const letters = await queryRows<{ id: string }>(
    transaction.db,
    `update weekly_letters set notified_at = :now
     where notified_at is null and published_at <= :now and deleted_at is null
       and ${id ? 'id = :id' : 'true'}
     returning id`,
    { id, now: transaction.clock.getCurrentTime() }
  );
  for (const letter of letters) {
    await enqueueNotification(transaction, weeklyLetterPublished, letter.id);
  }
}
