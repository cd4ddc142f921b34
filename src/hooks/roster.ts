import {
  rosterGroupDetailSchema,
  rosterGroupPageSchema,
  rosterPersonDetailSchema,
  rosterPersonPageSchema,
  schoolOverviewSchema,
  type RosterGroup,
  type RosterGroupDetail,
  type RosterPerson,
  type RosterPersonDetail,
  type RosterPersonQuery,
  type SchoolOverview,
} from '@kvist/contract/admin';

import { useApiListQuery, useApiQuery, type ListQueryResult, type RecordQueryResult } from './api';

export function useSchoolOverviewQuery(): RecordQueryResult<SchoolOverview> {
  return useApiQuery({ path: '/roster', schema: schoolOverviewSchema });
}

export function useRosterGroupsQuery(): ListQueryResult<RosterGroup> {
  return useApiListQuery({ path: '/roster/groups', schema: rosterGroupPageSchema });
}

export function useRosterGroupQuery(id: string): RecordQueryResult<RosterGroupDetail> {
  return useApiQuery({ path: `/roster/groups/${id}`, schema: rosterGroupDetailSchema });
}

export function useRosterPeopleQuery(
  params: Pick<RosterPersonQuery, 'category' | 'query'>
): ListQueryResult<RosterPerson> {
  return useApiListQuery({ path: '/roster/people', params, schema: rosterPersonPageSchema });
}

export function useRosterPersonQuery(id: string): RecordQueryResult<RosterPersonDetail> {
  return useApiQuery({ path: `/roster/people/${id}`, schema: rosterPersonDetailSchema });
}
