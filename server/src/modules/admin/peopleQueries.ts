import type {
  PersonCategory,
  RosterPerson,
  RosterPersonQuery,
  SchoolOverview,
} from '@kvist/contract/admin';
import type { Page } from '@kvist/contract/common';
import type { Knex } from 'knex';

import type { RequestContext } from '../../context';
import { buildSql, joinFilters, queryRows } from '../../db/query';

/** Conditions on a row of `users` that also has the person's `roles` in the school. */
export const CATEGORY_CONDITIONS: Record<PersonCategory, string> = {
  staff: `roles && '{preschoolTeacher,teacher,admin}'`,
  children: `roles && '{child,student}'`,
  guardians: `roles && '{parent}'`,
  neverSignedIn: `last_signed_in_at is null and not roles <@ '{child}'`,
};

function buildCurrentPeopleQuery({ db, clock, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    `select users.id, display_name, username, is_protected, last_signed_in_at, roles
     from (
       select user_id, array_agg(distinct role) as roles from school_people(:now)
       where school_id = :schoolId and not has_left group by user_id
     ) person
     join users on users.id = person.user_id`,
    { schoolId: principal.schoolId, now: clock.getCurrentTime() }
  );
}

export async function getSchoolOverview(context: RequestContext): Promise<SchoolOverview> {
  const [overview] = await queryRows<SchoolOverview>(
    context.db,
    `select count(*) filter (where ${CATEGORY_CONDITIONS.children}) as child_count,
       count(*) filter (where ${CATEGORY_CONDITIONS.guardians}) as guardian_count,
       count(*) filter (where ${CATEGORY_CONDITIONS.staff}) as staff_count,
       count(*) filter (where ${CATEGORY_CONDITIONS.neverSignedIn}) as never_signed_in_count,
       (select max(created_at) from audit_events
        where target_id = :schoolId and action = 'roster.import') as last_import_at
     from (:people) people`,
    { people: buildCurrentPeopleQuery(context), schoolId: context.principal.schoolId }
  );
  return overview;
}

/** The cursor is the last person's id, which keeps names out of URLs and proxy logs. */
export async function listRosterPeople(
  context: RequestContext,
  { category, query, limit, cursor }: RosterPersonQuery
): Promise<Page<RosterPerson>> {
  const { db } = context;
  const filter = joinFilters(db, [
    buildSql(db, category ? CATEGORY_CONDITIONS[category] : 'true'),
    query &&
      buildSql(db, `strpos(lower(concat(display_name, ' ', username)), :query) > 0`, {
        query: query.normalize().toLowerCase(),
      }),
    cursor &&
      buildSql(
        db,
        '(display_name, id) > (select display_name, id from people where id = :cursor)',
        {
          cursor,
        }
      ),
  ]);
  const rows = await queryRows<RosterPerson>(
    db,
    `with people as not materialized (:people)
     select id, display_name, roles, is_protected,
       ${CATEGORY_CONDITIONS.neverSignedIn} as has_never_signed_in
     from people where :filter order by display_name, id limit :rowLimit`,
    { people: buildCurrentPeopleQuery(context), filter, rowLimit: limit + 1 }
  );
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? rows[limit - 1].id : null,
  };
}
