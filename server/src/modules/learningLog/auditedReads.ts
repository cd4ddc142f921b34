import type { Page } from '@kvist/contract/common';
import type { LogEntry, LogEntryQuery, PortfolioQuery } from '@kvist/contract/learningLog';

import { getLogEntry, listLogEntries } from './queries';
import { toPortfolioContext } from '../../access/learningLog';
import type { RequestContext } from '../../context';
import { recordAuditEvent, recordReadEvent } from '../audit/events';

export function recordLogRead(context: RequestContext, targetId: string): Promise<void> {
  return recordReadEvent(context, 'log.read', targetId);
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
