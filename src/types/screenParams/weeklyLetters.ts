import type { EditorParams, ListParams } from './common';

export type WeeklyLetterScreenParams = {
  WeeklyLetters: ListParams;
  WeeklyLetterEditor: EditorParams;
};
