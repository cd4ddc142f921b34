import type { Media } from '@kvist/contract/media';
import { isEqual } from 'es-toolkit/predicate';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useFeedback } from './feedback';
import { useSchemaForm } from './form';
import { useUserRuntime } from './runtime';
import { RequestScopeContext } from './scope';
import { useShareDelivery } from './shares';
import { deleteDraft, findEditableDraft, saveDraft, submitDraft } from '../services/sync/drafts';
import type { Attachment } from '../types/attachments';
import type { ScreenRoute } from '../types/navigation';
import type { Draft, DraftKind, SyncRequest } from '../types/sync';
import { toAttachment } from '../utils/attachments';
import { appendSharedTexts } from '../utils/shares';

interface DraftEditorOptions<Values> {
  recordId: string;
  kind: DraftKind;
  editorRoute: ScreenRoute;
  schema: z.ZodType<Values>;
  /** The server's record, or the defaults of a new one. Local content takes precedence. */
  initial: { values: NoInfer<Values>; media?: Media[]; record?: { version: number } };
  getSummary: (values: Values) => string;
}

interface DraftEditorState {
  attachments: Attachment[];
  /** The number of picked files that are still being resized or copied. */
  preparingCount: number;
  /** The error of the latest picked file that could not be added. */
  importError?: unknown;
  /** How often the user has cancelled the files that were being added. */
  cancellationCount: number;
  saveStatus: 'unchanged' | 'saved' | 'failed';
  /** False once the draft has been submitted or discarded. */
  isOpen: boolean;
}

interface EditorSubmitOptions<Values> extends Partial<
  Pick<Draft, 'kind' | 'editorRoute' | 'isDequeuedForEdit'>
> {
  buildRequest: (draft: Draft<Values>) => SyncRequest;
  orderingKey?: string;
  /** Runs after validation. Returning false leaves the draft open. */
  confirmSubmit?: (draft: Draft<Values>) => Promise<boolean> | boolean;
}

/** The part of an editor that does not depend on the type of its values. */
export interface DraftEditorBase {
  recordId: string;
  store: StoreApi<DraftEditorState>;
  /** Awaited before submitting, by fields whose value arrives asynchronously. */
  fieldFlushers: Set<() => Promise<void>>;
  /** Resolves to false, with the reason shown, when a file failed to be added during the wait. */
  flushFields(): Promise<boolean>;
  updateAttachments(update: (attachments: Attachment[]) => Attachment[]): void;
  /** Stores the draft even if it is unchanged, and makes it the one that reopens after a restart. */
  persistDraft(): Promise<void>;
  discard(): Promise<void>;
}

export interface DraftEditor<Values extends FieldValues> extends DraftEditorBase {
  form: UseFormReturn<Values>;
  /** Validates and queues the draft. Resolves to false, with the reason shown, when it does not. */
  submit(options: EditorSubmitOptions<Values>): Promise<boolean>;
}

/**
 * A form and attachments that are saved on the device on every change, and sent through the sync
 * queue. The component must remount, by `key`, to edit another record.
 */
