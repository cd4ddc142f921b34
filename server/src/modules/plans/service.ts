import {
  checkPeriod,
  periodSchema,
  type Plan,
  type PlanCreate,
  type PlanUpdate,
} from '@kvist/contract/plans';
import { pick } from 'es-toolkit';

import { copyPlanActivities } from './activities';
import { planPublished } from './notifications';
import { getPlan } from './queries';
import { planAccess } from '../../access/plans';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireGroupAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import { parseInput } from '../../http/input';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveRecordGoals } from '../goals/recordGoals';
import { getMatrix } from '../matrices/queries';
import { saveAttachments } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { requireUnchangedGroup } from '../records/publishedGroup';

const CONTENT_FIELDS = [
  'groupId',
  'matrixId',
  'status',
  'title',
  'body',
  'startDate',
  'endDate',
] as const;

type PlanRow = Pick<
  Plan,
  (typeof CONTENT_FIELDS)[number] | 'id' | 'version' | 'publishedAt' | 'deletedAt'
>;

async function insertPlan(transaction: RequestContext, input: PlanCreate): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id, groupId, matrixId, goalIds, copyActivitiesFromId } = input;
  requireGroupAccess(principal, groupId);
  if (matrixId) await getMatrix(transaction, matrixId);

  const createdAt = clock.getCurrentTime();
  const isPublished = input.status === 'published';
  await db('plans').insert({
    ...pick(input, CONTENT_FIELDS),
    id,
    schoolId: principal.schoolId,
    authorId: principal.userId,
    editorId: principal.userId,
    createdAt,
    publishedAt: isPublished ? createdAt : null,
  });
  await saveAttachments(transaction, id, {
    ...input,
    audienceGroupIds: isPublished ? [groupId] : [],
  });
  if (goalIds.length > 0) await saveRecordGoals(transaction, [id], goalIds);
  if (copyActivitiesFromId) await copyPlanActivities(transaction, copyActivitiesFromId, input);
  if (isPublished) await enqueueNotification(transaction, planPublished, id);
  await recordAuditEvent(transaction, 'plan.create', id);
}

export function createPlan(
  context: RequestContext,
  input: PlanCreate
): Promise<CreateResult<Plan>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, planAccess.type, input.id);
    if (isNew) await insertPlan(transaction, input);
    const filter = planAccess.buildEditFilter(transaction);
    return { record: await getPlan(transaction, input.id, { filter }), isNew };
  });
}

async function applyPlanUpdate(
  transaction: RequestContext,
  row: PlanRow,
  update: PlanUpdate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const content = pick({ ...row, ...update }, CONTENT_FIELDS);
  const wasPublished = row.status === 'published';
  const isPublished = content.status === 'published';
  if (wasPublished && !isPublished) {
    throw new ConflictError('already_published', `id (${row.id}) cannot return to status draft`);
  }
  if (wasPublished) requireUnchangedGroup(row, update);
  parseInput(periodSchema.superRefine(checkPeriod), pick(content, ['startDate', 'endDate']));
  requireGroupAccess(principal, content.groupId);
  if (update.matrixId) await getMatrix(transaction, update.matrixId);

  const editedAt = clock.getCurrentTime();
  await db('plans')
    .where({ id: row.id })
    .update({
      ...content,
      editorId: principal.userId,
      editedAt,
      version: row.version + 1,
      publishedAt: row.publishedAt ?? (isPublished ? editedAt : null),
    });
  await saveAttachments(transaction, row.id, {
    ...update,
    audienceGroupIds: isPublished ? [content.groupId] : [],
  });
  await saveRecordGoals(transaction, [row.id], update.goalIds);
  if (isPublished && !wasPublished) await enqueueNotification(transaction, planPublished, row.id);
  await recordAuditEvent(transaction, 'plan.update', row.id);
}

export function updatePlan(context: RequestContext, id: string, update: PlanUpdate): Promise<Plan> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<PlanRow>(transaction, planAccess, id);
    if (row.deletedAt) throw new NotFoundError('id', id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyPlanUpdate(transaction, row, update);
    }
    return getPlan(transaction, id);
  });
}
