import { isStaffRole, type Role } from '@kvist/contract/roles';
import { compact, uniq } from 'es-toolkit';

import type { Principal } from '../context';
import type { SessionRow } from './sessionQuery';
import { ForbiddenError, NotFoundError, ValidationError } from '../http/errors';

interface RequestedScope {
  schoolId: string;
  role?: Role;
  childId?: string;
}

type PrincipalScope = Pick<Principal, 'groupIds' | 'childIds' | 'membershipPeriods'>;

function listEnrolledLinkedChildIds(row: SessionRow): string[] {
  return row.linkedChildIds.filter(childId =>
    row.membershipPeriods.some(period => period.childId === childId && period.isActive)
  );
}

function selectRole(row: SessionRow, { schoolId, role }: RequestedScope): Role {
  const roles = uniq(row.memberships.map(membership => membership.role));
  if (listEnrolledLinkedChildIds(row).length > 0) roles.push('parent');

  const matchingRoles = role ? roles.filter(candidate => candidate === role) : roles;
  if (matchingRoles.length === 0) {
    throw new ForbiddenError('no_membership', `No matching membership in schoolId (${schoolId})`);
  }
  if (matchingRoles.length > 1) {
    throw new ValidationError({ 'x-role': `Expected one of ${roles.join(', ')}` }, 'role_required');
  }
  return matchingRoles[0];
}

function getChildrenScope(row: SessionRow, childIds: string[]): PrincipalScope {
  const membershipPeriods = row.membershipPeriods.filter(({ childId }) =>
    childIds.includes(childId)
  );
  const activePeriods = membershipPeriods.filter(period => period.isActive);
  return {
    childIds,
    membershipPeriods,
    groupIds: uniq(activePeriods.map(({ groupId }) => groupId)),
  };
}

function getRoleScope(row: SessionRow, role: Role): PrincipalScope {
  if (role === 'parent') return getChildrenScope(row, listEnrolledLinkedChildIds(row));
  if (role === 'admin') return getChildrenScope(row, []);
  if (!isStaffRole(role)) return getChildrenScope(row, [row.userId]);

  const memberships = row.memberships.filter(membership => membership.role === role);
  return {
    groupIds: uniq(compact(memberships.map(membership => membership.groupId))),
    childIds: uniq(memberships.flatMap(membership => membership.childIds)),
    membershipPeriods: [],
  };
}

export function resolvePrincipal(row: SessionRow, requestedScope: RequestedScope): Principal {
  const { schoolId, childId } = requestedScope;
  const role = selectRole(row, requestedScope);
  const principal: Principal = {
    ...getRoleScope(row, role),
    userId: row.userId,
    schoolId,
    // selectRole has found a membership, so the school exists.
    schoolKind: row.schoolKind!,
    role,
    adultRole: null,
  };
  if (!childId) return principal;

  if (principal.schoolKind !== 'preschool' || !principal.childIds.includes(childId)) {
    throw new NotFoundError('X-Child-Id', childId);
  }
  return {
    ...principal,
    ...getChildrenScope(row, [childId]),
    userId: childId,
    role: 'child',
    adultRole: role,
  };
}
