import type { EditorParams } from './common';

export type DevelopmentTalkScreenParams = {
  DevelopmentTalks: { selectedId?: string; studentId?: string } | undefined;
  DevelopmentTalkEditor: EditorParams & { studentId?: string };
  TalkSummaryEditor: Required<EditorParams>;
  TimeSlots: undefined;
};
