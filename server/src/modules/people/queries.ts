import type { Group, GroupMember, LinkedChild } from '@kvist/contract/people';
import { isStaffRole } from '@kvist/contract/roles';

import { buildFamilyReadersQuery } from '../../access/threadReaders';
import type { RequestContext, SessionContext } from '../../context';
import { buildAnyOperand, queryRows } from '../../db/query';

const STAFF_GROUP_COLUMNS = `,
  (select coalesce(json_agg(json_build_object(
      'id', child.id, 'displayName', child.display_name, 'birthDate', child.birth_date,
      'photoPermission', child.photo_permission
    ) order by child.display_name), '[]')
   from users child
   where child.id in (select user_id from active_child_memberships(:now) where group_id = groups.id)
  ) as children,
  (select max(coalesce(child.photo_permission_changed_at, 'epoch')) from groups other
   join active_child_memberships(:now) membership on membership.group_id = other.id
   join users child on child.id = membership.user_id and child.photo_permission <> 'group'
   where other.school_id = groups.school_id and other.department = groups.department
     and other.id <> groups.id) as latest_department_restriction_at`;

export function listGroups({ db, clock, principal }: RequestContext): Promise<Group[]> {
  return queryRows<Group>(
    db,
    `select id, school_id, name, department ${isStaffRole(principal.role) ? STAFF_GROUP_COLUMNS : ''}
     from groups where school_id = :schoolId and (:isAdmin or id = any(:groupIds))
     order by name`,
    {
      schoolId: principal.schoolId,
      groupIds: principal.groupIds,
      isAdmin: principal.role === 'admin',
      now: clock.getCurrentTime(),
    }
  );
}

/** Lists the staff, children and guardians of the principal's groups, one row per person and role. */
export function listGroupMembers({ db, clock, principal }: RequestContext): Promise<GroupMember[]> {
  return queryRows<GroupMember>(
    db,
    `with members as (
       select distinct user_id, role from active_memberships(:now) where group_id = :anyGroupId
     )
     select users.id, users.display_name, users.username, users.is_protected, people.role,
       people.child_ids, users.password_hash is not null or users.e_id_linked as is_activated
     from (
       select user_id, role, '[]'::json as child_ids from members
       union all
       select link.guardian_user_id, 'parent', json_agg(link.child_user_id)
       from members join active_guardian_links(:now) link on link.child_user_id = members.user_id
       where members.role in ('child', 'student') group by link.guardian_user_id
     ) people
     join users on users.id = people.user_id order by users.display_name, users.id`,
    { anyGroupId: buildAnyOperand(db, principal.groupIds), now: clock.getCurrentTime() }
  );
}

/** Lists a guardian's children in all schools, one row per child and school. */
export function listLinkedChildren(context: SessionContext): Promise<LinkedChild[]> {
  const { db, clock, session } = context;
  return queryRows<LinkedChild>(
    db,
    `select child.id, child.display_name, child.birth_date,
       schools.id as school_id, schools.name as school_name, schools.kind as school_kind,
       json_agg(json_build_object('id', groups.id, 'name', groups.name) order by groups.name)
         as groups,
       (select level from photo_permission_answers
        where child_id = child.id and guardian_user_id = :userId) as photo_permission_answer,
       (select coalesce(sum(greatest(state.unread_count, 1)), 0)
        from thread_states state join threads on threads.id = state.thread_id
        where state.user_id = :userId and (state.unread_count > 0 or state.needs_confirmation)
          and threads.school_id = schools.id
          and child.id = any(threads.child_id || threads.sibling_ids)
          and exists (select from (:familyReaders) reader where reader.user_id = :userId)
       ) as unread_message_count,
       (select leaving_date from leaving_dates(:now) leaving
        where leaving.child_id = child.id and leaving.school_id = schools.id) as leaving_date
     from active_guardian_links(:now) link
     join users child on child.id = link.child_user_id
     join active_child_memberships(:now) membership on membership.user_id = child.id
     join schools on schools.id = membership.school_id
     join groups on groups.id = membership.group_id
     where link.guardian_user_id = :userId
     group by child.id, schools.id order by child.display_name, schools.name`,
    {
      userId: session.userId,
      now: clock.getCurrentTime(),
      familyReaders: buildFamilyReadersQuery(context),
    }
  );
}
