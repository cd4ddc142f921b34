import { MAX_TALK_ANSWER_LENGTH } from '@kvist/contract/developmentTalks';
import { debounce } from 'es-toolkit/function';
import { use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { TALKS_PATH } from '../../hooks/developmentTalks';
import { useUserRuntime } from '../../hooks/runtime';
import { RequestScopeContext } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { saveDraft, submitDraft } from '../../services/sync/drafts';
import type { Draft, QueueItem } from '../../types/sync';

const SEND_DELAY_MS = 1000;

type AnswerValues = { text: string };

interface AnswerDraft {
  /** The newest text on the device, until the server's copy of the talk has it. */
  localText: string | undefined;
  /** The queue item whose state is the answer's. */
  queueItem: QueueItem<AnswerValues> | undefined;
  /** Rejects when the device cannot store the text. */
  saveText(text: string): Promise<void>;
}

/**
 * Queues an answer on every change, so that it is sent even if the app is closed, and runs the
 * queue when the typing pauses.
 */
export function useAnswerDraft(talkId: string, questionId: string): AnswerDraft {
  const { sync, queueRunner, cache } = useUserRuntime();
  const scope = use(RequestScopeContext)!;
  const id = `${talkId}_${questionId}`;
  const pendingRecord = usePendingRecords<AnswerValues>('talkAnswer').find(
    record => record.id === id
  );
  const storedDraft = useStore(sync.drafts.store, state =>
    state.items.find(draft => draft.id === id)
  ) as Draft<AnswerValues> | undefined;
  const scheduleFlush = useMemo(
    () => debounce(queueRunner.flushSyncQueue, SEND_DELAY_MS),
    [queueRunner]
  );
  const isRejected = pendingRecord?.nextItem.state === 'rejected';

  // A rejection means that the loaded talk is stale, usually because it has been held since.
  useEffect(() => {
    if (isRejected) void cache.invalidatePaths([TALKS_PATH]);
  }, [isRejected, cache]);

  async function saveText(text: string): Promise<void> {
    const draft: Draft<AnswerValues> = {
      formatVersion: 1,
      id,
      kind: 'talkAnswer',
      scope,
      editorRoute: { name: 'DevelopmentTalks', params: { selectedId: talkId } },
      // The whole text, so that Drafts still shows it if staff remove the question or the talk.
      summary: text,
      values: { text },
      attachments: [],
      baseVersion: null,
      baseMediaIds: [],
      updatedAt: new Date().toISOString(),
    };
    if (text.length > MAX_TALK_ANSWER_LENGTH) return saveDraft(sync, draft);
    const path = `${TALKS_PATH}/${talkId}/answers/${questionId}`;
    await submitDraft(sync, draft, {
      buildRequest: () => ({ method: 'put', path, body: { text } }),
    });
    scheduleFlush();
  }

  return {
    localText: (storedDraft ?? pendingRecord?.draft)?.values.text,
    queueItem: pendingRecord?.nextItem,
    saveText,
  };
}
