import type { SubmissionStatus, SubmissionTableRow } from '@kvist/contract/submissions';
import type { Knex } from 'knex';

import { assignmentAccess } from '../../access/assignments';
import { isRecordReadable } from '../../access/recordAccess';
import type { DatabaseContext, RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

export interface AssignmentStudent {
  assignmentId: string;
  studentId: string;
}

/** Selects the assigned students of the row `assignments`, and former members who have submitted. */
export function buildStudentIdsQuery({ db, clock }: DatabaseContext): Knex.Raw {
  return buildSql(
    db,
    `select student_id from assigned_students(assignments.group_id, assignments.due_at, :now)
     union
     select student_id from submissions
     where assignment_id = assignments.id and submitted_at is not null`,
    { now: clock.getCurrentTime() }
  );
}

/** For teachers: every student of the assignment, whether or not they have started. */
export async function listSubmissionTable(
  context: RequestContext,
  assignmentId: string
): Promise<SubmissionTableRow[]> {
  if (!(await isRecordReadable(context, assignmentAccess, assignmentId))) {
    throw new NotFoundError('assignmentId', assignmentId);
  }
  return queryRows<SubmissionTableRow>(
    context.db,
    `select users.id, users.display_name as student_name, own.*, own.due_at < :now as is_past_due
     from assignments, lateral (:studentIdsQuery) student
     join users on users.id = student.student_id,
       submission_status(assignments.id, assignments.due_at, users.id) own
     where assignments.id = :assignmentId order by users.display_name, users.id`,
    {
      assignmentId,
      now: context.clock.getCurrentTime(),
      studentIdsQuery: buildStudentIdsQuery(context),
    }
  );
}

/** Lists the students who still need to submit, and still can. */
export function listMissingStudents(
  { db, clock }: DatabaseContext,
  assignmentId: string
): Promise<Pick<SubmissionStatus, 'studentId' | 'dueAt'>[]> {
  return queryRows(
    db,
    `select own.student_id, own.due_at
     from assignments, assigned_students(group_id, assignments.due_at, :now) student,
       submission_status(assignments.id, assignments.due_at, student.student_id) own
     where assignments.id = :assignmentId and status = 'published' and own.is_missing
       and (allow_late or own.due_at >= :now)`,
    { assignmentId, now: clock.getCurrentTime() }
  );
}

export async function requireAssignedStudent(
  context: RequestContext,
  { assignmentId, studentId }: AssignmentStudent
): Promise<void> {
  const rows = await listSubmissionTable(context, assignmentId);
  if (!rows.some(({ id }) => id === studentId)) throw new NotFoundError('studentId', studentId);
}
