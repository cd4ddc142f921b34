import { RESTORE_PERIOD_DAYS } from '@kvist/contract/limits';
import { subDays } from 'date-fns/subDays';

import {
  lockEditableRecord,
  type EditableRecordAccess,
  type RecordAccess,
} from '../../access/recordAccess';
import type { Clock, DatabaseContext, RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

interface DeletableRow {
  deletedAt: string | null;
}

/** Records deleted before this instant can no longer be restored. */
export function getRestoreCutoff(clock: Clock): Date {
  return subDays(clock.getCurrentTime(), RESTORE_PERIOD_DAYS);
}

export function softDeleteRecord(
  context: RequestContext,
  access: EditableRecordAccess,
  id: string
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<DeletableRow>(transaction, access, id);
    if (row.deletedAt) return;
    const deletedAt = context.clock.getCurrentTime();
    await transaction.db(access.table).where({ id }).update({ deletedAt });
    await recordAuditEvent(transaction, `${access.type}.delete`, id);
  });
}

export function restoreRecord(
  context: RequestContext,
  access: EditableRecordAccess,
  id: string
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { deletedAt } = await lockEditableRecord<DeletableRow>(transaction, access, id);
    if (!deletedAt) return;
    if (new Date(deletedAt) < getRestoreCutoff(context.clock)) throw new NotFoundError('id', id);
    await transaction.db(access.table).where({ id }).update({ deletedAt: null });
    await recordAuditEvent(transaction, `${access.type}.restore`, id);
  });
}

export async function purgeDeletedRecords(
  { db, clock }: DatabaseContext,
  access: RecordAccess
): Promise<void> {
  const expiredIds = db(access.table).select('id').where('deletedAt', '<', getRestoreCutoff(clock));
  await db('records').whereIn('id', expiredIds).delete();
}
