import type { EditorParams, ListParams } from './common';

export type MatrixDetailView = 'matrix' | 'class';

export type AssessmentScreenParams = {
  /** `selectedId` is a subject. */
  Progress: ListParams;
  Students: ListParams;
  Matrices: { selectedId?: string; initialView?: MatrixDetailView } | undefined;
  MatrixEditor: EditorParams & { copyFromId?: string };
  Assessment: { selectedId: string };
  AssessmentEditor: EditorParams & { groupId: string; studentId: string; matrixId: string };
  AssessmentCorrection: Required<EditorParams>;
  ClassAssessmentEditor: EditorParams & { groupId: string; matrixId: string; criterionId: string };
};
