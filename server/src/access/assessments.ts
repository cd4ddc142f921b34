import type { Knex } from 'knex';

import { assignmentAccess } from './assignments';
import type { PermissionTable } from './permissions';
import { planAccess } from './plans';
import type { EditableRecordAccess } from './recordAccess';
import { submissionAccess } from './submissions';
import type { Principal, RequestContext } from '../context';
import { buildSql } from '../db/query';
import { ForbiddenError } from '../http/errors';

export const ASSESSMENT_PERMISSIONS = {
  read: ['teacher', 'student', 'parent'],
  write: ['teacher'],
  /** Preschool staff pass this check so that `requireAssessableSchool` can name the reason. */
  create: ['teacher', 'preschoolTeacher'],
} satisfies PermissionTable;

/** Lpfö 18 evaluates the preschool, not the child. */
export function requireAssessableSchool({ role, schoolKind }: Principal): void {
  if (role === 'teacher' && schoolKind === 'school') return;
  throw new ForbiddenError(
    'preschool_assessment',
    `Preschool children are not assessed: role (${role}), schoolKind (${schoolKind})`
  );
}

/** A teacher keeps access to the assessments of their group's assignments after a student moves. */
function buildAssessmentEditFilter(context: RequestContext): Knex.Raw {
  const { role, schoolId, childIds } = context.principal;
  if (role !== 'teacher') return buildSql(context.db, 'false');
  return buildSql(
    context.db,
    `(assessments.school_id = :schoolId and (assessments.student_id = any(:childIds) or exists (
        select from submissions
        where submissions.id = assessments.submission_id and :submissionFilter)))`,
    { schoolId, childIds, submissionFilter: submissionAccess.buildReadFilter(context) }
  );
}

function buildAssessmentReadFilter(context: RequestContext): Knex.Raw {
  const { role, schoolId, childIds } = context.principal;
  if (role !== 'student' && role !== 'parent') return buildAssessmentEditFilter(context);
  return buildSql(
    context.db,
    '(assessments.school_id = :schoolId and assessments.student_id = any(:childIds))',
    { schoolId, childIds }
  );
}

export const assessmentAccess: EditableRecordAccess = {
  type: 'assessment',
  table: 'assessments',
  buildReadFilter: buildAssessmentReadFilter,
  buildEditFilter: buildAssessmentEditFilter,
};

/** Teachers share the school's matrices. Others read those that a readable record refers to. */
function buildMatrixReadFilter(context: RequestContext): Knex.Raw {
  const { role, schoolId } = context.principal;
  if (role === 'teacher')
    return buildSql(context.db, 'matrices.school_id = :schoolId', { schoolId });
  return buildSql(
    context.db,
    `(matrices.school_id = :schoolId and (
        exists (select from assignments where matrix_id = matrices.id and :assignmentFilter)
        or exists (select from plans where matrix_id = matrices.id and :planFilter)
        or exists (select from assessments where matrix_id = matrices.id and :assessmentFilter)))`,
    {
      schoolId,
      assignmentFilter: assignmentAccess.buildReadFilter(context),
      planFilter: planAccess.buildReadFilter(context),
      assessmentFilter: buildAssessmentReadFilter(context),
    }
  );
}

/** The author, and the teachers of a group that the author teaches or has taught. */
function buildMatrixEditFilter({ db, principal }: RequestContext): Knex.Raw {
  const { role, schoolId, userId, groupIds } = principal;
  if (role !== 'teacher') return buildSql(db, 'false');
  return buildSql(
    db,
    `(matrices.school_id = :schoolId and (matrices.author_id is not distinct from :userId or exists (
        select from memberships
        where user_id = matrices.author_id and group_id = any(:groupIds))))`,
    { schoolId, userId, groupIds }
  );
}

export const matrixAccess: EditableRecordAccess = {
  type: 'matrix',
  table: 'matrices',
  buildReadFilter: buildMatrixReadFilter,
  buildEditFilter: buildMatrixEditFilter,
};
