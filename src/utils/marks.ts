import { isMarkInMatrix, type Marks } from '@kvist/contract/assessments';
import type { Criterion } from '@kvist/contract/matrices';
import { omit } from 'es-toolkit/object';

/** Sets the mark of `key`, or clears it when it already has that level. */
export function toggleMark(marks: Marks, key: string, levelIndex: number): Marks {
  return marks[key] === levelIndex ? omit(marks, [key]) : { ...marks, [key]: levelIndex };
}

/** Drops the marks of cells that were removed from the matrix while a draft held them. */
export function pickValidMarks(marks: Marks, criteria: Criterion[]): Marks {
  return Object.fromEntries(
    Object.entries(marks).filter(([criterionId, levelIndex]) =>
      isMarkInMatrix(criteria, criterionId, levelIndex)
    )
  );
}
