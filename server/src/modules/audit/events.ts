import type { AuthenticatedSession, DatabaseContext, Principal } from '../../context';
import { queryRows } from '../../db/query';

interface AuditContext extends DatabaseContext {
  session?: AuthenticatedSession;
  principal?: Pick<Principal, 'schoolId'> & Partial<Pick<Principal, 'role'>>;
}

/** Records who did what to which id. An event without a session comes from the CLI or a job. */
export async function recordAuditEvent(
  { db, clock, session, principal }: AuditContext,
  action: string,
  targetId: string | null
): Promise<void> {
  await queryRows(
    db,
    `insert into audit_events (school_id, actor_user_id, actor_role, action, target_id, created_at)
     values (:schoolId, :actorUserId, :actorRole, :action, :targetId, :now)`,
    {
      schoolId: principal?.schoolId ?? null,
      actorUserId: session?.userId ?? null,
      actorRole: principal?.role ?? null,
      action,
      targetId,
      now: clock.getCurrentTime(),
    }
  );
}
