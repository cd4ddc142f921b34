import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { isEntryOverdue, type LogEntry, type LogSummary } from '@kvist/contract/learningLog';
import { isStaffRole } from '@kvist/contract/roles';
import { subDays } from 'date-fns/subDays';

import { recordLogRead } from './auditedReads';
import { listLogSummaries } from './overview';
import { selectLogEntries } from './queries';
import { buildOwnEntryFilter, logEntryAccess } from '../../access/learningLog';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';

const FEED_ENTRY_COUNT = 3;
const FEED_PERIOD_DAYS = 30;

/** Leaves out copies of blog posts, which Home shows as posts. */
async function listNewEntries(context: RequestContext, query: ScopeQuery): Promise<LogEntry[]> {
  const filter = buildSql(
    context.db,
    `owner_user_id = any(:childIds) and sort_at >= :since and :readFilter and not :ownEntryFilter
     and not exists (select from blog_posts where blog_posts.id = log_entries.batch_id)`,
    {
      childIds: narrowContext(context, query).principal.childIds,
      since: subDays(context.clock.getCurrentTime(), FEED_PERIOD_DAYS),
      readFilter: logEntryAccess.buildReadFilter(context),
      ownEntryFilter: buildOwnEntryFilter(context),
    }
  );
  const { items } = await selectLogEntries(context, filter, { limit: FEED_ENTRY_COUNT });
  await recordLogRead(context, ...items.map(entry => entry.ownerUserId));
  return items;
}

async function listReminders(context: RequestContext, query: ScopeQuery): Promise<LogSummary[]> {
  const summaries = await listLogSummaries(narrowContext(context, query));
  return summaries.filter(summary => isEntryOverdue(summary) || summary.awaitingApprovalCount > 0);
}

export async function getLearningLogFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'logEntries' | 'logReminders'>> {
  const { role } = context.principal;
  return {
    logEntries: isStaffRole(role) ? [] : await listNewEntries(context, query),
    logReminders: role === 'preschoolTeacher' ? await listReminders(context, query) : [],
  };
}
