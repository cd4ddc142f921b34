import { MAX_TALK_LOG_ENTRY_COUNT } from '@kvist/contract/developmentTalks';
import type { LogEntry } from '@kvist/contract/learningLog';
import { difference } from 'es-toolkit';

import type { DevelopmentTalkRow } from './queries';
import { developmentTalkAccess } from '../../access/developmentTalks';
import { logEntryAccess, toPortfolioContext } from '../../access/learningLog';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { selectLogEntries } from '../learningLog/queries';

/**
 * Selecting an entry for a talk gives nobody access to it: the log's own read filter decides. Staff
 * show the entries to the family, so they get them as a guardian does.
 */
export async function listTalkLogEntries(
  requestContext: RequestContext,
  talkId: string
): Promise<LogEntry[]> {
  const [talk] = await queryRows<{ studentId: string }>(
    requestContext.db,
    'select student_id from development_talks where id = :talkId and :readFilter',
    { talkId, readFilter: developmentTalkAccess.buildReadFilter(requestContext) }
  );
  if (!talk) throw new NotFoundError('id', talkId);
  const context = toPortfolioContext(requestContext, talk.studentId);
  const filter = buildSql(
    context.db,
    `id in (select log_entry_id from development_talk_log_entries where talk_id = :talkId)
     and :readFilter`,
    { talkId, readFilter: logEntryAccess.buildReadFilter(context) }
  );
  return (await selectLogEntries(context, filter, { limit: MAX_TALK_LOG_ENTRY_COUNT })).items;
}

export async function replaceTalkLogEntries(
  transaction: RequestContext,
  { id: talkId, studentId }: DevelopmentTalkRow,
  logEntryIds: string[]
): Promise<void> {
  const { db } = transaction;
  const selectableIds = await db('logEntries')
    .whereIn('id', logEntryIds)
    .where({ ownerUserId: studentId })
    .where(logEntryAccess.buildReadFilter(transaction))
    .pluck('id');
  const [unknownId] = difference(logEntryIds, selectableIds);
  if (unknownId) throw new NotFoundError('logEntryIds', unknownId);

  await db('developmentTalkLogEntries').where({ talkId }).delete();
  if (logEntryIds.length === 0) return;
  await db('developmentTalkLogEntries').insert(
    logEntryIds.map(logEntryId => ({ talkId, logEntryId }))
  );
}
