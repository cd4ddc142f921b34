import { STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { DatabaseContext } from '../context';
import { buildSql } from '../db/query';

/** Selects `user_id` and `role` of the participants who can still read the row of `threads`. */
export function buildFamilyReadersQuery({ db, clock }: DatabaseContext): Knex.Raw {
  return buildSql(
    db,
    `select participant.user_id, participant.role from thread_participants participant
     where participant.thread_id = threads.id
       and threads.school_id = any(array(
         select school_id from active_child_memberships(:now) where user_id = threads.child_id))
       and (participant.role = 'student' or participant.user_id = any(array(
         select guardian_user_id from active_guardian_links(:now)
         where child_user_id = threads.child_id)))`,
    { now: clock.getCurrentTime() }
  );
}

/** Selects `user_id` and `role` of everyone who can read the row of `threads`, once each. */
export function buildReadersQuery(context: DatabaseContext): Knex.Raw {
  return buildSql(
    context.db,
    `select distinct on (user_id) user_id, role from (
       :familyReaders
       union all
       select user_id, role from active_memberships(:now)
       where group_id = threads.group_id and role = any(:staffRoles)
       union all
       select staff.user_id, staff.role from active_memberships(:now) staff
       join active_child_memberships(:now) child on child.group_id = staff.group_id
       where staff.user_id = threads.staff_user_id and staff.role = any(:staffRoles)
         and child.user_id = threads.child_id
     ) readers order by user_id, role`,
    {
      familyReaders: buildFamilyReadersQuery(context),
      staffRoles: STAFF_ROLES,
      now: context.clock.getCurrentTime(),
    }
  );
}

/**
 * Matches each `reader` for whom the row of `messages` is new. A colleague's answer is not, and
 * neither is a message that `buildSenderFilter` hides.
 */
export const MESSAGE_RECIPIENT_FILTER = `(
  reader.user_id is distinct from messages.sender_id and case
    when reader.role not in ('parent', 'student') then not messages.is_from_staff
    else messages.is_from_staff
      or (select is_protected from users where id = messages.sender_id) is false
  end)`;
