import type { NotificationType } from './notificationType';
import type { AuthenticatedSession, DatabaseContext } from '../../context';
import { enqueueJobs } from '../../jobs/enqueueJob';

export const DISPATCH_JOB_NAME = 'dispatchNotification';

type NotificationContext = DatabaseContext & { session?: AuthenticatedSession };

/** `enqueueNotification` for many records, in one query. */
export function enqueueNotifications(
  { db, session }: NotificationContext,
  type: NotificationType,
  recordIds: string[]
): Promise<void> {
  return enqueueJobs(
    db,
    DISPATCH_JOB_NAME,
    recordIds.map(recordId => ({ typeName: type.name, recordId, actorUserId: session?.userId }))
  );
}

/** Queues a push and a live update for the record's audience. The acting user gets no push. */
export function enqueueNotification(
  context: NotificationContext,
  type: NotificationType,
  recordId: string
): Promise<void> {
  return enqueueNotifications(context, type, [recordId]);
}
