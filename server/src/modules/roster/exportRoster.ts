import type { Knex } from 'knex';

import { queryRows } from '../../db/query';
import { formatCsv } from '../spreadsheets/formatCsv';

const COLUMNS = [
  'id',
  'name',
  'username',
  'birth_date',
  'role',
  'school',
  'school_kind',
  'department',
  'group',
  'guardian_of',
  'protected',
  'school_id',
  'group_id',
  'start_date',
  'end_date',
];

/** Returns the roster as CSV that `import-roster` reads back without a change. */
export async function exportRoster(db: Knex): Promise<string> {
  const rows = await queryRows<object>(
    db,
    `select users.roster_id, users.display_name, users.username, users.birth_date, entries.role,
       schools.name as school_name, schools.kind, groups.department, groups.name as group_name,
       child.roster_id as guardian_of, case when users.is_protected then 'yes' end as protected,
       schools.roster_id as school_roster_id, groups.roster_id as group_roster_id,
       entries.start_date, entries.end_date
     from (
       select user_id, role, school_id, group_id, null as child_user_id, start_date, end_date
       from memberships where is_in_roster
       union all
       select guardian_user_id, 'parent', null, null, child_user_id, start_date, end_date
       from guardian_links where is_in_roster
     ) entries
     join users on users.id = entries.user_id
     left join users child on child.id = entries.child_user_id
     left join schools on schools.id = entries.school_id
     left join groups on groups.id = entries.group_id
     order by users.roster_id collate swedish, entries.role, schools.name, schools.roster_id,
       groups.name, groups.roster_id, child.roster_id collate swedish, entries.start_date`,
    {}
  );
  return formatCsv(COLUMNS, rows.map(Object.values));
}
