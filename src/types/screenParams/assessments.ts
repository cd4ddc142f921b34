import type { EditorParams, ListParams } from './common';

export type AssessmentScreenParams = {
  /** `selectedId` is a subject. */
  Progress: ListParams;
  Students: ListParams;
  Matrices: ListParams;
  MatrixEditor: EditorParams & { copyFromId?: string };
  Assessment: { selectedId: string };
  AssessmentEditor: EditorParams & { groupId: string; studentId: string; matrixId: string };
  AssessmentCorrection: Required<EditorParams>;
  ClassAssessmentEditor: EditorParams & { groupId: string; matrixId: string; criterionId: string };
};
