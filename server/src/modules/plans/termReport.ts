import type { DocumentationCounts, TermReport, TermReportQuery } from '@kvist/contract/planReports';
import type { Period } from '@kvist/contract/plans';
import { addDaysToDate, getStartOfSchoolDate } from '@kvist/contract/time';
import { keyBy, sortBy, uniqBy } from 'es-toolkit';

import { buildPlanDocumentationQuery, DOCUMENTATION_COUNT_COLUMNS } from './documentation';
import { selectPlans } from './queries';
import { selectReflections } from './reflections';
import { buildGoalReadFilter } from '../../access/goals';
import { buildGuardianPhotoFilter } from '../../access/media';
import { planAccess } from '../../access/plans';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { buildDocumentationQuery } from '../learningLog/overview';
import { buildAttachmentsColumn } from '../media/queries';
import { signMedia, type UnsignedMedia } from '../media/signedUrls';

const MAX_PHOTOS_PER_PLAN = 48;

interface PlanEvidence extends DocumentationCounts {
  id: string;
  postMedia: UnsignedMedia[];
}

/** Photos come from posts only: a log entry's photos are for that child's family alone. */
function listPlanEvidence(context: RequestContext, planIds: string[]): Promise<PlanEvidence[]> {
  const { db } = context;
  const photoFilter = buildGuardianPhotoFilter(db, []);
  return queryRows<PlanEvidence>(
    db,
    `select plans.id, evidence.* from plans, lateral (
       with documentation as (:documentationQuery)
       select ${DOCUMENTATION_COUNT_COLUMNS},
         (select coalesce(json_agg(item order by sort_at desc), '[]')
          from documentation, json_array_elements(:attachmentsColumn) item
          where documentation.type = 'blog') as post_media
     ) evidence where plans.id = any(:planIds)`,
    {
      planIds,
      documentationQuery: buildPlanDocumentationQuery(context, buildSql(db, 'plans.id')),
      attachmentsColumn: buildAttachmentsColumn(context, 'documentation.id', photoFilter),
    }
  );
}

function listAreaCoverage(
  context: RequestContext,
  planIds: string[],
  { startDate, endDate }: Period
): Promise<TermReport['areas']> {
  return queryRows(
    context.db,
    `select area, max(area_en) as area_en, count(distinct link.plan_id) as plan_count,
       count(distinct link.batch_id) as documentation_count
     from goals left join (
       select goal_id, record_id as plan_id, null as batch_id from record_goals
       where record_id = any(:planIds)
       union all
       select goal_id, null, batch_id from (:documentationQuery) documentation
       join record_goals on record_goals.record_id = documentation.id
     ) link on link.goal_id = goals.id
     where :goalFilter and (archived_at is null or link.goal_id is not null)
     group by area order by min(position)`,
    {
      planIds,
      goalFilter: buildGoalReadFilter(context),
      documentationQuery: buildDocumentationQuery(
        context,
        getStartOfSchoolDate(startDate),
        getStartOfSchoolDate(addDaysToDate(endDate, 1))
      ),
    }
  );
}

/** Covers the group's published plans that overlap the period, the earliest first. */
export async function getTermReport(
  context: RequestContext,
  { groupId, ...period }: TermReportQuery
): Promise<TermReport> {
  const { db } = context;
  const scope = narrowContext(context, { groupId });
  const plans = await selectPlans(scope, {
    filter: buildSql(
      db,
      `:groupFilter and :readFilter and status = 'published'
       and end_date >= :startDate and start_date <= :endDate`,
      {
        ...period,
        groupFilter: planAccess.buildEditFilter(scope),
        readFilter: planAccess.buildReadFilter(scope),
      }
    ),
    rowLimit: null,
    photoFilter: buildGuardianPhotoFilter(db, []),
  });
  const planIds = plans.map(plan => plan.id);
  const evaluationFilter = buildSql(db, "plan_id = any(:planIds) and kind = 'evaluation'", {
    planIds,
  });
  const [evidenceRows, evaluations, areas] = await Promise.all([
    listPlanEvidence(scope, planIds),
    selectReflections(scope, evaluationFilter),
    listAreaCoverage(scope, planIds, period),
  ]);
  await recordAuditEvent(context, 'plan.export', groupId);

  const evidenceByPlanId = keyBy(evidenceRows, row => row.id);
  const reportedPlans = sortBy(plans, ['startDate']).map(plan => {
    const { postMedia, ...counts } = evidenceByPlanId[plan.id];
    const photos = uniqBy([...plan.media, ...postMedia], media => media.id)
      .filter(media => media.kind === 'image')
      .slice(0, MAX_PHOTOS_PER_PLAN);
    return {
      ...plan,
      ...counts,
      evaluations: evaluations.filter(({ planId }) => planId === plan.id).reverse(),
      photos: photos.map(photo => signMedia(context, photo)),
    };
  });
  return { plans: reportedPlans, areas };
}
