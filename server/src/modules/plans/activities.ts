import { randomUUID } from 'node:crypto';

import type {
  PlanActivity,
  PlanActivityCreate,
  PlanActivityUpdate,
} from '@kvist/contract/planActivities';
import type { PlanCreate } from '@kvist/contract/plans';
import { STAFF_ROLES } from '@kvist/contract/roles';

import { getPlanActivity } from './activityQueries';
import { updatePlanItem } from './planItems';
import { getEditablePlan, getPlan } from './queries';
import { planAccess, planActivityAccess } from '../../access/plans';
import type { RequestContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { claimRecordId } from '../records/idempotency';

/** Accepts former staff too, whom an old activity or a queued write can still name. */
async function requireGroupStaff(
  { db }: RequestContext,
  groupId: string,
  userId: string
): Promise<void> {
  const membership = await db('memberships')
    .where({ groupId, userId })
    .whereIn('role', STAFF_ROLES)
    .first('id');
  if (!membership) throw new NotFoundError('responsibleUserId', userId);
}

async function insertActivity(
  transaction: RequestContext,
  activity: PlanActivityCreate & Pick<PlanActivity, 'groupId'>
): Promise<void> {
  await transaction.db('planActivities').insert(activity);
  await recordAuditEvent(transaction, 'planActivity.create', activity.id);
}

export function createPlanActivity(
  context: RequestContext,
  input: PlanActivityCreate
): Promise<CreateResult<PlanActivity>> {
  const { id, planId, responsibleUserId } = input;
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, planActivityAccess.type, id);
    if (isNew) {
      const { groupId } = await getEditablePlan(transaction, planId);
      if (responsibleUserId) await requireGroupStaff(transaction, groupId, responsibleUserId);
      await insertActivity(transaction, { ...input, groupId });
    }
    return { record: await getPlanActivity(transaction, id), isNew };
  });
}

export function updatePlanActivity(
  context: RequestContext,
  id: string,
  update: PlanActivityUpdate
): Promise<PlanActivity> {
  return runInTransaction(context, async transaction => {
    if (update.responsibleUserId) {
      const { groupId } = await getPlanActivity(transaction, id);
      await requireGroupStaff(transaction, groupId, update.responsibleUserId);
    }
    await updatePlanItem(transaction, planActivityAccess, id, update);
    return getPlanActivity(transaction, id);
  });
}

/**
 * Copies the activities of `sourcePlanId`, not done and with nobody responsible. They move by whole
 * weeks to keep their weekdays; a date outside the new period becomes its first or last day.
 */
export async function copyPlanActivities(
  transaction: RequestContext,
  sourcePlanId: string,
  { id: planId, groupId, startDate, endDate }: PlanCreate
): Promise<void> {
  const filter = planAccess.buildEditFilter(transaction);
  const source = await getPlan(transaction, sourcePlanId, { filter });
  const rows = await queryRows<Pick<PlanActivity, 'title' | 'date'>>(
    transaction.db,
    `select title, least(greatest(date + 7 * week_count, :startDate), :endDate) as date
     from plan_activities,
       cast(ceil((:startDate::date - :sourceStartDate::date) / 7.0) as integer) as week_count
     where plan_id = :sourcePlanId`,
    { sourcePlanId, startDate, endDate, sourceStartDate: source.startDate }
  );
  for (const row of rows) {
    const activity = {
      ...row,
      id: randomUUID(),
      planId,
      groupId,
      responsibleUserId: null,
      isDone: false,
    };
    await claimRecordId(transaction, planActivityAccess.type, activity.id);
    await insertActivity(transaction, activity);
  }
}
