import { isStaffRole, type Role } from '@kvist/contract/roles';

import type { DatabaseContext } from '../context';
import { buildAnyOperand, queryRows } from '../db/query';

/** A user, with the role, group and child in which they can read a record. */
export interface Recipient {
  userId: string;
  role: Role;
  groupId: string | null;
  childId: string | null;
}

interface GroupAudience {
  groupIds: string[];
  roles: readonly Role[];
}

interface ChildAudience {
  schoolId: string;
  childIds: string[];
  roles: readonly Role[];
}

/** Lists the present staff, students and guardians of the groups, one row per group and child. */
export function listGroupRecipients(
  { db, clock }: DatabaseContext,
  { groupIds, roles }: GroupAudience
): Promise<Recipient[]> {
  return queryRows<Recipient>(
    db,
    `select user_id, role, group_id, null as child_id from active_memberships(:now)
     where group_id = :anyGroupId and role = any(:roles)
     union
     select link.guardian_user_id, 'parent', child.group_id, child.user_id
     from active_child_memberships(:now) child
     join active_guardian_links(:now) link on link.child_user_id = child.user_id
     where child.group_id = :anyGroupId and 'parent' = any(:roles)`,
    { anyGroupId: buildAnyOperand(db, groupIds), roles, now: clock.getCurrentTime() }
  );
}

/** Lists the children's present staff and guardians in the school, and the students themselves. */
export async function listChildRecipients(
  context: DatabaseContext,
  { schoolId, childIds, roles }: ChildAudience
): Promise<Recipient[]> {
  const groups = await queryRows<{ groupId: string }>(
    context.db,
    `select group_id from active_child_memberships(:now)
     where user_id = :anyChildId and school_id = :schoolId`,
    {
      schoolId,
      anyChildId: buildAnyOperand(context.db, childIds),
      now: context.clock.getCurrentTime(),
    }
  );
  const recipients = await listGroupRecipients(context, {
    groupIds: groups.map(group => group.groupId),
    roles,
  });
  return recipients.filter(
    ({ role, userId, childId }) => isStaffRole(role) || childIds.includes(childId ?? userId)
  );
}
