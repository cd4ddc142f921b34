import type { Role } from '@kvist/contract/roles';

import type { Attachment } from './attachments';
import type { ScreenRoute } from './navigation';
import type { Resources } from '../i18n/resources';

/** The values of the X-School-Id, X-Role and X-Child-Id headers. */
export interface RequestScope {
  schoolId: string;
  role: Role;
  /** Set in child mode only. */
  childId?: string;
}

/** Each feature declares its kinds by translating them under `draftKinds`. */
export type DraftKind = keyof Resources['draftKinds'];

export interface Draft<Values = Record<string, unknown>> {
  formatVersion: 1;
  /** The id of the record that the draft creates or edits. */
  id: string;
  kind: DraftKind;
  scope: RequestScope;
  /** The screen on which the draft is edited. */
  editorRoute: ScreenRoute;
  /**
   * True when the editor can continue only a draft, not a queued item, as with a composer inside
   * another screen. Edit then takes the item out of the queue first.
   */
  isDequeuedForEdit?: boolean;
  /** True for the version that the user did not choose in a conflict, until it is edited. */
  isUnchosenVersion?: boolean;
  /** True once a request that publishes the record has been queued. */
  mayBePublished?: boolean;
  /** Identifies the draft on the Drafts screen. */
  summary: string;
  values: Values;
  attachments: Attachment[];
  /** The version that the edit started from; null for a new record. */
  baseVersion: number | null;
  /** The record that the edit started from, for an editor that resumes without the cache. */
  baseRecord?: unknown;
  baseMediaIds: string[];
  updatedAt: string;
}

export interface SyncRequest {
  method: 'post' | 'put' | 'patch';
  path: string;
  body: Record<string, unknown>;
}

export interface QueueItem<Values = Record<string, unknown>> extends SyncRequest {
  formatVersion: 1;
  id: string;
  sequence: number;
  /** Items with the same key are sent in sequence, and a failed one holds back the rest. */
  orderingKey: string;
  /** The submitted draft. It holds the item's scope and files, and is what Edit reopens. */
  draft: Draft<Values>;
  uploadedMediaIds: string[];
  /**
   * `queued`: the request has not been sent. `attempted`: it may have been applied.
   * `rejected`: the server refused it. `acknowledged`: the server applied it.
   */
  state: 'queued' | 'attempted' | 'rejected' | 'acknowledged';
  /** The code of the latest error, permanent or transient. */
  errorCode?: string;
}
