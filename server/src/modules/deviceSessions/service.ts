import type { DeviceSession } from '@kvist/contract/deviceSessions';

import { getSessionIdleCutoff } from '../../access/sessionQuery';
import type { SessionContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

export function listDeviceSessions({
  db,
  clock,
  session,
}: SessionContext): Promise<DeviceSession[]> {
  return queryRows<DeviceSession>(
    db,
    `select id, device_name, created_at, last_used_at, id = :sessionId as is_current
     from sessions where user_id = :userId and last_used_at > :idleCutoff
     order by is_current desc, last_used_at desc`,
    {
      sessionId: session.id,
      userId: session.userId,
      idleCutoff: getSessionIdleCutoff(clock.getCurrentTime()),
    }
  );
}

export function revokeDeviceSession(context: SessionContext, id: string): Promise<void> {
  const { userId } = context.session;
  return runInTransaction(context, async transaction => {
    const deletedCount = await transaction.db('sessions').where({ id, userId }).delete();
    if (deletedCount === 0) throw new NotFoundError('id', id);
    await recordAuditEvent(transaction, 'session.revoke', userId);
  });
}
