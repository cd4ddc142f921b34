import type { Page } from '@kvist/contract/common';
import type { PlanActivity, PlanActivityQuery } from '@kvist/contract/planActivities';
import type { Knex } from 'knex';

import { planActivityAccess } from '../../access/plans';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

/** Selects readable `PlanActivity` rows by date. The names are quoted to serve as JSON keys too. */
export function buildActivityQuery(context: RequestContext, filter: Knex.Raw): Knex.Raw {
  return buildSql(
    context.db,
    `select plan_activities.id, plan_activities.title, date, plan_activities.version,
       is_done as "isDone", plans.id as "planId", plans.title as "planTitle",
       plans.status as "planStatus", plans.group_id as "groupId",
       responsible_user_id as "responsibleUserId",
       (select display_name from users where id = responsible_user_id) as "responsibleName",
       to_json(array(select goal_id from record_goals where record_id = plans.id)) as "planGoalIds"
     from plan_activities join plans on plans.id = plan_activities.plan_id
     where plan_activities.group_id = any(:groupIds) and :readFilter and :filter
     order by date, plan_activities.id`,
    {
      filter,
      groupIds: context.principal.groupIds,
      readFilter: planActivityAccess.buildReadFilter(context),
    }
  );
}

export async function listPlanActivities(
  context: RequestContext,
  { groupId, planId, from, to, cursor, limit }: PlanActivityQuery
): Promise<Page<PlanActivity>> {
  const { db } = context;
  const filter = joinFilters(db, [
    planId && buildSql(db, 'plan_id = :planId', { planId }),
    from && buildSql(db, 'date >= :from', { from }),
    to && buildSql(db, 'date <= :to', { to }),
    buildKeysetFilter(db, { columns: 'date, plan_activities.id', order: 'asc', cursor }),
  ]);
  const activities = await queryRows<PlanActivity>(db, ':activityQuery limit :rowLimit', {
    activityQuery: buildActivityQuery(narrowContext(context, { groupId }), filter),
    rowLimit: limit + 1,
  });
  return toPage(activities, limit, activity => activity.date);
}

export async function getPlanActivity(context: RequestContext, id: string): Promise<PlanActivity> {
  const filter = buildSql(context.db, 'plan_activities.id = :id', { id });
  const [activity] = await queryRows<PlanActivity>(context.db, ':activityQuery', {
    activityQuery: buildActivityQuery(context, filter),
  });
  if (!activity) throw new NotFoundError('id', id);
  return activity;
}
