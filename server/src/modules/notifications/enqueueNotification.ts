import type { NotificationType } from './notificationType';
import type { AuthenticatedSession, DatabaseContext } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';

export const DISPATCH_JOB_NAME = 'dispatchNotification';

/** Queues a push and a live update for the record's audience. The acting user gets no push. */
export function enqueueNotification(
  { db, session }: DatabaseContext & { session?: AuthenticatedSession },
  type: NotificationType,
  recordId: string
): Promise<void> {
  return enqueueJob(db, DISPATCH_JOB_NAME, {
    typeName: type.name,
    recordId,
    actorUserId: session?.userId,
  });
}
