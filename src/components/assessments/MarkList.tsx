import type { MatrixProgress } from '@kvist/contract/assessments';
import type { ReactElement } from 'react';

import { CriterionLevel } from './CriterionLevel';

/** The marked criteria. The parent sets the gap between them. */
export function MarkList({
  criteria,
  marks,
  previousMarks,
}: Omit<MatrixProgress, 'matrixId'>): ReactElement[] {
  return criteria
    .filter(({ id }) => id in marks)
    .map(criterion => (
      <CriterionLevel
        key={criterion.id}
        criterion={criterion}
        levelIndex={marks[criterion.id]}
        previousLevelIndex={previousMarks[criterion.id]}
      />
    ));
}
