import { lockEditableRecord, type EditableRecordAccess } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { claimRecordVersion } from '../records/idempotency';

/** An activity or a reflection. */
interface PlanItemRow {
  id: string;
  version: number;
}

/** Applies a PATCH whose fields are all columns of `access.table`. */
export async function updatePlanItem(
  transaction: RequestContext,
  access: EditableRecordAccess,
  id: string,
  update: { version: number }
): Promise<void> {
  const row = await lockEditableRecord<PlanItemRow>(transaction, access, id);
  // An activity's done mark overwrites nothing that a colleague has written.
  const appliesToAnyVersion = Object.keys(update).every(name =>
    ['version', 'isDone'].includes(name)
  );
  if (!(await claimRecordVersion(transaction, row, update, { appliesToAnyVersion }))) return;
  await transaction
    .db(access.table)
    .where({ id })
    .update({ ...update, version: row.version + 1 });
  await recordAuditEvent(transaction, `${access.type}.update`, id);
}

export function deletePlanItem(
  context: RequestContext,
  access: EditableRecordAccess,
  id: string
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockEditableRecord(transaction, access, id);
    // The row in records stays, so that a repeated POST cannot bring the item back.
    await transaction.db(access.table).where({ id }).delete();
    await recordAuditEvent(transaction, `${access.type}.delete`, id);
  });
}
