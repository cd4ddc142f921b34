import type { DriveProviderName } from '@kvist/contract/drives';
import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAttachmentImport, type AttachmentImport } from './attachmentImport';
import type { DraftEditorBase } from './draftEditor';
import { useFeedback } from './feedback';
import { useServices, useUserRuntime } from './runtime';
import type { PickedFile } from '../services/device/files';
import type { Attachment } from '../types/attachments';
import { AppError } from '../utils/errors';

type PickerOverlay = 'sources' | 'camera' | 'unassignedMedia' | DriveProviderName | null;

export interface AttachmentPicker extends AttachmentImport {
  editor: DraftEditorBase;
  overlay: PickerOverlay;
  deniedPermission: 'camera' | 'library' | null;
  /** How many more attachments the record can take. */
  remainingCount: number;
  setOverlay(overlay: PickerOverlay): void;
  openSources(): void;
  openCamera(): Promise<void>;
  pickPhotos(): Promise<void>;
  pickDocuments(): Promise<void>;
  addAttachments(attachments: Attachment[]): void;
}

/** The state behind `AttachmentSheet`: every source of attachments, for every editor. */
export function useAttachmentPicker(editor: DraftEditorBase): AttachmentPicker {
  const { camera, pickers } = useServices();
  const { preferencesStore } = useUserRuntime();
  const { showError } = useFeedback();
  const attachmentImport = useAttachmentImport(editor);
  const [overlay, setOverlay] = useState<PickerOverlay>(null);
  const [deniedPermission, setDeniedPermission] =
    useState<AttachmentPicker['deniedPermission']>(null);
  const [wasInterrupted] = useState(
    () => preferencesStore.getState().openDraftId === editor.recordId
  );
  const remainingCount = useStore(
    editor.store,
    state => MAX_ATTACHMENT_COUNT - state.attachments.length - state.preparingCount
  );

  async function importFromPicker(
    pickFiles: () => Promise<PickedFile[]>,
    source: 'gallery' | 'file'
  ): Promise<void> {
    // Android can kill the app while a picker is open. A stored draft reopens afterwards.
    await editor.persistDraft();
    await attachmentImport.importPickerResult(pickFiles(), source);
  }

  const importPendingPhotos = useEffectEvent(() =>
    importFromPicker(pickers.listPendingPhotos, 'gallery')
  );
  useEffect(() => {
    if (wasInterrupted) void importPendingPhotos();
  }, [wasInterrupted]);

  function checkCapacity(): boolean {
    if (remainingCount > 0) return true;
    showError(new AppError('too_many_attachments', `Exceeds ${MAX_ATTACHMENT_COUNT} attachments`));
    return false;
  }

  return {
    ...attachmentImport,
    editor,
    overlay,
    deniedPermission,
    remainingCount,
    setOverlay,
    openSources() {
      if (checkCapacity()) setOverlay('sources');
    },
    async openCamera() {
      if (!checkCapacity()) return;
      const isGranted = await camera.requestPermission();
      setDeniedPermission(isGranted ? null : 'camera');
      setOverlay(isGranted ? 'camera' : 'sources');
    },
    async pickPhotos() {
      if (await pickers.requestLibraryPermission()) {
        return importFromPicker(() => pickers.pickPhotos(remainingCount), 'gallery');
      }
      setDeniedPermission('library');
      setOverlay('sources');
    },
    pickDocuments: () => importFromPicker(pickers.pickDocuments, 'file'),
    addAttachments: added =>
      editor.updateAttachments(attachments => uniqBy([...attachments, ...added], ({ id }) => id)),
  };
}
