import type { Role, SchoolKind } from '@kvist/contract/roles';
import { subHours } from 'date-fns/subHours';

import type { DatabaseContext, MembershipPeriod } from '../context';
import { queryRows } from '../db/query';
import { hashSha256 } from '../hashing';

const SESSION_IDLE_TIMEOUT_HOURS = 30 * 24;

export interface SessionScope {
  schoolId?: string;
  childId?: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  lastUsedAt: string;
  schoolKind: SchoolKind | null;
  /** The user's own active memberships in the school. `childIds` is filled for staff only. */
  memberships: { role: Role; groupId: string | null; childIds: string[] }[];
  linkedChildIds: string[];
  /** Periods in the school of the user, their linked children and `SessionScope.childId`. */
  membershipPeriods: MembershipPeriod[];
}

/** A session that was last used at or before the returned instant has expired. */
export function getSessionIdleCutoff(now: Date): Date {
  return subHours(now, SESSION_IDLE_TIMEOUT_HOURS);
}

/** Loads the session and everything that its principal depends on, in one query. */
export async function findSessionRow(
  { db, clock }: DatabaseContext,
  token: string,
  { schoolId, childId }: SessionScope
): Promise<SessionRow | undefined> {
  const now = clock.getCurrentTime();
  const [row] = await queryRows<SessionRow>(
    db,
    `select sessions.id, sessions.user_id, sessions.last_used_at,
       to_json(linked.child_ids) as linked_child_ids,
       (select kind from schools where id = :schoolId) as school_kind,
       (select coalesce(json_agg(json_build_object(
           'role', own.role,
           'groupId', own.group_id,
           'childIds', array(
             select child.user_id from active_child_memberships(:now) child
             where child.group_id = own.group_id and own.role in ('preschoolTeacher', 'teacher'))
         )), '[]')
        from active_memberships(:now) own
        where own.user_id = sessions.user_id and own.school_id = :schoolId) as memberships,
       (select coalesce(json_agg(json_build_object(
           'childId', user_id, 'groupId', group_id, 'startsAt', starts_at, 'endsAt', ends_at,
           'isActive', ends_at is null or ends_at > :now
         )), '[]')
        from memberships
        where user_id = any(linked.child_ids || sessions.user_id || :childId::uuid)
          and school_id = :schoolId and role in ('child', 'student')
          and starts_at <= :now) as membership_periods
     from sessions,
       lateral (select coalesce(array_agg(child_user_id), '{}') as child_ids
         from active_guardian_links(:now) where guardian_user_id = sessions.user_id) linked
     where sessions.token_hash = :tokenHash and sessions.last_used_at > :idleCutoff`,
    {
      now,
      tokenHash: hashSha256(token),
      idleCutoff: getSessionIdleCutoff(now),
      schoolId: schoolId ?? null,
      childId: childId ?? null,
    }
  );
  return row;
}
