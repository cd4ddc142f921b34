import type { Attachment } from './attachments';
import type { ScreenRoute } from './navigation';

/** Exactly one of the fields is set. */
export interface SharedContent {
  attachment?: Attachment;
  text?: string;
  rejectedFile?: { fileName: string; errorCode: string };
}

/** One file, text or link from another app, which is not yet in a draft. */
export interface SharedItem extends SharedContent {
  formatVersion: 1;
  id: string;
  sequence: number;
  /** The first user who was shown the item. Nobody else is offered it. */
  userId: string | null;
}

/** The editor that the user has chosen for their shared items. */
export interface ShareTarget {
  /** Equals the `editorRoute` that the editor passes to `useDraftEditor`. */
  editorRoute: ScreenRoute;
  /** The form field, plain or rich text, that shared text is appended to. */
  textFieldName: 'body' | 'text';
  /** Set when the editor creates a record, and so has nothing to load. */
  newRecordId?: string;
}