export function useDraftEditor<Values extends FieldValues>({
  recordId,
  kind,
  editorRoute,
  schema,
  initial,
  getSummary,
}: DraftEditorOptions<Values>): DraftEditor<Values> {
  const { sync, queueRunner, preferencesStore } = useUserRuntime();
  const scope = use(RequestScopeContext)!;
  const { showError } = useFeedback();

  const [storedDraft] = useState(() => sync.drafts.findItem(recordId));
  const [{ content, store, fieldFlushers }] = useState(() => {
    const localDraft = findEditableDraft(sync, recordId) as Draft<Values> | undefined;
    const media = initial.media ?? [];
    const initialContent = localDraft ?? {
      values: initial.values,
      attachments: media.map(toAttachment),
      baseVersion: initial.record?.version ?? null,
      baseRecord: initial.record,
      baseMediaIds: media.map(({ id }) => id),
      mayBePublished: false,
    };
    return {
      content: initialContent,
      fieldFlushers: new Set<() => Promise<void>>(),
      store: createStore<DraftEditorState>(() => ({
        attachments: initialContent.attachments,
        preparingCount: 0,
        cancellationCount: 0,
        saveStatus: storedDraft ? 'saved' : 'unchanged',
        isOpen: true,
      })),
    };
  });
  const isMounted = useRef(false);
  const form = useSchemaForm(schema, content.values);

  function createDraft(values: Values): Draft<Values> {
    return {
      formatVersion: 1,
      baseVersion: content.baseVersion,
      baseRecord: content.baseRecord,
      baseMediaIds: content.baseMediaIds,
      mayBePublished: content.mayBePublished,
      id: recordId,
      kind,
      scope,
      editorRoute,
      summary: getSummary(values).slice(0, 120),
      values,
      attachments: store.getState().attachments,
      updatedAt: new Date().toISOString(),
    };
  }

  function hasInitialContent(): boolean {
    const { attachments } = store.getState();
    return isEqual(form.getValues(), content.values) && isEqual(attachments, content.attachments);
  }

  function isEmptyNewRecord(): boolean {
    const hasAttachments = store.getState().attachments.length > 0;
    return (
      content.baseVersion === null && !hasAttachments && isEqual(form.getValues(), initial.values)
    );
  }

  function isUnchanged(): boolean {
    return storedDraft ? isEmptyNewRecord() : hasInitialContent();
  }

  async function persistDraft(): Promise<void> {
    if (!store.getState().isOpen) return;
    if (isMounted.current && preferencesStore.getState().openDraftId !== recordId) {
      preferencesStore.setState({ openDraftId: recordId });
    }
    try {
      const isUnchosenVersion = storedDraft?.isUnchosenVersion && hasInitialContent();
      await saveDraft(sync, { ...createDraft(form.getValues()), isUnchosenVersion });
      store.setState({ saveStatus: isUnchanged() ? 'unchanged' : 'saved' });
    } catch {
      store.setState({ saveStatus: 'failed' });
    }
  }

  const handleChange = useEffectEvent(persistDraft);
  const handleUnmount = useEffectEvent(() => {
    if (isUnchanged()) void deleteDraft(sync, recordId);
  });
  useEffect(() => {
    isMounted.current = true;
    // A stored draft keeps a queued item's files alive if the item is sent during the edit.
    if (content.attachments.some(attachment => attachment.localFile)) void handleChange();
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => handleChange(),
    });
    return () => {
      isMounted.current = false;
      unsubscribe();
      handleUnmount();
    };
  }, [form, content]);

  useShareDelivery({
    editorRoute,
    getAttachments: () => store.getState().attachments,
    appendTexts(fieldName, texts) {
      const values = form.getValues();
      // Not setValue: until the form has mounted, getValues returns the default values.
      form.reset({ ...values, [fieldName]: appendSharedTexts(values[fieldName], texts) });
    },
    saveAttachments(attachments) {
      store.setState({ attachments });
      return persistDraft();
    },
  });

  function validateValues(): Promise<Values | undefined> {
    return new Promise(resolve => void form.handleSubmit(resolve, () => resolve(undefined))());
  }

  async function flushFields(): Promise<boolean> {
    const previousError = store.getState().importError;
    await Promise.all([...fieldFlushers].map(flushField => flushField()));
    const { importError } = store.getState();
    if (importError !== previousError) showError(importError);
    return importError === previousError;
  }

  async function submit({
    buildRequest,
    orderingKey,
    confirmSubmit,
    ...draftOverrides
  }: EditorSubmitOptions<Values>): Promise<boolean> {
    const { cancellationCount } = store.getState();
    if (!(await flushFields())) return false;
    // The user submitted the draft with the files that they have since cancelled.
    if (store.getState().cancellationCount > cancellationCount) return false;
    const values = await validateValues();
    if (!values) return false;
    const draft = { ...createDraft(values), ...draftOverrides };
    if (confirmSubmit && !(await confirmSubmit(draft))) return false;
    // A second tap on the submit button ends here.
    if (!store.getState().isOpen) return false;
    store.setState({ isOpen: false });
    try {
      await saveDraft(sync, draft);
      await submitDraft(sync, draft, {
        orderingKey,
        buildRequest: baseVersion => buildRequest({ ...draft, baseVersion }),
      });
    } catch (error) {
      store.setState({ isOpen: true });
      showError(error);
      return false;
    }
    void queueRunner.flushSyncQueue();
    return true;
  }

  return {
    recordId,
    form,
    store,
    fieldFlushers,
    flushFields,
    persistDraft,
    submit,
    updateAttachments(update) {
      store.setState(({ attachments }) => ({ attachments: update(attachments) }));
      void persistDraft();
    },
    async discard() {
      store.setState({ isOpen: false });
      await deleteDraft(sync, recordId);
    },
  };
}

export function useEditorAttachments(editor: DraftEditorBase): Attachment[] {
  return useStore(editor.store, state => state.attachments);
}
