import type { LogAuthorKind } from '@kvist/contract/learningLog';
import { isStaffRole, STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { Principal, RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess, RecordAccess } from './recordAccess';
import { requireChildAccess } from './scope';
import { buildSql } from '../db/query';
import { ForbiddenError } from '../http/errors';

export const LEARNING_LOG_PERMISSIONS = {
  use: [...STAFF_ROLES, 'parent', 'student', 'child'],
  writeBatch: STAFF_ROLES,
  readOverview: STAFF_ROLES,
  exportPortfolio: [...STAFF_ROLES, 'parent', 'student'],
} satisfies PermissionTable;

const STAFF_FIELDS = ['staffNote', 'isApproved', 'applyToCopies', 'ownerUserIds', 'perChildNotes'];

export function getAuthorKind({ role }: Principal): LogAuthorKind {
  if (isStaffRole(role)) return 'staff';
  return role === 'parent' ? 'guardian' : 'owner';
}

/** True in child mode on a staff device, where a photo may show other children. */
export function isChildOnStaffDevice({ adultRole }: Principal): boolean {
  return adultRole !== null && isStaffRole(adultRole);
}

/** The kind matters: what a teacher wrote is not theirs when they act as the child's guardian. */
export function buildOwnEntryFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    '(log_entries.author_id is not distinct from :userId and log_entries.author_kind = :authorKind)',
    { userId: principal.userId, authorKind: getAuthorKind(principal) }
  );
}

/** Matches the entries of other authors that the principal sees in a log that they can open. */
function buildSharedEntryFilter({ db, principal, session }: RequestContext): Knex.Raw {
  if (isStaffRole(principal.role)) {
    return buildSql(db, `(log_entries.status = 'published' or log_entries.author_kind = 'staff')`);
  }
  // session.userId is the adult in child mode, which must not reveal a protected co-guardian.
  return buildSql(
    db,
    `(log_entries.status = 'published'
      and (not log_entries.is_awaiting_approval or :isChildOnStaffDevice)
      and (log_entries.author_kind <> 'guardian' or (
        select not guardian.is_protected or guardian.id = :sessionUserId
        from users guardian where guardian.id = log_entries.author_id)))`,
    { isChildOnStaffDevice: isChildOnStaffDevice(principal), sessionUserId: session.userId }
  );
}

function buildVisibilityFilter(context: RequestContext): Knex.Raw {
  const { db, principal } = context;
  return buildSql(
    db,
    `(log_entries.school_id = :schoolId and log_entries.owner_user_id = any(:childIds)
      and (:sharedEntryFilter or (:ownEntryFilter
        and (not log_entries.is_awaiting_approval or :isChildOnStaffDevice))))`,
    {
      schoolId: principal.schoolId,
      childIds: principal.childIds,
      sharedEntryFilter: buildSharedEntryFilter(context),
      ownEntryFilter: buildOwnEntryFilter(context),
      isChildOnStaffDevice: isChildOnStaffDevice(principal),
    }
  );
}

/** Staff keep their own drafts after the child has moved to another group. */
function buildReadFilter(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `(log_entries.deleted_at is null and (:visibilityFilter or (
        log_entries.school_id = :schoolId and log_entries.status = 'draft'
        and log_entries.author_kind = 'staff' and :ownEntryFilter)))`,
    {
      schoolId: context.principal.schoolId,
      visibilityFilter: buildVisibilityFilter(context),
      ownEntryFilter: buildOwnEntryFilter(context),
    }
  );
}

/**
 * Staff delete and restore any entry in their children's logs. Others do so with their own entries,
 * except those that staff have deleted.
 */
function buildEditFilter(context: RequestContext): Knex.Raw {
  const visibilityFilter = buildVisibilityFilter(context);
  if (isStaffRole(context.principal.role)) return visibilityFilter;
  return buildSql(
    context.db,
    `(:ownEntryFilter and :visibilityFilter
      and (log_entries.deleted_at is null or not log_entries.is_deleted_by_staff))`,
    {
      visibilityFilter,
      ownEntryFilter: buildOwnEntryFilter(context),
    }
  );
}

export const logEntryAccess: EditableRecordAccess = {
  type: 'log',
  table: 'log_entries',
  buildReadFilter,
  buildEditFilter,
};

export const LEARNING_LOG_ACCESSES: RecordAccess[] = [logEntryAccess];

/**
 * Narrows the edit filter for changes to content: staff complete a preschool child's entries, but
 * never rewrite a guardian's or a student's.
 */
export function canEditContent(principal: Principal, authorKind: LogAuthorKind): boolean {
  if (authorKind === getAuthorKind(principal)) return true;
  return authorKind === 'owner' && principal.role === 'preschoolTeacher';
}

export function requireFieldAccess({ role }: Principal, input: Record<string, unknown>): void {
  const staffField = STAFF_FIELDS.find(field => input[field]);
  if (staffField && !isStaffRole(role)) {
    throw new ForbiddenError('forbidden', `role (${role}) may not set ${staffField}`);
  }
}

/** A portfolio is filtered as the child's guardian sees it, whoever exports it. */
export function toPortfolioContext(context: RequestContext, childId: string): RequestContext {
  const { principal } = context;
  requireChildAccess(principal, childId);
  if (!isStaffRole(principal.role)) return context;
  return { ...context, principal: { ...principal, role: 'parent', childIds: [childId] } };
}
