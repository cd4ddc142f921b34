import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import {
  planActivityPageSchema,
  planActivitySchema,
  type PlanActivity,
  type PlanActivityQuery,
} from '@kvist/contract/planActivities';
import {
  planReflectionPageSchema,
  planReflectionSchema,
  type PlanReflection,
} from '@kvist/contract/planReflections';

import {
  useApiListQuery,
  useListedRecordQuery,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedQuery } from './feed';

export const ACTIVITIES_PATH = '/plan-activities';
export const REFLECTIONS_PATH = '/plan-reflections';

export function useActivitiesQuery(
  filter: Omit<PlanActivityQuery, 'limit'>
): ListQueryResult<PlanActivity> {
  const params = { ...filter, limit: MAX_PAGE_SIZE };
  return useApiListQuery({ path: ACTIVITIES_PATH, params, schema: planActivityPageSchema });
}

export function useActivityQuery(id: string, enabled: boolean): RecordQueryResult<PlanActivity> {
  const otherItems = useFeedQuery().data?.todayPlanActivities;
  return useListedRecordQuery({
    collectionPath: ACTIVITIES_PATH,
    id,
    schema: planActivitySchema,
    enabled,
    otherItems,
  });
}

export function useReflectionsQuery(planId: string): ListQueryResult<PlanReflection> {
  const params = { planId, limit: MAX_PAGE_SIZE };
  return useApiListQuery({ path: REFLECTIONS_PATH, params, schema: planReflectionPageSchema });
}

export function useReflectionQuery(
  id: string,
  enabled: boolean
): RecordQueryResult<PlanReflection> {
  return useListedRecordQuery({
    collectionPath: REFLECTIONS_PATH,
    id,
    schema: planReflectionSchema,
    enabled,
  });
}
