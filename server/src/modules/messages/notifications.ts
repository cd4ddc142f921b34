import type { Knex } from 'knex';

import type { Recipient } from '../../access/recipients';
import { buildReadersQuery, MESSAGE_RECIPIENT_FILTER } from '../../access/threadReaders';
import type { Dependencies } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import type { NotificationAudience, NotificationType } from '../notifications/notificationType';

async function findMessageAudience(
  dependencies: Dependencies,
  filter: Knex.Raw
): Promise<NotificationAudience | undefined> {
  const recipients = await queryRows<Recipient & { schoolId: string; threadId: string }>(
    dependencies.db,
    `select reader.user_id, reader.role, threads.group_id, threads.school_id, messages.thread_id,
       case when reader.role = 'parent' then threads.child_id end as child_id
     from messages join threads on threads.id = messages.thread_id
     cross join lateral (:readers) reader
     left join thread_states state on state.thread_id = threads.id and state.user_id = reader.user_id
     where :filter and messages.withdrawn_at is null and ${MESSAGE_RECIPIENT_FILTER}`,
    { filter, readers: buildReadersQuery(dependencies) }
  );
  if (recipients.length === 0) return undefined;
  const [{ schoolId, threadId }] = recipients;
  return { schoolId, target: { kind: 'thread', id: threadId }, recipients };
}

export const MESSAGE_NOTIFICATION: NotificationType = {
  name: 'message',
  category: 'messages',
  titles: { sv: 'Nytt meddelande', en: 'New message' },
  isPushOnly: true,
  findAudience: (dependencies, id) =>
    findMessageAudience(dependencies, buildSql(dependencies.db, 'messages.id = :id', { id })),
};

export const IMPORTANT_MESSAGE_NOTIFICATION: NotificationType = {
  ...MESSAGE_NOTIFICATION,
  name: 'importantMessage',
  titles: { sv: 'Viktigt meddelande', en: 'Important message' },
};

export const REMINDER_NOTIFICATION: NotificationType = {
  name: 'broadcastReminder',
  category: 'messages',
  titles: { sv: 'Påminnelse: ett meddelande väntar', en: 'Reminder: a message is waiting' },
  findAudience: (dependencies, threadId) =>
    findMessageAudience(
      dependencies,
      buildSql(
        dependencies.db,
        `threads.id = :threadId and messages.is_broadcast_copy
         and (state.read_through is null or state.needs_confirmation)`,
        { threadId }
      )
    ),
};

export const MESSAGE_NOTIFICATIONS: NotificationType[] = [
  MESSAGE_NOTIFICATION,
  IMPORTANT_MESSAGE_NOTIFICATION,
  REMINDER_NOTIFICATION,
];
