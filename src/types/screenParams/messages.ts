import type { EditorParams } from './common';

export type MessageScreenParams = {
  /** `selectedId` is a thread's id unless `isBroadcast` is set. */
  Messages: { selectedId?: string; isBroadcast?: boolean } | undefined;
  ThreadEditor: EditorParams;
  BroadcastEditor: EditorParams;
};
