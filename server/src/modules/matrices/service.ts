import type { Matrix, MatrixCreate, MatrixUpdate } from '@kvist/contract/matrices';

import { getMatrix } from './queries';
import { matrixAccess } from '../../access/assessments';
import { lockEditableRecord } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';

export function createMatrix(
  context: RequestContext,
  input: MatrixCreate
): Promise<CreateResult<Matrix>> {
  return runInTransaction(context, async transaction => {
    const { db, clock, principal } = transaction;
    const isNew = await claimRecordId(transaction, matrixAccess.type, input.id);
    if (isNew) {
      await db('matrices').insert({
        ...input,
        criteria: JSON.stringify(input.criteria),
        schoolId: principal.schoolId,
        authorId: principal.userId,
        createdAt: clock.getCurrentTime(),
      });
      await recordAuditEvent(transaction, 'matrix.create', input.id);
    }
    return { record: await getMatrix(transaction, input.id), isNew };
  });
}

export function updateMatrix(
  context: RequestContext,
  id: string,
  update: MatrixUpdate
): Promise<Matrix> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<Matrix>(transaction, matrixAccess, id);
    if (await claimRecordVersion(transaction, row, update)) {
      const criteria = JSON.stringify(update.criteria ?? row.criteria);
      await transaction
        .db('matrices')
        .where({ id })
        .update({ ...update, criteria, version: row.version + 1 });
      await recordAuditEvent(transaction, 'matrix.update', id);
    }
    return getMatrix(transaction, id);
  });
}
