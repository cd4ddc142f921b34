import {
  planActivityFormSchema,
  type PlanActivity,
  type PlanActivityForm,
} from '@kvist/contract/planActivities';
import { partition } from 'es-toolkit/array';
import { use } from 'react';

import { useFeedback } from './feedback';
import { useOpenScreen } from './navigation';
import { ACTIVITIES_PATH } from './planItems';
import { useUserRuntime } from './runtime';
import { RequestScopeContext } from './scope';
import { usePendingRecords, type PendingRecord } from './syncQueue';
import { buildRecordRequest, findEditableDraft, submitDraft } from '../services/sync/drafts';
import { listRecordItems } from '../services/sync/syncContext';
import type { Draft } from '../types/sync';

/** Applies the queued edits to `activities`. `pending` holds the records that have no row, or failed. */
export function useQueuedActivities(activities: PlanActivity[] = []): {
  items: PlanActivity[];
  pending: PendingRecord<PlanActivityForm>[];
} {
  const [pending, edits] = partition(
    usePendingRecords<PlanActivityForm>('planActivity'),
    ({ id, nextItem }) => nextItem.state === 'rejected' || !activities.some(item => item.id === id)
  );
  const items = activities
    .filter(activity => !pending.some(({ id }) => id === activity.id))
    .map(activity => ({
      ...activity,
      ...edits.find(({ id }) => id === activity.id)?.draft.values,
    }));
  return { items, pending };
}

/** Returns a function that queues the opposite done mark, as the activity's editor would. */
export function useToggleActivity(): (activity: PlanActivity) => Promise<void> {
  const { sync, queueRunner } = useUserRuntime();
  const scope = use(RequestScopeContext)!;
  const openScreen = useOpenScreen();
  const { showError } = useFeedback();

  return async activity => {
    const { id, planId, groupId } = activity;
    const params = { recordId: id, planId, groupId };
    // Queueing would also send the changes that the user has not saved.
    if (sync.drafts.findItem(id)) return openScreen('PlanActivityEditor', params);
    const draft: Omit<Draft, 'updatedAt'> = findEditableDraft(sync, id) ?? {
      formatVersion: 1,
      id,
      kind: 'planActivity',
      scope,
      editorRoute: { name: 'PlanActivityEditor', params },
      summary: activity.title,
      values: planActivityFormSchema.parse(activity),
      attachments: [],
      baseVersion: activity.version,
      baseRecord: activity,
      baseMediaIds: [],
    };
    const values = { ...draft.values, isDone: !draft.values.isDone };
    const unsentItem = listRecordItems(sync, id)
      .filter(item => item.state !== 'acknowledged')
      .pop();
    const fields = { ...unsentItem?.body, id, isDone: values.isDone };
    await submitDraft(
      sync,
      { ...draft, values, updatedAt: new Date().toISOString() },
      { buildRequest: version => buildRecordRequest(ACTIVITIES_PATH, fields, version) }
    ).then(queueRunner.flushSyncQueue, showError);
  };
}
