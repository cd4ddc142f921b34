import type { PublicationStatus } from '@kvist/contract/common';
import type { LogAuthorKind } from '@kvist/contract/learningLog';
import type { RichText } from '@kvist/contract/richText';
import { isEqual } from 'es-toolkit';

import { getAuthorKind } from '../../access/learningLog';
import { requireChildAccess } from '../../access/scope';
import type { RequestContext } from '../../context';

const TEXT_NAMES = ['title', 'body', 'staffNote'] as const;
type TextName = (typeof TEXT_NAMES)[number];

/** The columns that the copies in a batch have in common. */
export interface SharedContent {
  status: PublicationStatus;
  title: string;
  body: RichText;
  staffNote: string;
  occurredOn: string;
  planId: string | null;
}

interface EntryContent extends SharedContent {
  childQuote?: string;
  perChildNote?: string;
  isAwaitingApproval?: boolean;
  /** The texts that were edited in this copy alone. */
  ownTextNames?: TextName[];
}

interface NewEntry extends EntryContent {
  id: string;
  batchId: string;
  ownerUserId: string;
}

export interface LogEntryRow extends Required<NewEntry> {
  authorKind: LogAuthorKind;
  version: number;
  publishedAt: string | null;
  deletedAt: string | null;
}

export function pickSharedContent(source: SharedContent): SharedContent {
  const { status, title, body, staffNote, occurredOn, planId } = source;
  return { status, title, body, staffNote, occurredOn, planId };
}

export function listEditedTextNames(
  row: LogEntryRow,
  update: Partial<Pick<SharedContent, TextName>>
): TextName[] {
  return TEXT_NAMES.filter(name => update[name] !== undefined && !isEqual(update[name], row[name]));
}

/** The caller has claimed `entry.id`. */
export async function insertEntryRow(transaction: RequestContext, entry: NewEntry): Promise<void> {
  const { db, clock, principal } = transaction;
  requireChildAccess(principal, entry.ownerUserId);
  const createdAt = clock.getCurrentTime();
  await db('logEntries').insert({
    ...entry,
    schoolId: principal.schoolId,
    authorId: principal.userId,
    authorKind: getAuthorKind(principal),
    createdAt,
    publishedAt: entry.status === 'published' ? createdAt : null,
  });
}

/** Leaves undefined fields unchanged, and increments the version. */
export async function updateEntryRow(
  { db, clock }: RequestContext,
  row: LogEntryRow,
  changes: Partial<EntryContent>
): Promise<void> {
  const now = clock.getCurrentTime();
  await db('logEntries')
    .where({ id: row.id })
    .update({
      ...changes,
      version: row.version + 1,
      publishedAt: row.publishedAt ?? (changes.status === 'published' ? now : null),
      editedAt: row.publishedAt ? now : null,
    });
}
