import { isStaffRole, STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess } from './recordAccess';
import { buildSql } from '../db/query';

export const DEVELOPMENT_TALK_PERMISSIONS = {
  read: [...STAFF_ROLES, 'parent', 'student'],
  write: STAFF_ROLES,
  answer: ['parent', 'student'],
  listTimeSlots: [...STAFF_ROLES, 'parent'],
  book: ['parent'],
  cancelBooking: [...STAFF_ROLES, 'parent'],
} satisfies PermissionTable;

/** A talk follows its child, so the child's present staff have it after a move. */
function buildParticipantFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    '(development_talks.school_id = :schoolId and development_talks.student_id = any(:childIds))',
    { schoolId: principal.schoolId, childIds: principal.role === 'child' ? [] : principal.childIds }
  );
}

/** Every participant writes some part of a talk; DEVELOPMENT_TALK_PERMISSIONS decides which. */
export const developmentTalkAccess: EditableRecordAccess = {
  type: 'developmentTalk',
  table: 'development_talks',
  buildReadFilter: buildParticipantFilter,
  buildEditFilter: buildParticipantFilter,
};

/** Matches the answers, aliased as `answer`. One guardian never sees the other's. */
export function buildAnswerFilter({ db, principal }: RequestContext): Knex.Raw {
  if (principal.role !== 'parent') return buildSql(db, 'true');
  return buildSql(db, "(answer.author_kind = 'student' or answer.author_id = :userId)", {
    userId: principal.userId,
  });
}

/** Matches the bookings, aliased as `booking`. Only their author and staff see or change them. */
export function buildBookingFilter({ db, principal }: RequestContext): Knex.Raw {
  if (isStaffRole(principal.role)) return buildSql(db, 'true');
  return buildSql(db, 'booking.guardian_id = :userId', { userId: principal.userId });
}

/** The staff who offered a time slot can free it even after the child has left their group. */
export function buildCancellableBookingFilter(context: RequestContext): Knex.Raw {
  const { db, principal } = context;
  return buildSql(
    db,
    '(:bookingFilter and (:participantFilter or time_slots.group_id = any(:staffGroupIds)))',
    {
      bookingFilter: buildBookingFilter(context),
      participantFilter: buildParticipantFilter(context),
      staffGroupIds: isStaffRole(principal.role) ? principal.groupIds : [],
    }
  );
}

/** Matches the talks whose summary and agreed goals the principal may see. */
export function buildSummaryFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    isStaffRole(principal.role) ? 'true' : 'development_talks.held_at is not null'
  );
}

/**
 * A PDF can be handed to either guardian, so it is filtered for a guardian whoever exports it. It
 * then holds no guardian's answers or booking except the exporter's own.
 */
export function toTalkExportContext(context: RequestContext): RequestContext {
  return { ...context, principal: { ...context.principal, role: 'parent' } };
}

/** Staff see their groups' time slots, and guardians only the ones that nobody has booked. */
export function buildTimeSlotFilter({ db, principal }: RequestContext): Knex.Raw {
  const groupFilter = buildSql(db, 'time_slots.group_id = any(:groupIds)', {
    groupIds: principal.groupIds,
  });
  if (isStaffRole(principal.role)) return groupFilter;
  return buildSql(
    db,
    '(:groupFilter and not exists (select from active_bookings where time_slot_id = time_slots.id))',
    { groupFilter }
  );
}
