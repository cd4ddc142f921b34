import type { EditorParams } from './common';

export type HomeworkScreenParams = {
  /** `selectedId` is a record of `section`, which is `homework` by default. */
  HomeworkAndLetters: { selectedId?: string; section?: 'homework' | 'letters' } | undefined;
  HomeworkEditor: EditorParams;
};
