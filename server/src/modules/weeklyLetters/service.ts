import {
  hasWeeklyLetterContent,
  type WeeklyLetter,
  type WeeklyLetterCreate,
  type WeeklyLetterUpdate,
} from '@kvist/contract/weeklyLetters';
import { countIsoWeeks, getMondayOfWeek, type IsoWeek } from '@kvist/contract/weeks';
import { isAfter } from 'date-fns/isAfter';

import { notifyAboutPublishedLetters } from './notifications';
import { getWeeklyLetter } from './queries';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireGroupAccess } from '../../access/scope';
import { weeklyLetterAccess } from '../../access/weeklyLetters';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveAttachments } from '../media/attachments';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { requireUnchangedGroup } from '../records/publishedGroup';

type PublicationRequest = Pick<WeeklyLetter, 'status' | 'publishAt'>;
type WeeklyLetterRow = IsoWeek &
  PublicationRequest &
  Pick<WeeklyLetter, 'id' | 'groupId' | 'version' | 'publishedAt' | 'deletedAt'>;

function resolveWeekStartDate({ year, week }: IsoWeek): string {
  const weekCount = countIsoWeeks(year);
  if (week > weekCount) {
    const message = `week (${week}) does not exist: year (${year}) has ${weekCount} ISO weeks`;
    throw new ValidationError({ week: message }, 'invalid_week');
  }
  return getMondayOfWeek({ year, week });
}

/** A past `publishAt` never backdates a letter, which would show it to families who have left. */
function resolvePublishedAt(
  { status, publishAt }: PublicationRequest,
  now: Date,
  visibleSince: string | null = null
): Date | null {
  if (status === 'draft') return null;
  if (visibleSince) return new Date(visibleSince);
  return publishAt && isAfter(publishAt, now) ? new Date(publishAt) : now;
}

/** Reads the saved letter back. An empty one throws, which rolls the transaction back. */
async function getNonEmptyLetter(transaction: RequestContext, id: string): Promise<WeeklyLetter> {
  const accessFilter = weeklyLetterAccess.buildEditFilter(transaction);
  const letter = await getWeeklyLetter(transaction, id, { accessFilter });
  if (!hasWeeklyLetterContent(letter, letter.media.length)) {
    const fields = { body: 'Expected a title, text, reminders or media' };
    throw new ValidationError(fields, 'empty_content');
  }
  return letter;
}

async function insertWeeklyLetter(
  transaction: RequestContext,
  input: WeeklyLetterCreate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id, groupId, status, title, body, reminders, publishAt } = input;
  requireGroupAccess(principal, groupId);

  const createdAt = clock.getCurrentTime();
  await db('weeklyLetters').insert({
    id,
    schoolId: principal.schoolId,
    groupId,
    authorId: principal.userId,
    weekStartDate: resolveWeekStartDate(input),
    status,
    title,
    body,
    reminders,
    createdAt,
    publishAt,
    publishedAt: resolvePublishedAt(input, createdAt),
  });
  const audienceGroupIds = status === 'published' ? [groupId] : [];
  await saveAttachments(transaction, id, { ...input, audienceGroupIds });
  await notifyAboutPublishedLetters(transaction, id);
  await recordAuditEvent(transaction, 'weeklyLetter.create', id);
}

export function createWeeklyLetter(
  context: RequestContext,
  input: WeeklyLetterCreate
): Promise<CreateResult<WeeklyLetter>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, weeklyLetterAccess.type, input.id);
    if (isNew) await insertWeeklyLetter(transaction, input);
    return { record: await getNonEmptyLetter(transaction, input.id), isNew };
  });
}

async function applyWeeklyLetterUpdate(
  transaction: RequestContext,
  row: WeeklyLetterRow,
  update: WeeklyLetterUpdate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const letter = { ...row, ...update };
  const { id, groupId, status, title, body, reminders, publishAt } = letter;
  requireGroupAccess(principal, groupId);

  const now = clock.getCurrentTime();
  const visibleSince = row.publishedAt && !isAfter(row.publishedAt, now) ? row.publishedAt : null;
  if (visibleSince && status === 'draft') {
    throw new ConflictError('already_published', `id (${id}) cannot return to status draft`);
  }
  if (visibleSince) requireUnchangedGroup(row, update);
  await db('weeklyLetters')
    .where({ id })
    .update({
      groupId,
      weekStartDate: resolveWeekStartDate(letter),
      status,
      title,
      body,
      reminders,
      publishAt: visibleSince ? row.publishAt : publishAt,
      publishedAt: resolvePublishedAt(letter, now, visibleSince),
      editedAt: visibleSince ? now : null,
      version: row.version + 1,
    });
  const audienceGroupIds = status === 'published' ? [groupId] : [];
  await saveAttachments(transaction, id, { ...update, audienceGroupIds });
  await notifyAboutPublishedLetters(transaction, id);
  await recordAuditEvent(transaction, 'weeklyLetter.update', id);
}

export function updateWeeklyLetter(
  context: RequestContext,
  id: string,
  update: WeeklyLetterUpdate
): Promise<WeeklyLetter> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<WeeklyLetterRow>(transaction, weeklyLetterAccess, id);
    if (row.deletedAt) throw new NotFoundError('id', id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyWeeklyLetterUpdate(transaction, row, update);
    }
    return getNonEmptyLetter(transaction, id);
  });
}
