import type { Assignment } from '@kvist/contract/assignments';

import type { EditorParams } from './common';

export type AssignmentScreenParams = {
  /**
   * With `assignmentId`, a teacher gets that assignment's submission table. `selectedId` is then a
   * student, or the assignment itself for its instructions.
   */
  Assignments: { selectedId?: string; assignmentId?: string } | undefined;
  AssignmentEditor: EditorParams & {
    copyFromId?: string;
    planValues?: Pick<Assignment, 'planId' | 'groupId' | 'matrixId'>;
  };
  /** `recordId` is the assignment's id: a student has one working copy per assignment. */
  SubmissionEditor: Required<EditorParams>;
  SubmissionRedirect: { selectedId: string };
};
