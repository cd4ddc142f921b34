import { subMinutes } from 'date-fns/subMinutes';
import { uniq } from 'es-toolkit';

import type {
  AuthenticatedSession,
  DatabaseContext,
  Principal,
  RequestContext,
} from '../../context';
import { buildSql, queryRows } from '../../db/query';

export interface AuditContext extends DatabaseContext {
  session?: AuthenticatedSession;
  principal?: Pick<Principal, 'schoolId'> & Partial<Pick<Principal, 'role'>>;
}

// An open screen refetches often. Identical reads this close together are one event.
const READ_EVENT_INTERVAL_MINUTES = 10;

const ACCOUNT_SCHOOL_IDS = `(
  select coalesce(array_agg(distinct school_id), '{null}') from school_people
  where user_id = :userId and ends_at > :now)`;

/**
 * Records who did what to which id. `action` is `<recordType>.<verb>`. An event without a session
 * comes from the CLI, a job or a signed-out caller. An event without a principal, such as a
 * sign-in, concerns an account and is recorded once in each of that person's schools.
 */
export async function recordAuditEvent(
  { db, clock, session, principal }: AuditContext,
  action: string,
  targetId: string | null
): Promise<void> {
  const now = clock.getCurrentTime();
  const schoolIds = principal
    ? buildSql(db, 'array[:schoolId::uuid]', { schoolId: principal.schoolId })
    : buildSql(db, ACCOUNT_SCHOOL_IDS, { userId: session?.userId ?? targetId, now });
  await queryRows(
    db,
    `insert into audit_events (school_id, actor_user_id, actor_role, action, target_id, created_at)
     select unnest(:schoolIds), :actorUserId, :actorRole, :action, :targetId, :now`,
    {
      schoolIds,
      actorUserId: session?.userId ?? null,
      actorRole: principal?.role ?? null,
      action,
      targetId,
      now,
    }
  );
}

/** Like `recordAuditEvent` for each target, but skips a read that the same actor has recently made. */
export async function recordReadEvent(
  { db, clock, session, principal }: RequestContext,
  action: string,
  ...targetIds: string[]
): Promise<void> {
  if (targetIds.length === 0) return;
  const now = clock.getCurrentTime();
  await queryRows(
    db,
    `insert into audit_events (school_id, actor_user_id, actor_role, action, target_id, created_at)
     select :schoolId, :actorUserId, :actorRole, :action, target.id, :now
     from unnest(:targetIds::uuid[]) target (id)
     where (
       select true from audit_events
       where target_id = target.id and created_at > :since and action = :action
         and actor_user_id = :actorUserId and actor_role = :actorRole and school_id = :schoolId
       limit 1) is null`,
    {
      schoolId: principal.schoolId,
      actorUserId: session.userId,
      actorRole: principal.role,
      action,
      targetIds: uniq(targetIds),
      now,
      since: subMinutes(now, READ_EVENT_INTERVAL_MINUTES),
    }
  );
}
