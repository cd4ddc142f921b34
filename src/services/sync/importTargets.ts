import type { Attachment } from '../../types/attachments';

interface ImportTarget {
  store: { getState(): { isOpen: boolean } };
  updateAttachments(update: (attachments: Attachment[]) => Attachment[]): void;
}

/**
 * An import can outlast its editor. Its files go to the draft's latest editor, since an earlier one
 * would overwrite the draft with stale content.
 */
export interface ImportTargets {
  /** Returns a function to call once the editor has unmounted and its imports have ended. */
  registerEditor(recordId: string, editor: ImportTarget): () => void;
  findLatestEditor(recordId: string): ImportTarget | undefined;
}

export function createImportTargets(): ImportTargets {
  const entries = new Map<string, { latestEditor: ImportTarget; referenceCount: number }>();
  return {
    registerEditor(recordId, editor) {
      const entry = entries.get(recordId) ?? { latestEditor: editor, referenceCount: 0 };
      entry.latestEditor = editor;
      entry.referenceCount += 1;
      entries.set(recordId, entry);
      return () => {
        entry.referenceCount -= 1;
        if (entry.referenceCount === 0) entries.delete(recordId);
      };
    },
    findLatestEditor: recordId => entries.get(recordId)?.latestEditor,
  };
}
