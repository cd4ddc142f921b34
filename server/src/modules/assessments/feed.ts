import type { AssessmentFeed } from '@kvist/contract/assessments';
import type { ScopeQuery } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import { subDays } from 'date-fns/subDays';

import { assessmentAccess } from '../../access/assessments';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';

const FEED_PERIOD_DAYS = 14;
const FEED_ASSESSMENT_COUNT = 3;

/** Holds no marks and no comments, so reading it needs no audit event. */
export async function getAssessmentFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<AssessmentFeed> {
  const { role, schoolKind } = context.principal;
  if (schoolKind !== 'school' || isStaffRole(role)) return { recentAssessments: [] };
  return {
    recentAssessments: await queryRows(
      context.db,
      `select id, subject, title, created_at from assessments
       where created_at >= :since and :readFilter order by created_at desc limit :rowLimit`,
      {
        since: subDays(context.clock.getCurrentTime(), FEED_PERIOD_DAYS),
        readFilter: assessmentAccess.buildReadFilter(narrowContext(context, query)),
        rowLimit: FEED_ASSESSMENT_COUNT,
      }
    ),
  };
}
