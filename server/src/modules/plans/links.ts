import type { Knex } from 'knex';

import { buildLinkablePlanFilter, planAccess } from '../../access/plans';
import { isRecordReadable } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';
import { NotFoundError } from '../../http/errors';

/** Builds the `PlanLink` columns of a row in `table`. A draft plan's id and title stay hidden. */
export function buildPlanLinkColumns(context: RequestContext, table: string): Knex.Raw {
  const source = `from plans where plans.id = ${table}.plan_id and :readFilter`;
  return buildSql(
    context.db,
    `(select plans.id ${source}) as plan_id, (select plans.title ${source}) as plan_title`,
    { readFilter: planAccess.buildReadFilter(context) }
  );
}

/**
 * Returns the `plan_id` to store when a write asks for `requestedId`. Undefined keeps `storedId`,
 * and so does null when that plan is hidden from the principal.
 */
export async function resolvePlanId(
  context: RequestContext,
  requestedId: string | null | undefined,
  storedId: string | null = null
): Promise<string | null> {
  if (requestedId === undefined || requestedId === storedId) return storedId;
  if (requestedId === null) {
    return storedId && (await isRecordReadable(context, planAccess, storedId)) ? null : storedId;
  }
  const plan = await context
    .db('plans')
    .where({ id: requestedId })
    .where(buildLinkablePlanFilter(context))
    .first('id');
  if (!plan) throw new NotFoundError('planId', requestedId);
  return requestedId;
}
