import type { Page } from '@kvist/contract/common';
import type {
  PlanReflection,
  PlanReflectionCreate,
  PlanReflectionQuery,
  PlanReflectionUpdate,
} from '@kvist/contract/planReflections';
import type { Knex } from 'knex';

import { updatePlanItem } from './planItems';
import { getEditablePlan } from './queries';
import { planReflectionAccess } from '../../access/plans';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { claimRecordId } from '../records/idempotency';

/** Newest first. Without `rowLimit` it selects every match. */
export function selectReflections(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number | null = null
): Promise<PlanReflection[]> {
  return queryRows<PlanReflection>(
    context.db,
    `select id, plan_id, kind, date, text, version,
       (select display_name from users where users.id = author_id) as author_name
     from plan_reflections where :readFilter and :filter
     order by date desc, id desc limit :rowLimit`,
    { filter, rowLimit, readFilter: planReflectionAccess.buildReadFilter(context) }
  );
}

export async function listPlanReflections(
  context: RequestContext,
  { planId, cursor, limit }: PlanReflectionQuery
): Promise<Page<PlanReflection>> {
  const filter = buildSql(context.db, 'plan_id = :planId and :keysetFilter', {
    planId,
    keysetFilter: buildKeysetFilter(context.db, { columns: 'date, id', order: 'desc', cursor }),
  });
  const reflections = await selectReflections(context, filter, limit + 1);
  return toPage(reflections, limit, reflection => reflection.date);
}

export async function getPlanReflection(
  context: RequestContext,
  id: string
): Promise<PlanReflection> {
  const [reflection] = await selectReflections(context, buildSql(context.db, 'id = :id', { id }));
  if (!reflection) throw new NotFoundError('id', id);
  return reflection;
}

export function createPlanReflection(
  context: RequestContext,
  input: PlanReflectionCreate
): Promise<CreateResult<PlanReflection>> {
  return runInTransaction(context, async transaction => {
    const { db, principal } = transaction;
    const isNew = await claimRecordId(transaction, planReflectionAccess.type, input.id);
    if (isNew) {
      await getEditablePlan(transaction, input.planId);
      await db('planReflections').insert({ ...input, authorId: principal.userId });
      await recordAuditEvent(transaction, 'planReflection.create', input.id);
    }
    return { record: await getPlanReflection(transaction, input.id), isNew };
  });
}

export function updatePlanReflection(
  context: RequestContext,
  id: string,
  update: PlanReflectionUpdate
): Promise<PlanReflection> {
  return runInTransaction(context, async transaction => {
    await updatePlanItem(transaction, planReflectionAccess, id, update);
    return getPlanReflection(transaction, id);
  });
}
