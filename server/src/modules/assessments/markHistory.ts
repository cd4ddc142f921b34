import type { Assessment, Marks } from '@kvist/contract/assessments';
import { isEqual } from 'es-toolkit';

import type { DatabaseContext } from '../../context';

interface MarkHistory {
  previousMarks: Marks;
  /** The marks that no later assessment has replaced. */
  latestMarks: Marks;
}

type HistoryRow = Pick<Assessment, 'id' | 'criteria' | 'marks'> & MarkHistory;

interface LatestMark {
  history: MarkHistory;
  levelIndex: number;
  levels: string[];
}

/** True when levels were at most reworded, so that each level index keeps its meaning. */
export function hasSameScale(assessedLevels: string[], currentLevels: string[]): boolean {
  return (
    assessedLevels.length === currentLevels.length &&
    assessedLevels.every(
      (text, index) => text === currentLevels[index] || !currentLevels.includes(text)
    )
  );
}

/** Returns one history per row. `rows` must be sorted oldest first. */
function deriveMarkHistories(rows: HistoryRow[]): MarkHistory[] {
  const latestByCriterionId = new Map<string, LatestMark>();
  const histories = rows.map(({ criteria, marks }) => {
    const history: MarkHistory = { previousMarks: {}, latestMarks: {} };
    for (const { id, levels } of criteria.filter(criterion => criterion.id in marks)) {
      const previous = latestByCriterionId.get(id);
      if (previous && hasSameScale(previous.levels, levels)) {
        history.previousMarks[id] = previous.levelIndex;
      }
      latestByCriterionId.set(id, { history, levelIndex: marks[id], levels });
    }
    return history;
  });
  for (const [id, { history, levelIndex }] of latestByCriterionId) {
    history.latestMarks[id] = levelIndex;
  }
  return histories;
}

/** Call after every change to an assessment, so that reads need not scan the student's history. */
export async function refreshMarkHistory(
  { db }: DatabaseContext,
  { studentId, matrixId }: Pick<Assessment, 'studentId' | 'matrixId'>
): Promise<void> {
  if (!matrixId) return;
  // Serializes concurrent assessments of one student, so that the later one sees the earlier.
  await db('users').where({ id: studentId }).forNoKeyUpdate().select('id');
  const rows: HistoryRow[] = await db('assessments')
    .where({ studentId, matrixId })
    .orderBy(['createdAt', 'id'])
    .select('id', 'criteria', 'marks', 'previousMarks', 'latestMarks');
  for (const [index, history] of deriveMarkHistories(rows).entries()) {
    const { id, previousMarks, latestMarks } = rows[index];
    if (isEqual(history, { previousMarks, latestMarks })) continue;
    await db('assessments').where({ id }).update(history);
  }
}
