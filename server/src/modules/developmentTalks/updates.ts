import {
  hasBeenHeld,
  type DevelopmentTalk,
  type DevelopmentTalkUpdate,
  type TalkQuestion,
  type TalkStatus,
} from '@kvist/contract/developmentTalks';
import { isEqual as isSameInstant } from 'date-fns/isEqual';
import { isEqual } from 'es-toolkit';

import { replaceTalkLogEntries } from './logEntries';
import { talkScheduled, talkSummarized } from './notifications';
import { getDevelopmentTalk, lockDevelopmentTalk, type DevelopmentTalkRow } from './queries';
import { requireNoOverlappingBooking, requireNoOverlappingTalk } from './timeSlots';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordVersion } from '../records/idempotency';

/** `scheduled` is missing as a target: only setting or booking a time leads to it. */
const NEXT_STATUSES: Partial<Record<TalkStatus, TalkStatus>> = {
  scheduled: 'held',
  held: 'closed',
};

function resolveStatus(row: DevelopmentTalkRow, update: DevelopmentTalkUpdate): TalkStatus {
  const currentStatus = row.status === 'preparing' && update.scheduledAt ? 'scheduled' : row.status;
  const { status = currentStatus } = update;
  if (status === currentStatus || status === NEXT_STATUSES[currentStatus]) return status;
  throw new ConflictError(
    'invalid_talk_status',
    currentStatus === 'preparing'
      ? `status (${status}) requires scheduledAt or a booking`
      : `status cannot change from ${currentStatus} to ${status}`
  );
}

async function requireReplaceableQuestions(
  { db }: RequestContext,
  row: DevelopmentTalkRow,
  questions: TalkQuestion[]
): Promise<void> {
  if (isEqual(questions, row.questions)) return;
  if (hasBeenHeld(row)) {
    throw new ConflictError('talk_held', `questions of id (${row.id}) are locked at status held`);
  }
  const questionIds = questions.map(question => question.id);
  const answer = await db('developmentTalkAnswers')
    .where({ talkId: row.id })
    .whereNotIn('questionId', questionIds)
    .first('questionId');
  if (answer) {
    throw new ConflictError('question_answered', `questionId (${answer.questionId}) has answers`);
  }
}

function isSummaryShared(talk: Pick<DevelopmentTalk, 'status' | 'summary' | 'goals'>): boolean {
  return hasBeenHeld(talk) && (talk.summary !== '' || talk.goals.length > 0);
}

async function applyTalkUpdate(
  transaction: RequestContext,
  row: DevelopmentTalkRow,
  update: DevelopmentTalkUpdate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id } = row;
  if (row.status === 'closed') throw new ConflictError('talk_closed', `id (${id}) is closed`);
  const { questions, logEntryIds, ...columns } = update;
  // One colleague often creates the whole group's talks. Whoever sets the first time holds the talk.
  const teacherId = update.scheduledAt && !row.scheduledAt ? principal.userId : row.teacherId;
  const talk = { ...row, ...columns, teacherId, status: resolveStatus(row, update) };
  if (questions) await requireReplaceableQuestions(transaction, row, questions);
  if (!hasBeenHeld(talk) && (update.scheduledAt || update.durationMinutes)) {
    await requireNoOverlappingTalk(transaction, talk);
    await requireNoOverlappingBooking(transaction, talk);
  }

  await db('developmentTalks')
    .where({ id })
    .update({
      ...columns,
      teacherId,
      status: talk.status,
      questions: questions && JSON.stringify(questions),
      heldAt: hasBeenHeld(talk) && !hasBeenHeld(row) ? clock.getCurrentTime() : undefined,
      version: row.version + 1,
    });
  if (logEntryIds) await replaceTalkLogEntries(transaction, row, logEntryIds);

  const hasTimeChanged = !isSameInstant(talk.scheduledAt ?? 0, row.scheduledAt ?? 0);
  if (hasTimeChanged && !hasBeenHeld(talk))
    await enqueueNotification(transaction, talkScheduled, id);
  if (isSummaryShared(talk) && !isSummaryShared(row)) {
    await enqueueNotification(transaction, talkSummarized, id);
  }
  await recordAuditEvent(transaction, 'developmentTalk.update', id);
}

export function updateDevelopmentTalk(
  context: RequestContext,
  id: string,
  update: DevelopmentTalkUpdate
): Promise<DevelopmentTalk> {
  return runInTransaction(context, async transaction => {
    const row = await lockDevelopmentTalk(transaction, id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyTalkUpdate(transaction, row, update);
    }
    return getDevelopmentTalk(transaction, id);
  });
}

/** For a talk created by mistake. One that a family has answered, booked or attended stays. */
export function deleteDevelopmentTalk(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockDevelopmentTalk(transaction, id);
    const talk = await getDevelopmentTalk(transaction, id);
    const hasBooking = talk.appointments.some(appointment => appointment.timeSlotId);
    if (hasBeenHeld(talk) || talk.answers.length > 0 || hasBooking) {
      throw new ConflictError('talk_in_use', `id (${id}) is held, or has answers or bookings`);
    }
    await transaction.db('records').where({ id }).delete();
    await recordAuditEvent(transaction, 'developmentTalk.delete', id);
  });
}
