import type { ReactElement } from 'react';

import { MatrixSection } from '../../components/assessments/MatrixSection';
import { useActiveStudentId } from '../../hooks/activeStudent';
import { useProgressQuery } from '../../hooks/assessments';

/** A plan's matrix for a student or guardian, with the student's latest marks. */
export function AssessedMatrixSection({ matrixId }: { matrixId: string }): ReactElement {
  const progress = useProgressQuery(useActiveStudentId())
    .data?.subjects.flatMap(subject => subject.matrices)
    .find(matrix => matrix.matrixId === matrixId);
  return <MatrixSection matrixId={matrixId} progress={progress} />;
}
