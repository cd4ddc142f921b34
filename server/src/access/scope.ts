import type { ScopeQuery } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';

import type { Principal, RequestContext } from '../context';
import { buildSql } from '../db/query';
import { NotFoundError } from '../http/errors';

export function requireGroupAccess(principal: Principal, groupId: string): void {
  if (!principal.groupIds.includes(groupId)) throw new NotFoundError('groupId', groupId);
}

export function requireChildAccess(principal: Principal, childId: string): void {
  if (!principal.childIds.includes(childId)) throw new NotFoundError('childId', childId);
}

function narrowPrincipal(principal: Principal, { groupId, childId }: ScopeQuery): Principal {
  if (childId) requireChildAccess(principal, childId);
  const childIds = childId ? [childId] : principal.childIds;

  if (isStaffRole(principal.role)) {
    if (groupId) requireGroupAccess(principal, groupId);
    return { ...principal, childIds, groupIds: groupId ? [groupId] : principal.groupIds };
  }

  const membershipPeriods = principal.membershipPeriods.filter(
    period => childIds.includes(period.childId) && (!groupId || period.groupId === groupId)
  );
  if (groupId && membershipPeriods.length === 0) throw new NotFoundError('groupId', groupId);
  const activePeriods = membershipPeriods.filter(period => period.isActive);
  const groupIds = uniq(activePeriods.map(period => period.groupId));
  return { ...principal, childIds, groupIds, membershipPeriods };
}

/**
 * Applies a list's `groupId` and `childId` by narrowing the principal, so that the ordinary read
 * filter does the filtering. Build media filters from the original context: a guardian may see a
 * sibling in a photo.
 */
export function narrowContext(context: RequestContext, query: ScopeQuery): RequestContext {
  return { ...context, principal: narrowPrincipal(context.principal, query) };
}

interface PublicationColumns {
  /** A uuid[] expression, such as `array[plans.group_id]`. */
  groupIds: string;
  publishedAt: string;
}

/** Matches material that was published to a group while one of the principal's children was in it. */
export function buildMembershipPeriodFilter(
  { db, principal }: RequestContext,
  columns: PublicationColumns
): Knex.Raw {
  const periods = principal.membershipPeriods;
  return buildSql(
    db,
    // The overlap test rejects other groups' rows before the costlier subquery runs.
    `case when ${columns.groupIds} && :groupIds::uuid[] then exists (
       select from unnest(:groupIds::uuid[], :startTimes::timestamptz[], :endTimes::timestamptz[])
         as period (group_id, starts_at, ends_at)
       where period.group_id = any(${columns.groupIds})
         and ${columns.publishedAt} >= period.starts_at
         and (period.ends_at is null or ${columns.publishedAt} < period.ends_at))
     else false end`,
    {
      groupIds: periods.map(period => period.groupId),
      startTimes: periods.map(period => period.startsAt),
      endTimes: periods.map(period => period.endsAt),
    }
  );
}
