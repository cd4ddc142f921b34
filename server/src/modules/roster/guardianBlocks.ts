import type { DatabaseContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { refreshPhotoPermissions } from '../photoPermission/levels';

interface GuardianBlockUpdate {
  guardianRosterId: string;
  childRosterId: string;
  isBlocked: boolean;
}

interface GuardianLink {
  id: string;
  guardianUserId: string;
  guardianName: string;
  childUserId: string;
  childName: string;
  childSchoolIds: string[];
  isBlocked: boolean;
}

async function lockGuardianLink(
  { db }: DatabaseContext,
  { guardianRosterId, childRosterId }: GuardianBlockUpdate
): Promise<GuardianLink> {
  const [link] = await queryRows<GuardianLink>(
    db,
    `select link.id, guardian_user_id, child_user_id, blocked_at is not null as is_blocked,
       guardian.display_name as guardian_name, child.display_name as child_name,
       array(select distinct school_id from memberships where user_id = child.id and is_in_roster)
         as child_school_ids
     from guardian_links link
     join users guardian on guardian.id = guardian_user_id
     join users child on child.id = child_user_id
     where guardian.roster_id = :guardianRosterId and child.roster_id = :childRosterId
     for update of link`,
    { guardianRosterId, childRosterId }
  );
  if (link) return link;
  throw new Error(
    `guardianId (${guardianRosterId}) is not linked to childId (${childRosterId}). Both are roster ids; see export-roster.`
  );
}

/** Returns the link as it was before the update. */
export function updateGuardianBlock(
  context: DatabaseContext,
  update: GuardianBlockUpdate
): Promise<GuardianLink> {
  return runInTransaction(context, async transaction => {
    const link = await lockGuardianLink(transaction, update);
    if (link.isBlocked === update.isBlocked) return link;

    const blockedAt = update.isBlocked ? context.clock.getCurrentTime() : null;
    await transaction.db('guardianLinks').where({ id: link.id }).update({ blockedAt });
    await refreshPhotoPermissions(transaction, [link.childUserId]);
    // Only the child's schools are told: the guardian can have other children elsewhere.
    const action = update.isBlocked ? 'guardianLink.block' : 'guardianLink.unblock';
    for (const schoolId of link.childSchoolIds) {
      await recordAuditEvent(
        { ...transaction, principal: { schoolId } },
        action,
        link.guardianUserId
      );
    }
    return link;
  });
}
