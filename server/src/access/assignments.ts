import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess, RecordAccess } from './recordAccess';
import { buildMembershipPeriodFilter } from './scope';
import { submissionAccess, submissionVersionAccess } from './submissions';
import { buildSql } from '../db/query';

export const ASSIGNMENT_PERMISSIONS = {
  read: ['teacher', 'student', 'parent'],
  write: ['teacher'],
} satisfies PermissionTable;

function buildEditFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(db, 'assignments.group_id = any(:groupIds)', {
    groupIds: principal.role === 'teacher' ? principal.groupIds : [],
  });
}

/**
 * Matches what was published while the student was a member, what was not yet due when they joined
 * a present group, and what they have worked on.
 */
function buildFamilyFilter(context: RequestContext): Knex.Raw {
  const { childIds, membershipPeriods } = context.principal;
  const activePeriods = membershipPeriods.filter(period => period.isActive);
  return buildSql(
    context.db,
    `assignments.status <> 'draft' and (:periodFilter
       or exists (
         select from unnest(:groupIds::uuid[], :startTimes::timestamptz[]) period (group_id, starts_at)
         where period.group_id = assignments.group_id and period.starts_at <= assignments.due_at)
       or exists (
         select from submissions own
         where own.assignment_id = assignments.id and own.student_id = any(:childIds)))`,
    {
      childIds,
      groupIds: activePeriods.map(period => period.groupId),
      startTimes: activePeriods.map(period => period.startsAt),
      periodFilter: buildMembershipPeriodFilter(context, {
        groupIds: 'array[assignments.group_id]',
        publishedAt: 'assignments.published_at',
      }),
    }
  );
}

function buildAudienceFilter(context: RequestContext): Knex.Raw {
  const { role, membershipPeriods } = context.principal;
  if (role !== 'student' && role !== 'parent') return buildEditFilter(context);
  return buildSql(context.db, 'assignments.group_id = any(:groupIds) and :familyFilter', {
    groupIds: membershipPeriods.map(period => period.groupId),
    familyFilter: buildFamilyFilter(context),
  });
}

export const assignmentAccess: EditableRecordAccess = {
  type: 'assignment',
  table: 'assignments',
  buildEditFilter,
  buildReadFilter: context =>
    buildSql(
      context.db,
      '(assignments.school_id = :schoolId and assignments.deleted_at is null and :audienceFilter)',
      { schoolId: context.principal.schoolId, audienceFilter: buildAudienceFilter(context) }
    ),
};

export const ASSIGNMENT_ACCESSES: RecordAccess[] = [
  assignmentAccess,
  submissionAccess,
  submissionVersionAccess,
];
