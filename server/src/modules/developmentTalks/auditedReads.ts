import type { DevelopmentTalk, DevelopmentTalkExport } from '@kvist/contract/developmentTalks';
import { subMinutes } from 'date-fns/subMinutes';

import { listTalkLogEntries } from './logEntries';
import { getDevelopmentTalk } from './queries';
import { toTalkExportContext } from '../../access/developmentTalks';
import { toPortfolioContext } from '../../access/learningLog';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';

const READ_ACTION = 'developmentTalk.read';
// An open talk is refetched after every saved answer. Reads this close together are one event.
const READ_EVENT_INTERVAL_MINUTES = 10;

async function recordTalkRead(context: RequestContext, studentId: string): Promise<void> {
  const { schoolId, userId, role } = context.principal;
  const since = subMinutes(context.clock.getCurrentTime(), READ_EVENT_INTERVAL_MINUTES);
  const recentEvents = await queryRows(
    context.db,
    `select id from audit_events
     where school_id = :schoolId and created_at > :since and action = :action
       and target_id = :studentId and actor_user_id = :userId and actor_role = :role limit 1`,
    { schoolId, userId, role, studentId, since, action: READ_ACTION }
  );
  if (recentEvents.length === 0) await recordAuditEvent(context, READ_ACTION, studentId);
}

export async function readDevelopmentTalk(
  context: RequestContext,
  id: string
): Promise<DevelopmentTalk> {
  const talk = await getDevelopmentTalk(context, id);
  await recordTalkRead(context, talk.studentId);
  return talk;
}

export async function exportDevelopmentTalk(
  context: RequestContext,
  id: string
): Promise<DevelopmentTalkExport> {
  const talk = await getDevelopmentTalk(toTalkExportContext(context), id);
  const logEntries = await listTalkLogEntries(toPortfolioContext(context, talk.studentId), id);
  await recordAuditEvent(context, 'developmentTalk.export', talk.studentId);
  return { talk, logEntries };
}
