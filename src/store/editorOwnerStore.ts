import { createStore, type StoreApi } from 'zustand';

/** Maps a draft's key to the id of the `ExclusiveEditor` that may edit it. */
export type EditorOwners = Record<string, string | undefined>;

export function createEditorOwnerStore(): StoreApi<EditorOwners> {
  return createStore<EditorOwners>(() => ({}));
}
