import type { ClassOverviewRow, MatrixProgress, Progress } from '@kvist/contract/assessments';
import type { Criterion } from '@kvist/contract/matrices';
import { pick, sortBy, uniqBy } from 'es-toolkit';

import { hasSameScale } from './markHistory';
import { listAssessments } from './queries';
import { assessmentAccess } from '../../access/assessments';
import { requireChildAccess, requireGroupAccess } from '../../access/scope';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { getMatrix } from '../matrices/queries';

const TIMELINE_LENGTH = 10;

/** An assessment, with `marks` reduced to those that are still the student's latest. */
interface LatestMarksRow extends MatrixProgress {
  subject: string;
  createdAt: string;
}

function mergeLatestMarks(matrixId: string, rows: LatestMarksRow[]): MatrixProgress {
  const markedCriteria = rows.flatMap(({ criteria, marks }) =>
    criteria
      .map((criterion, index) => ({ criterion, index }))
      .filter(({ criterion }) => criterion.id in marks)
  );
  return {
    matrixId,
    criteria: sortBy(markedCriteria, ['index']).map(({ criterion }) => criterion),
    marks: Object.assign({}, ...rows.map(row => row.marks)),
    previousMarks: Object.assign(
      {},
      ...rows.map(row => pick(row.previousMarks, Object.keys(row.marks)))
    ),
  };
}

export async function getProgress(context: RequestContext, studentId: string): Promise<Progress> {
  requireChildAccess(context.principal, studentId);
  const [rows, timeline] = await Promise.all([
    queryRows<LatestMarksRow>(
      context.db,
      `select matrix_id, subject, criteria, latest_marks as marks, previous_marks, created_at
       from assessments where student_id = :studentId and latest_marks <> '{}' and :readFilter
       order by subject, created_at desc`,
      { studentId, readFilter: assessmentAccess.buildReadFilter(context) }
    ),
    listAssessments(context, { studentId, limit: TIMELINE_LENGTH }),
    recordAuditEvent(context, 'progress.read', studentId),
  ]);
  const subjects = uniqBy(rows, row => row.subject).map(({ subject, createdAt }) => {
    const subjectRows = rows.filter(row => row.subject === subject);
    const matrices = uniqBy(subjectRows, row => row.matrixId).map(({ matrixId }) =>
      mergeLatestMarks(
        matrixId,
        subjectRows.filter(row => row.matrixId === matrixId)
      )
    );
    return { subject, assessedAt: createdAt, matrices };
  });
  return { studentId, subjects, timeline };
}

interface StudentRow extends Omit<ClassOverviewRow, 'marks'> {
  assessments: Pick<MatrixProgress, 'criteria' | 'marks'>[];
}

function listComparableCriterionIds(assessed: Criterion[], current: Criterion[]): string[] {
  return assessed
    .filter(({ id, levels }) =>
      current.some(other => other.id === id && hasSameScale(levels, other.levels))
    )
    .map(({ id }) => id);
}

/** Lists the group's students with their latest marks that still fit the matrix's present criteria. */
export async function listClassOverview(
  context: RequestContext,
  matrixId: string,
  groupId: string
): Promise<ClassOverviewRow[]> {
  requireGroupAccess(context.principal, groupId);
  const matrix = await getMatrix(context, matrixId);
  const [students] = await Promise.all([
    queryRows<StudentRow>(
      context.db,
      `select id, display_name,
         (select coalesce(json_agg(json_build_object('criteria', criteria, 'marks', latest_marks)), '[]')
          from assessments
          where student_id = users.id and matrix_id = :matrixId and latest_marks <> '{}'
         ) as assessments
       from users
       where id in (select user_id from active_child_memberships(:now) where group_id = :groupId)
       order by display_name, id`,
      { matrixId, groupId, now: context.clock.getCurrentTime() }
    ),
    recordAuditEvent(context, 'classOverview.read', groupId),
  ]);
  return students.map(({ assessments, ...student }) => {
    const comparableMarks = assessments.map(({ criteria, marks }) =>
      pick(marks, listComparableCriterionIds(criteria, matrix.criteria))
    );
    return { ...student, marks: Object.assign({}, ...comparableMarks) };
  });
}
