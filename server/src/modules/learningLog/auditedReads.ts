import type { Page } from '@kvist/contract/common';
import type { LogEntry, LogEntryQuery, PortfolioQuery } from '@kvist/contract/learningLog';
import { subMinutes } from 'date-fns/subMinutes';

import { getLogEntry, listLogEntries } from './queries';
import { toPortfolioContext } from '../../access/learningLog';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';

// Paging, filtering and refetching a log within this interval count as one read.
const READ_AUDIT_INTERVAL_MINUTES = 10;

export async function recordLogRead(context: RequestContext, targetId: string): Promise<void> {
  const { db, clock, principal, session } = context;
  const recentEvents = await queryRows(
    db,
    `select id from audit_events
     where action = 'log.read' and actor_user_id = :userId and target_id = :targetId
       and created_at > :since and school_id = :schoolId and actor_role = :role
     limit 1`,
    {
      targetId,
      schoolId: principal.schoolId,
      userId: session.userId,
      role: principal.role,
      since: subMinutes(clock.getCurrentTime(), READ_AUDIT_INTERVAL_MINUTES),
    }
  );
  if (recentEvents.length === 0) await recordAuditEvent(context, 'log.read', targetId);
}

/** A list that spans several logs is audited once, with its group or school as the target. */
export async function readLog(
  context: RequestContext,
  query: LogEntryQuery
): Promise<Page<LogEntry>> {
  const page = await listLogEntries(context, query);
  const targetId = query.ownerUserId ?? query.childId ?? query.groupId;
  await recordLogRead(context, targetId ?? context.principal.schoolId);
  return page;
}

export async function readLogEntry(context: RequestContext, id: string): Promise<LogEntry> {
  const entry = await getLogEntry(context, id);
  await recordLogRead(context, entry.ownerUserId);
  return entry;
}

export async function exportPortfolio(
  context: RequestContext,
  query: PortfolioQuery
): Promise<Page<LogEntry>> {
  const portfolioContext = toPortfolioContext(context, query.ownerUserId);
  const page = await listLogEntries(portfolioContext, { ...query, status: 'published' });
  if (query.cursor) await recordLogRead(context, query.ownerUserId);
  else await recordAuditEvent(context, 'log.export', query.ownerUserId);
  return page;
}
