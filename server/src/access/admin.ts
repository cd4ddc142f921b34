import type { Knex } from 'knex';

import type { PermissionTable } from './permissions';
import type { RequestContext } from '../context';
import { buildSql } from '../db/query';

export const ADMIN_PERMISSIONS = {
  readRoster: ['admin'],
  readAuditLog: ['admin'],
} satisfies PermissionTable;

/** Matches when `userIdColumn` is a past or present person of the administrator's school. */
export function buildSchoolPersonFilter(
  { db, principal }: RequestContext,
  userIdColumn: string
): Knex.Raw {
  return buildSql(
    db,
    `(select true from school_people person
      where person.user_id = ${userIdColumn} and person.school_id = :schoolId limit 1)`,
    { schoolId: principal.schoolId }
  );
}

/** Matches the rows of `guardian_links` whose child is or was in the administrator's school. */
export function buildSchoolLinkFilter(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `:guardianFilter and exists (
       select from memberships child
       where child.user_id = guardian_links.child_user_id and child.school_id = :schoolId
         and child.role in ('child', 'student'))`,
    {
      schoolId: context.principal.schoolId,
      guardianFilter: buildSchoolPersonFilter(context, 'guardian_links.guardian_user_id'),
    }
  );
}
