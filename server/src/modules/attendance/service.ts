import {
  attendanceNoticeFormSchema,
  type AttendanceNotice,
  type AttendanceNoticeCreate,
  type AttendanceNoticeUpdate,
} from '@kvist/contract/attendance';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { NOTICE_CANCELLED, NOTICE_CHANGED, NOTICE_CREATED } from './notifications';
import { getAttendanceNotice } from './queries';
import {
  attendanceNoticeAccess,
  listTodayListReaderIds,
  requireReportableChild,
} from '../../access/attendance';
import { lockEditableRecord } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { NotFoundError, ValidationError } from '../../http/errors';
import { parseInput } from '../../http/input';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { emitChange } from '../notifications/changeEvents';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';

const MAX_DAYS_AHEAD = 365;

function requireCurrentEndDate({ clock }: RequestContext, endDate: string): void {
  const today = toSchoolDate(clock.getCurrentTime());
  const lastDate = addDaysToDate(today, MAX_DAYS_AHEAD);
  if (endDate < today || endDate > lastDate) {
    throw new ValidationError(
      { endDate: `Expected a date from ${today} to ${lastDate}` },
      'notice_date_out_of_range'
    );
  }
}

async function emitNoticeChange(context: RequestContext, childId: string): Promise<void> {
  emitChange(context, 'attendance', await listTodayListReaderIds(context, childId));
}

async function insertNotice(
  transaction: RequestContext,
  input: AttendanceNoticeCreate
): Promise<void> {
  const { db, clock, principal } = transaction;
  await requireReportableChild(transaction, input.childId);
  requireCurrentEndDate(transaction, input.endDate);
  await db('attendanceNotices').insert({
    ...input,
    schoolId: principal.schoolId,
    authorId: principal.userId,
    createdAt: clock.getCurrentTime(),
  });
  await recordAuditEvent(transaction, 'attendanceNotice.create', input.id);
  await enqueueNotification(transaction, NOTICE_CREATED[input.kind], input.id);
}

export async function createAttendanceNotice(
  context: RequestContext,
  input: AttendanceNoticeCreate
): Promise<CreateResult<AttendanceNotice>> {
  const result = await runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, attendanceNoticeAccess.type, input.id);
    if (isNew) await insertNotice(transaction, input);
    return { record: await getAttendanceNotice(transaction, input.id), isNew };
  });
  if (result.isNew) await emitNoticeChange(context, input.childId);
  return result;
}

export async function updateAttendanceNotice(
  context: RequestContext,
  id: string,
  update: AttendanceNoticeUpdate
): Promise<AttendanceNotice> {
  const updatedNotice = await runInTransaction(context, async transaction => {
    await lockEditableRecord(transaction, attendanceNoticeAccess, id);
    const notice = await getAttendanceNotice(transaction, id);
    if (notice.isCancelled) throw new NotFoundError('id', id);
    if (!(await claimRecordVersion(transaction, notice, update))) return notice;

    const fields = parseInput(attendanceNoticeFormSchema, { ...notice, ...update });
    // An absence that has begun may be cut short, to an end date that has passed.
    const isShortened = fields.startDate === notice.startDate && fields.endDate < notice.endDate;
    if (!isShortened) requireCurrentEndDate(transaction, fields.endDate);
    const changes = { ...fields, version: notice.version + 1 };
    await transaction.db('attendanceNotices').where({ id }).update(changes);
    await recordAuditEvent(transaction, 'attendanceNotice.update', id);
    await enqueueNotification(transaction, NOTICE_CHANGED, id);
    return { ...notice, ...changes };
  });
  await emitNoticeChange(context, updatedNotice.childId);
  return updatedNotice;
}

export async function cancelAttendanceNotice(context: RequestContext, id: string): Promise<void> {
  const { childId } = await runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const row = await lockEditableRecord<{ childId: string; cancelledAt: string | null }>(
      transaction,
      attendanceNoticeAccess,
      id
    );
    if (row.cancelledAt) return row;
    await db('attendanceNotices').where({ id }).update({ cancelledAt: clock.getCurrentTime() });
    await recordAuditEvent(transaction, 'attendanceNotice.delete', id);
    await enqueueNotification(transaction, NOTICE_CANCELLED, id);
    return row;
  });
  await emitNoticeChange(context, childId);
}
