import type { Page } from '@kvist/contract/common';
import type { Plan, PlanQuery } from '@kvist/contract/plans';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildGuardianPhotoFilter } from '../../access/media';
import { buildIdentityFilter } from '../../access/people';
import { planAccess } from '../../access/plans';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';
import { addGoalIds, buildGoalsColumn } from '../goals/recordGoals';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildDeletedFilter } from '../records/deletedFilter';

export const EVALUATED_FILTER = `exists (
  select from plan_reflections where plan_id = plans.id and kind = 'evaluation')`;

interface PlanSelection {
  filter: Knex.Raw;
  /** Null selects every match. */
  rowLimit: number | null;
  /** By default, the photos that the principal may see. */
  photoFilter?: Knex.Raw;
}

/** The latest `endDate` comes first, so current and upcoming plans precede the ended ones. */
export async function selectPlans(
  context: RequestContext,
  { filter, rowLimit, photoFilter }: PlanSelection
): Promise<Plan[]> {
  const { db, principal } = context;
  const staffColumns = isStaffRole(principal.role) ? `, ${EVALUATED_FILTER} as is_evaluated` : '';
  const rows = await queryRows<WithUnsignedMedia<Omit<Plan, 'goalIds'>>>(
    db,
    `select plans.id, plans.group_id, groups.name as group_name, editor.display_name as editor_name,
       status, title, body, plans.start_date, plans.end_date, matrix_id, version,
       plans.created_at, published_at, edited_at, deleted_at,
       :editFilter as can_edit, :attachmentsColumn as media, :goalsColumn as goals ${staffColumns}
     from (select * from plans where :filter order by end_date desc, id desc limit :rowLimit) plans
     join groups on groups.id = plans.group_id
     left join users editor on editor.id = plans.editor_id and :identityFilter
     order by plans.end_date desc, plans.id desc`,
    {
      filter,
      rowLimit,
      editFilter: planAccess.buildEditFilter(context),
      attachmentsColumn: buildAttachmentsColumn(context, 'plans.id', photoFilter),
      goalsColumn: buildGoalsColumn(db, 'plans.id'),
      identityFilter: buildIdentityFilter(context, 'editor'),
    }
  );
  return rows.map(row => addGoalIds(signRecordMedia(context, row)));
}

export async function listPlans(context: RequestContext, query: PlanQuery): Promise<Page<Plan>> {
  const { db } = context;
  const { status, cursor, limit } = query;
  const scope = narrowContext(context, query);
  const filter = joinFilters(db, [
    status === 'deleted'
      ? buildDeletedFilter(scope, planAccess)
      : planAccess.buildReadFilter(scope),
    status && status !== 'deleted' && buildSql(db, 'status = :status', { status }),
    query.groupId && buildSql(db, 'group_id = :groupId', { groupId: query.groupId }),
    buildKeysetFilter(db, { columns: 'end_date, id', order: 'desc', cursor }),
  ]);
  const plans = await selectPlans(context, { filter, rowLimit: limit + 1 });
  return toPage(plans, limit, plan => plan.endDate);
}

export async function getPlan(
  context: RequestContext,
  id: string,
  { filter = planAccess.buildReadFilter(context), photoFilter }: Partial<PlanSelection> = {}
): Promise<Plan> {
  const [plan] = await selectPlans(context, {
    filter: buildSql(context.db, 'id = :id and :filter', { id, filter }),
    rowLimit: 1,
    photoFilter,
  });
  if (!plan) throw new NotFoundError('planId', id);
  return plan;
}

/** A PDF can be passed on, so it holds only the photos that every family may see. */
export async function exportPlan(context: RequestContext, id: string): Promise<Plan> {
  const photoFilter = buildGuardianPhotoFilter(context.db, []);
  const plan = await getPlan(context, id, { photoFilter });
  await recordAuditEvent(context, 'plan.export', id);
  return plan;
}

export async function getEditablePlan(context: RequestContext, id: string): Promise<Plan> {
  const plan = await getPlan(context, id);
  if (!plan.canEdit) throw new NotFoundError('planId', id);
  return plan;
}
