import type { DriveItem, DriveProviderName } from '@kvist/contract/drives';
import { MAX_ATTACHMENT_COUNT } from '@kvist/contract/limits';
import type { MediaSource } from '@kvist/contract/media';
import { useEffect, useRef, useState } from 'react';

import type { DraftEditorBase } from './draftEditor';
import { useImportDriveFile } from './drives';
import { useFeedback } from './feedback';
import { useServices, useUserRuntime } from './runtime';
import type { PickedFile } from '../services/device/files';
import { createLocalAttachment, deleteUnusedFiles } from '../services/sync/localFiles';
import type { Attachment } from '../types/attachments';
import { toAttachment } from '../utils/attachments';
import { AppError, getErrorCode } from '../utils/errors';

interface ImportTask {
  file: Pick<PickedFile, 'fileName'>;
  /** Set for a file that the server copies from a cloud drive. */
  driveProvider?: DriveProviderName;
  createAttachment(): Promise<Attachment>;
}

interface ImportFailure extends ImportTask {
  errorCode: string;
}

export interface AttachmentImport {
  failures: ImportFailure[];
  /** True until a picker has delivered. It loads the chosen files after it has closed. */
  isPicking: boolean;
  /** Adds the files to the draft one at a time, in order. A failed file does not stop the rest. */
  importFiles(files: PickedFile[], source: MediaSource): void;
  importPickerResult(result: Promise<PickedFile[]>, source: MediaSource): Promise<void>;
  importDriveFiles(provider: DriveProviderName, files: DriveItem[]): void;
  cancelRemaining(): void;
  retryFailures(): void;
  dismissFailures(): void;
}

export function useAttachmentImport(editor: DraftEditorBase): AttachmentImport {
  const services = useServices();
  const { importTargets, sync } = useUserRuntime();
  const { showError } = useFeedback();
  const importDriveFile = useImportDriveFile();
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const [pickCount, setPickCount] = useState(0);
  const waitingTasks = useRef<ImportTask[]>([]);
  const allPicks = useRef<Promise<unknown>>(Promise.resolve());
  const pickResolvers = useRef<((files: PickedFile[]) => void)[]>([]);
  const lastImport = useRef(Promise.resolve());
  const [mountedEditor] = useState(editor);
  const { recordId, store, fieldFlushers } = editor;

  useEffect(() => {
    /** Includes the picks and imports that start during the wait. */
    async function waitForImports(): Promise<void> {
      const [picks, imports] = [allPicks.current, lastImport.current];
      await Promise.all([picks, imports]);
      if (picks !== allPicks.current || imports !== lastImport.current) await waitForImports();
    }

    fieldFlushers.add(waitForImports);
    const releaseTarget = importTargets.registerEditor(recordId, mountedEditor);
    return () => {
      fieldFlushers.delete(waitForImports);
      void waitForImports().then(releaseTarget);
    };
  }, [fieldFlushers, importTargets, mountedEditor, recordId]);

  async function addAttachment(attachment: Attachment): Promise<void> {
    const latestEditor = importTargets.findLatestEditor(recordId);
    if (latestEditor?.store.getState().isOpen) {
      latestEditor.updateAttachments(attachments => [...attachments, attachment]);
      return;
    }
    showError(new AppError('draft_closed', `The draft for recordId (${recordId}) is closed`));
    await deleteUnusedFiles(sync, [attachment]);
  }

  async function importNextFile(): Promise<void> {
    const task = waitingTasks.current.shift();
    if (!task) return;
    try {
      if (store.getState().attachments.length >= MAX_ATTACHMENT_COUNT) {
        throw new AppError('too_many_attachments', `Exceeds ${MAX_ATTACHMENT_COUNT} attachments`);
      }
      await addAttachment(await task.createAttachment());
    } catch (error) {
      setFailures(previous => [...previous, { ...task, errorCode: getErrorCode(error) }]);
      store.setState({ importError: error });
    }
    store.setState({ preparingCount: waitingTasks.current.length });
  }

  function enqueueTasks(tasks: ImportTask[]): void {
    store.setState(({ preparingCount }) => ({ preparingCount: preparingCount + tasks.length }));
    for (const task of tasks) {
      waitingTasks.current.push(task);
      lastImport.current = lastImport.current.then(importNextFile);
    }
  }

  function importFiles(files: PickedFile[], source: MediaSource): void {
    enqueueTasks(
      files.map(file => ({
        file,
        createAttachment: () => createLocalAttachment(services, file, source),
      }))
    );
  }

  function reportPickerError(error: unknown): void {
    store.setState({ importError: error });
    showError(error);
  }

  return {
    failures,
    isPicking: pickCount > 0,
    importFiles,
    async importPickerResult(result, source) {
      const cancellation = new Promise<PickedFile[]>(resolve =>
        pickResolvers.current.push(resolve)
      );
      const pick = Promise.race([result, cancellation]).then(
        files => importFiles(files, source),
        reportPickerError
      );
      allPicks.current = Promise.all([allPicks.current, pick]);
      setPickCount(count => count + 1);
      await pick;
      setPickCount(count => count - 1);
    },
    importDriveFiles: (driveProvider, files) =>
      enqueueTasks(
        files.map(({ id, name }) => ({
          driveProvider,
          file: { fileName: name },
          createAttachment: () => importDriveFile(driveProvider, id).then(toAttachment),
        }))
      ),
    cancelRemaining() {
      store.setState(({ cancellationCount }) => ({ cancellationCount: cancellationCount + 1 }));
      waitingTasks.current = [];
      for (const resolvePick of pickResolvers.current.splice(0)) resolvePick([]);
    },
    retryFailures() {
      setFailures([]);
      enqueueTasks(failures);
    },
    dismissFailures: () => setFailures([]),
  };
}
