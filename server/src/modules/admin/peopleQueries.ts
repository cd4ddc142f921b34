import type {
  PersonCategory,
  RosterPerson,
  RosterPersonQuery,
  SchoolOverview,
} from '@kvist/contract/admin';
import type { Page } from '@kvist/contract/common';
import { roleSchema, STAFF_ROLES, type Role } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { RequestContext } from '../../context';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import {
  buildCurrentPeopleFilter,
  buildPersonPageQuery,
  toPersonPage,
} from '../people/schoolPeople';

const ALL_ROLES = roleSchema.options;
const CATEGORY_ROLES: Record<PersonCategory, readonly Role[]> = {
  staff: [...STAFF_ROLES, 'admin'],
  children: ['child', 'student'],
  guardians: ['parent'],
  neverSignedIn: ALL_ROLES,
};

// A preschool child has no account to sign in to.
const NEVER_SIGNED_IN_SQL = `not has_signed_in and role <> 'child'`;

/** Selects `roles` and `has_never_signed_in` for the row `users`. */
export function buildPersonStatusQuery(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `select coalesce(array_agg(role order by role), '{}') as roles,
       bool_or(${NEVER_SIGNED_IN_SQL}) is true as has_never_signed_in
     from school_people where user_id = users.id and :filter`,
    { filter: buildCurrentPeopleFilter(context, ALL_ROLES) }
  );
}

export async function getSchoolOverview(context: RequestContext): Promise<SchoolOverview> {
  const [overview] = await queryRows<SchoolOverview>(
    context.db,
    `select count(*) filter (where role = any(:children)) as child_count,
       count(*) filter (where role = any(:guardians)) as guardian_count,
       count(distinct user_id) filter (where role = any(:staff)) as staff_count,
       count(distinct user_id) filter (where ${NEVER_SIGNED_IN_SQL}) as never_signed_in_count,
       (select max(created_at) from audit_events
        where target_id = :schoolId and action = 'roster.import') as last_import_at
     from school_people where :filter`,
    {
      ...CATEGORY_ROLES,
      filter: buildCurrentPeopleFilter(context, ALL_ROLES),
      schoolId: context.principal.schoolId,
    }
  );
  return overview;
}

export async function listRosterPeople(
  context: RequestContext,
  { category, ...query }: RosterPersonQuery
): Promise<Page<RosterPerson>> {
  const { db } = context;
  const filter = joinFilters(db, [
    buildCurrentPeopleFilter(context, category ? CATEGORY_ROLES[category] : ALL_ROLES),
    category === 'neverSignedIn' && buildSql(db, NEVER_SIGNED_IN_SQL),
  ]);
  const people = await queryRows<RosterPerson>(
    db,
    `select page.*, is_protected, status.*
     from (:pageQuery) page join users using (id), lateral (:statusQuery) status
     order by page.display_name, page.id`,
    {
      pageQuery: buildPersonPageQuery(context, filter, query),
      statusQuery: buildPersonStatusQuery(context),
    }
  );
  return toPersonPage(people, query.limit);
}
