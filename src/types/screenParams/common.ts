/** A list's selected item. It is a route param at every width, so rotation keeps it. */
export type ListParams = { selectedId?: string } | undefined;

/** Without `recordId` an editor creates a record. With it, it continues a draft or edits a record. */
export interface EditorParams {
  recordId?: string;
}

export type RecordKind =
  'blog' | 'log' | 'plan' | 'assignment' | 'homework' | 'weeklyLetter' | 'thread' | 'broadcast';

/** The selection of a list that holds several kinds of record. */
export type RecordListParams = { selectedId?: string; selectedKind?: RecordKind };
