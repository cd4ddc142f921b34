import type { Page, PageQuery } from '@kvist/contract/common';
import type { LogEntry } from '@kvist/contract/learningLog';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';

import type { Archive, ArchiveRecord } from './archive/types';
import type { RequestContext } from '../../context';
import { recordAuditEvent } from '../audit/events';
import { listComments } from '../comments/queries';
import { listLogEntries } from '../learningLog/queries';

async function listAllItems<Item>(
  listPage: (pageQuery: PageQuery) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

async function listEntryComments(
  context: RequestContext,
  entry: LogEntry
): Promise<ArchiveRecord[]> {
  if (entry.commentCount === 0) return [];
  const comments = await listAllItems(pageQuery =>
    listComments(context, { ...pageQuery, parentType: 'log', parentId: entry.id })
  );
  return comments.map(({ authorName, createdAt, body }) => ({
    author: authorName,
    createdAt,
    text: body,
  }));
}

/** Loads the child's published log as the principal sees it, oldest first, and audits the export. */
export async function loadLogArchive(context: RequestContext, childId: string): Promise<Archive> {
  const { db, principal } = context;
  const entries = await listAllItems(pageQuery =>
    listLogEntries(context, { ...pageQuery, ownerUserId: childId, status: 'published' })
  );
  const { displayName } = await db('users').where({ id: childId }).first('displayName');
  const { locale } = await db('users').where({ id: principal.userId }).first('locale');

  const logEntries: ArchiveRecord[] = [];
  for (const entry of entries.reverse()) {
    logEntries.push({
      id: entry.id,
      title: entry.title,
      date: entry.occurredOn,
      author: entry.authorName,
      body: entry.body,
      perChildNote: entry.perChildNote,
      childQuote: entry.childQuote,
      goals: entry.goals.map(goal => (locale === 'en' && goal.labelEn) || goal.label),
      attachments: entry.media.map(({ id, kind, fileName, caption }) => ({
        id,
        kind,
        fileName,
        caption,
      })),
      comments: await listEntryComments(context, entry),
    });
  }
  await recordAuditEvent(context, 'log.export', childId);
  return { title: displayName, locale, sections: { logEntries } };
}
