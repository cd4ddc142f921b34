import { subMinutes } from 'date-fns/subMinutes';

import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';

const READ_ACTION = 'developmentTalk.read';
// An open talk is refetched after every saved answer. Reads this close together are one event.
const READ_EVENT_INTERVAL_MINUTES = 10;

export async function recordTalkRead(context: RequestContext, talkId: string): Promise<void> {
  const { schoolId, userId, role } = context.principal;
  const since = subMinutes(context.clock.getCurrentTime(), READ_EVENT_INTERVAL_MINUTES);
  const recentEvents = await queryRows(
    context.db,
    `select id from audit_events
     where school_id = :schoolId and created_at > :since and action = :action
       and target_id = :talkId and actor_user_id = :userId and actor_role = :role limit 1`,
    { schoolId, userId, role, talkId, since, action: READ_ACTION }
  );
  if (recentEvents.length === 0) await recordAuditEvent(context, READ_ACTION, talkId);
}
