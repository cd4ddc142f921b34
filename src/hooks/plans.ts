import {
  planDocumentationPageSchema,
  planOverviewSchema,
  type PlanDocumentation,
  type PlanOverview,
} from '@kvist/contract/planReports';
import { planPageSchema, planSchema, type Plan, type PlanQuery } from '@kvist/contract/plans';
import { useEffect } from 'react';

import {
  useApiListQuery,
  useApiQuery,
  useListedRecordQuery,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useScope } from './scope';
import { getPlanPhase } from '../utils/plans';

export const PLANS_PATH = '/plans';

/** Loads pages until the list holds every plan that has not ended. */
export function usePlansQuery(
  filter: Pick<PlanQuery, 'groupId' | 'status'> = {},
  enabled: boolean = true
): ListQueryResult<Plan> {
  const params = { ...useScope().listParams, ...filter };
  const query = useApiListQuery({ path: PLANS_PATH, params, schema: planPageSchema, enabled });
  const { data: loadedPlans = [], hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const hasEndedPlan = loadedPlans.some(plan => getPlanPhase(plan) === 'ended');
  const needsNextPage =
    enabled && hasNextPage && !hasEndedPlan && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  return query;
}

export function usePlanQuery(id: string, enabled: boolean = true): RecordQueryResult<Plan> {
  return useListedRecordQuery({ collectionPath: PLANS_PATH, id, schema: planSchema, enabled });
}

export function usePlanOverviewQuery(id: string): RecordQueryResult<PlanOverview> {
  return useApiQuery({ path: `${PLANS_PATH}/${id}/overview`, schema: planOverviewSchema });
}

export function usePlanDocumentationQuery(id: string): ListQueryResult<PlanDocumentation> {
  return useApiListQuery({
    path: `${PLANS_PATH}/${id}/documentation`,
    schema: planDocumentationPageSchema,
  });
}
