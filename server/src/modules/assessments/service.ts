import { randomUUID } from 'node:crypto';

import {
  hasFeedback,
  isMarkInMatrix,
  type Assessment,
  type AssessmentBatchCreate,
  type AssessmentCreate,
  type AssessmentUpdate,
} from '@kvist/contract/assessments';
import type { Matrix } from '@kvist/contract/matrices';

import { refreshMarkHistory } from './markHistory';
import { assessmentCreated } from './notifications';
import { getAssessment, listBatchAssessments } from './queries';
import { assessmentAccess, requireAssessableSchool } from '../../access/assessments';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireChildAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { getMatrix } from '../matrices/queries';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';

type AssessmentContent = Pick<Assessment, 'criteria' | 'marks' | 'comment' | 'submissionId'>;

type NewAssessment = AssessmentContent &
  Pick<Assessment, 'id' | 'studentId' | 'matrixId' | 'subject' | 'title' | 'isFormative'> & {
    batchId?: string;
  };

function requireValidContent(content: AssessmentContent): void {
  for (const [criterionId, levelIndex] of Object.entries(content.marks)) {
    if (isMarkInMatrix(content.criteria, criterionId, levelIndex)) continue;
    throw new ValidationError(
      {
        marks: `criterionId (${criterionId}) with levelIndex (${levelIndex}) is not in the matrix`,
      },
      'mark_outside_matrix'
    );
  }
  if (!content.submissionId && !hasFeedback(content)) {
    throw new ValidationError({ marks: 'Expected a mark or a comment' }, 'empty_assessment');
  }
}

/** A mark is a level index, so it could name another level in a later version of the matrix. */
export async function getMarkedMatrix(
  context: RequestContext,
  matrixId: string,
  matrixVersion: number | undefined
): Promise<Matrix> {
  const matrix = await getMatrix(context, matrixId);
  if (matrixVersion === undefined || matrixVersion === matrix.version) return matrix;
  throw new ConflictError(
    'matrix_changed',
    `matrixVersion (${matrixVersion}) differs from the stored version (${matrix.version})`
  );
}

/** The caller has claimed `assessment.id` and checked access to the student. */
export async function insertAssessment(
  transaction: RequestContext,
  assessment: NewAssessment
): Promise<void> {
  const { db, clock, principal } = transaction;
  requireAssessableSchool(principal);
  requireValidContent(assessment);
  await db('assessments').insert({
    ...assessment,
    criteria: JSON.stringify(assessment.criteria),
    schoolId: principal.schoolId,
    authorId: principal.userId,
    createdAt: clock.getCurrentTime(),
  });
  await refreshMarkHistory(transaction, assessment);
  await enqueueNotification(transaction, assessmentCreated, assessment.id);
  await recordAuditEvent(transaction, 'assessment.create', assessment.id);
}

export function createAssessment(
  context: RequestContext,
  { matrixVersion, ...input }: AssessmentCreate
): Promise<CreateResult<Assessment>> {
  requireAssessableSchool(context.principal);
  requireChildAccess(context.principal, input.studentId);
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, assessmentAccess.type, input.id);
    if (isNew) {
      const { subject, title, criteria } = await getMarkedMatrix(
        transaction,
        input.matrixId,
        matrixVersion
      );
      await insertAssessment(transaction, {
        ...input,
        subject,
        title,
        criteria,
        submissionId: null,
      });
    }
    return { record: await getAssessment(transaction, input.id), isNew };
  });
}

async function insertAssessmentBatch(
  transaction: RequestContext,
  input: AssessmentBatchCreate
): Promise<void> {
  const { id: batchId, matrixId, matrixVersion, criterionId, levelIndexes } = input;
  // Sorted, so that concurrent batches lock their students in the same order.
  const studentIds = Object.keys(levelIndexes).sort();
  if (studentIds.length === 0) {
    throw new ValidationError(
      { levelIndexes: 'Expected at least one student' },
      'empty_assessment'
    );
  }
  const { subject, title, criteria } = await getMarkedMatrix(transaction, matrixId, matrixVersion);
  const sharedFields = {
    batchId,
    matrixId,
    subject,
    title,
    criteria,
    comment: '',
    isFormative: true,
  };
  for (const studentId of studentIds) {
    requireChildAccess(transaction.principal, studentId);
    const id = randomUUID();
    const marks = { [criterionId]: levelIndexes[studentId] };
    await claimRecordId(transaction, assessmentAccess.type, id);
    await insertAssessment(transaction, {
      ...sharedFields,
      id,
      studentId,
      marks,
      submissionId: null,
    });
  }
}

/** Assesses one criterion for several students, with one assessment each. */
export function createAssessmentBatch(
  context: RequestContext,
  input: AssessmentBatchCreate
): Promise<CreateResult<Assessment[]>> {
  requireAssessableSchool(context.principal);
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, 'assessmentBatch', input.id);
    if (isNew) await insertAssessmentBatch(transaction, input);
    return { record: await listBatchAssessments(transaction, input.id), isNew };
  });
}

/** Corrects an assessment against the criteria that it was made with. */
export function updateAssessment(
  context: RequestContext,
  id: string,
  update: AssessmentUpdate
): Promise<Assessment> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const row = await lockEditableRecord<Assessment>(transaction, assessmentAccess, id);
    if (await claimRecordVersion(transaction, row, update)) {
      requireValidContent({ ...row, ...update });
      await db('assessments')
        .where({ id })
        .update({ ...update, version: row.version + 1, editedAt: clock.getCurrentTime() });
      await refreshMarkHistory(transaction, row);
      await recordAuditEvent(transaction, 'assessment.update', id);
    }
    return getAssessment(transaction, id);
  });
}

export function deleteAssessment(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<Assessment>(transaction, assessmentAccess, id);
    if (row.submissionId) {
      throw new ConflictError(
        'assessment_has_submission',
        `id (${id}) assesses submissionId (${row.submissionId}) and can only be corrected`
      );
    }
    // The row in `records` stays, so that a delayed retry of the POST cannot recreate the assessment.
    await transaction.db('assessments').where({ id }).delete();
    await refreshMarkHistory(transaction, row);
    await recordAuditEvent(transaction, 'assessment.delete', id);
  });
}
