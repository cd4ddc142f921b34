import type { Page } from '@kvist/contract/common';
import type { LogEntry, LogEntryQuery, LogPage, PortfolioQuery } from '@kvist/contract/learningLog';
import { isStaffRole } from '@kvist/contract/roles';

import { countPublishedEntries, getLogEntry, listLogEntries } from './queries';
import { toPortfolioContext } from '../../access/learningLog';
import type { RequestContext } from '../../context';
import { recordAuditEvent, recordReadEvent } from '../audit/events';

export function recordLogRead(context: RequestContext, ...ownerUserIds: string[]): Promise<void> {
  return recordReadEvent(context, 'log.read', ...ownerUserIds);
}

export async function readLog(context: RequestContext, query: LogEntryQuery): Promise<LogPage> {
  const { ownerUserId, cursor } = query;
  const page = await listLogEntries(context, query);
  const isCounted = ownerUserId && !cursor && isStaffRole(context.principal.role);
  const ownerUserIds = ownerUserId ? [ownerUserId] : page.items.map(entry => entry.ownerUserId);
  const [entryCount] = await Promise.all([
    isCounted ? countPublishedEntries(context, ownerUserId) : undefined,
    recordLogRead(context, ...ownerUserIds),
  ]);
  return { ...page, entryCount };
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
