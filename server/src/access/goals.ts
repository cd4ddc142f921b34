import { isStaffRole, STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import { buildSql } from '../db/query';

export const GOAL_PERMISSIONS = {
  read: [...STAFF_ROLES, 'parent', 'student'],
  write: STAFF_ROLES,
} satisfies PermissionTable;

/** Matches the curriculum of the school's kind and the school's own goals, archived ones too. */
export function buildGoalReadFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    '(goals.school_id = :schoolId or (goals.school_id is null and goals.school_kind = :schoolKind))',
    { schoolId: principal.schoolId, schoolKind: principal.schoolKind }
  );
}

/** Staff delete the goals that they have added in the app. */
export function buildGoalDeleteFilter({ db, principal }: RequestContext): Knex.Raw {
  if (!isStaffRole(principal.role)) return buildSql(db, 'false');
  return buildSql(db, '((goals.school_id = :schoolId and goals.author_id = :userId) is true)', {
    schoolId: principal.schoolId,
    userId: principal.userId,
  });
}
