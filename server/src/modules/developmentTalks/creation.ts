import { randomUUID } from 'node:crypto';

import type {
  DevelopmentTalk,
  DevelopmentTalkBatch,
  DevelopmentTalkCreate,
  DevelopmentTalkListItem,
} from '@kvist/contract/developmentTalks';
import { MAX_CHILDREN_PER_RECORD } from '@kvist/contract/limits';

import { talkCreated } from './notifications';
import { getDevelopmentTalk, selectDevelopmentTalks } from './queries';
import { developmentTalkAccess } from '../../access/developmentTalks';
import { requireChildAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql, runInTransaction } from '../../db/query';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId } from '../records/idempotency';

/** Returns false, and changes nothing, when the principal has already created the talk. */
async function insertDevelopmentTalk(
  transaction: RequestContext,
  { id, studentId, questions }: DevelopmentTalkCreate,
  batchId: string | null
): Promise<boolean> {
  const { db, clock, principal } = transaction;
  requireChildAccess(principal, studentId);
  if (!(await claimRecordId(transaction, developmentTalkAccess.type, id))) return false;
  await db('developmentTalks').insert({
    id,
    batchId,
    schoolId: principal.schoolId,
    studentId,
    teacherId: principal.userId,
    questions: JSON.stringify(questions),
    createdAt: clock.getCurrentTime(),
  });
  await enqueueNotification(transaction, talkCreated, id);
  await recordAuditEvent(transaction, 'developmentTalk.create', id);
  return true;
}

export function createDevelopmentTalk(
  context: RequestContext,
  input: DevelopmentTalkCreate
): Promise<CreateResult<DevelopmentTalk>> {
  return runInTransaction(context, async transaction => {
    const isNew = await insertDevelopmentTalk(transaction, input, null);
    return { record: await getDevelopmentTalk(transaction, input.id), isNew };
  });
}

/** Creates one talk per student, all with the same questions. */
export function createDevelopmentTalkBatch(
  context: RequestContext,
  { id: batchId, studentIds, questions }: DevelopmentTalkBatch
): Promise<CreateResult<DevelopmentTalkListItem[]>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, 'developmentTalkBatch', batchId);
    if (isNew) {
      for (const studentId of studentIds) {
        const input = { id: randomUUID(), studentId, questions };
        await insertDevelopmentTalk(transaction, input, batchId);
      }
    }
    const filter = buildSql(transaction.db, 'batch_id = :batchId and :readFilter', {
      batchId,
      readFilter: developmentTalkAccess.buildReadFilter(transaction),
    });
    const record = await selectDevelopmentTalks(transaction, filter, MAX_CHILDREN_PER_RECORD);
    return { record, isNew };
  });
}
