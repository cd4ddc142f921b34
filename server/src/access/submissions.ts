import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { PermissionTable } from './permissions';
import type { RecordAccess } from './recordAccess';
import { buildSql } from '../db/query';

export const SUBMISSION_PERMISSIONS = {
  read: ['teacher', 'student', 'parent'],
  write: ['student'],
  review: ['teacher'],
  markRead: ['student', 'parent'],
} satisfies PermissionTable;

function buildReadFilter({ db, principal }: RequestContext): Knex.Raw {
  const { role, schoolId, groupIds, childIds } = principal;
  if (role === 'teacher') {
    return buildSql(db, 'submissions.group_id = any(:groupIds)', { groupIds });
  }
  if (role !== 'student' && role !== 'parent') return buildSql(db, 'false');
  return buildSql(
    db,
    `(submissions.student_id = any(:childIds) and exists (select from assignments parent
        where parent.id = submissions.assignment_id and parent.school_id = :schoolId))`,
    { childIds, schoolId }
  );
}

/** Covers the state, feedback and comments. The text and attachments belong to the versions. */
export const submissionAccess: RecordAccess = {
  type: 'submission',
  table: 'submissions',
  buildReadFilter,
};

/** Matches the visible versions of a readable submission: only its student sees the working copy. */
export function buildVersionFilter({ db, principal }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    principal.role === 'student' ? 'true' : 'submission_versions.submitted_at is not null'
  );
}

export const submissionVersionAccess: RecordAccess = {
  type: 'submissionVersion',
  table: 'submission_versions',
  buildReadFilter: context =>
    buildSql(
      context.db,
      `(:versionFilter and exists (select from submissions
          where submissions.id = submission_versions.submission_id and :submissionFilter))`,
      { versionFilter: buildVersionFilter(context), submissionFilter: buildReadFilter(context) }
    ),
};
