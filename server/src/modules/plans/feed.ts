import type { ScopeQuery } from '@kvist/contract/common';
import type { PlanFeed } from '@kvist/contract/plans';
import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';

import { buildActivityQuery } from './activityQueries';
import { EVALUATED_FILTER } from './queries';
import { planAccess } from '../../access/plans';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';

const FEED_ACTIVITY_COUNT = 20;
const FEED_PLAN_COUNT = 5;

export async function getPlanFeed(context: RequestContext, query: ScopeQuery): Promise<PlanFeed> {
  const { db, clock, principal } = context;
  if (!isStaffRole(principal.role)) return { todayPlanActivities: [], unevaluatedPlans: [] };
  const scope = narrowContext(context, query);
  const today = toSchoolDate(clock.getCurrentTime());
  const [feed] = await queryRows<PlanFeed>(
    db,
    `select
       (select coalesce(json_agg(activity), '[]')
        from (:activityQuery limit ${FEED_ACTIVITY_COUNT}) activity) as today_plan_activities,
       (select coalesce(json_agg(plan), '[]') from (
          select id, title, end_date as "endDate" from plans
          where :groupFilter and :readFilter and status = 'published' and end_date < :today
            and not ${EVALUATED_FILTER}
          order by end_date desc, id desc limit ${FEED_PLAN_COUNT}) plan) as unevaluated_plans`,
    {
      today,
      activityQuery: buildActivityQuery(scope, buildSql(db, 'date = :today', { today })),
      groupFilter: planAccess.buildEditFilter(scope),
      readFilter: planAccess.buildReadFilter(scope),
    }
  );
  return feed;
}
