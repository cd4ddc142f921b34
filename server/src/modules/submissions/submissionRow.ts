import { randomUUID } from 'node:crypto';

import type { Submission } from '@kvist/contract/submissions';
import type { Knex } from 'knex';

import { assignmentAccess } from '../../access/assignments';
import { submissionAccess, submissionVersionAccess } from '../../access/submissions';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { AssignmentStudent } from '../assignments/students';
import { claimRecordId } from '../records/idempotency';

export type SubmissionRow = Pick<
  Submission,
  'id' | 'assignmentId' | 'studentId' | 'state' | 'isReturned' | 'version'
>;

interface NewVersion {
  submissionId: string;
  text: string;
  submittedAt?: Date;
  isOnPaper?: boolean;
}

async function findLockedSubmission(
  transaction: RequestContext,
  filter: Knex.Raw
): Promise<SubmissionRow | undefined> {
  const [row] = await queryRows<SubmissionRow>(
    transaction.db,
    `select id, assignment_id, student_id, state, is_returned, version
     from submissions where :filter and :readFilter for update`,
    { filter, readFilter: submissionAccess.buildReadFilter(transaction) }
  );
  return row;
}

export async function lockSubmission(
  transaction: RequestContext,
  id: string
): Promise<SubmissionRow> {
  const row = await findLockedSubmission(transaction, buildSql(transaction.db, 'id = :id', { id }));
  if (!row) throw new NotFoundError('id', id);
  return row;
}

export function requireState(
  { id, state }: SubmissionRow,
  expectedState: 'draft' | 'submitted'
): void {
  if (state === expectedState) return;
  throw new ConflictError(
    expectedState === 'draft' ? 'already_submitted' : 'not_submitted',
    `submissionId (${id}) has state ${state}; expected ${expectedState}`
  );
}

/** Returns the version's id. Without `submittedAt`, the version is the working copy. */
export async function insertVersion(
  transaction: RequestContext,
  version: NewVersion
): Promise<string> {
  const id = randomUUID();
  await claimRecordId(transaction, submissionVersionAccess.type, id);
  await transaction.db('submissionVersions').insert({ ...version, id });
  return id;
}

/**
 * Inserts a draft at version 0 with an empty working copy. The caller has claimed `id`. Returns
 * false when the student already has a submission.
 */
export async function insertEmptySubmission(
  transaction: RequestContext,
  id: string,
  { assignmentId, studentId }: AssignmentStudent
): Promise<boolean> {
  const { db, clock } = transaction;
  // The lock keeps the assignment from being deleted before this transaction commits.
  const [assignment] = await queryRows<{ groupId: string }>(
    db,
    'select group_id from assignments where id = :assignmentId and :readFilter for share',
    {
      assignmentId,
      readFilter: assignmentAccess.buildReadFilter(transaction),
    }
  );
  if (!assignment) throw new NotFoundError('assignmentId', assignmentId);

  const insertedRows = await db('submissions')
    .insert({
      id,
      assignmentId,
      studentId,
      groupId: assignment.groupId,
      state: 'draft',
      version: 0,
      createdAt: clock.getCurrentTime(),
    })
    .onConflict(['assignmentId', 'studentId'])
    .ignore()
    .returning('id');
  if (insertedRows.length === 0) return false;
  await insertVersion(transaction, { submissionId: id, text: '' });
  return true;
}

export async function lockOrCreateSubmission(
  transaction: RequestContext,
  student: AssignmentStudent
): Promise<SubmissionRow> {
  const filter = buildSql(
    transaction.db,
    'assignment_id = :assignmentId and student_id = :studentId',
    { ...student }
  );
  const existingRow = await findLockedSubmission(transaction, filter);
  if (existingRow) return existingRow;

  const id = randomUUID();
  await claimRecordId(transaction, submissionAccess.type, id);
  await insertEmptySubmission(transaction, id, student);
  // Selected by student, not by `id`: a concurrent request may have inserted its own row first.
  const row = await findLockedSubmission(transaction, filter);
  if (!row) throw new NotFoundError('assignmentId', student.assignmentId);
  return row;
}
