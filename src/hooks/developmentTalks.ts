import {
  developmentTalkPageSchema,
  developmentTalkSchema,
  type DevelopmentTalk,
  type DevelopmentTalkListItem,
  type DevelopmentTalkUpdate,
} from '@kvist/contract/developmentTalks';
import { logEntryPageSchema, type LogEntry } from '@kvist/contract/learningLog';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  useSendRequest,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { useServices, useUserRuntime } from './runtime';
import { useScope } from './scope';
import { saveDraft } from '../services/sync/drafts';

export const TALKS_PATH = '/development-talks';
const INVALIDATED_PATHS = [TALKS_PATH, '/time-slots', '/feed'];

const calendarSchema = z.string().startsWith('BEGIN:VCALENDAR');

/** Without `studentId`, lists the talks of the active group or child. */
export function useDevelopmentTalksQuery(
  studentId?: string
): ListQueryResult<DevelopmentTalkListItem> {
  const { listParams } = useScope();
  return useApiListQuery({
    path: TALKS_PATH,
    // The list sorts a group's open talks by time, so they must all be on the first page.
    params: { ...(studentId ? { studentId } : listParams), limit: MAX_PAGE_SIZE },
    schema: developmentTalkPageSchema,
  });
}

export function useDevelopmentTalkQuery(id: string): RecordQueryResult<DevelopmentTalk> {
  return useApiQuery({ path: `${TALKS_PATH}/${id}`, schema: developmentTalkSchema });
}

export function useTalkLogEntriesQuery(talkId: string): ListQueryResult<LogEntry> {
  return useApiListQuery({
    path: `${TALKS_PATH}/${talkId}/log-entries`,
    schema: logEntryPageSchema,
  });
}

/** The caller shows `mutation.error`. */
export function useUpdateTalkMutation(
  { id, version }: DevelopmentTalk,
  onSaved?: () => void
): ApiMutation<Omit<DevelopmentTalkUpdate, 'version'>> {
  const { t } = useTranslation();
  const { cache, sync } = useUserRuntime();
  const { showSuccess } = useFeedback();
  const sendRequest = useSendRequest();
  return useMutation({
    mutationFn: update =>
      sendRequest({ method: 'patch', path: `${TALKS_PATH}/${id}`, body: { ...update, version } }),
    // The refetch is awaited, so that the next update sends the current version.
    async onSuccess() {
      // This update leaves the summary alone, so it must not conflict with a draft of it.
      const draft = sync.drafts.findItem(id);
      if (draft?.baseVersion === version)
        await saveDraft(sync, { ...draft, baseVersion: version + 1 });
      await cache.invalidatePaths(INVALIDATED_PATHS);
      showSuccess(t('talks.saved'));
      onSaved?.();
    },
    // After a version conflict, this lets the next attempt succeed.
    onError: () => void cache.invalidatePaths(INVALIDATED_PATHS),
  });
}

export function useDeleteTalkMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${TALKS_PATH}/${id}` }),
    onSuccess: () => showSuccess(t('talks.deleted')),
  });
}

export function useShareTalkCalendarMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showError } = useFeedback();
  const sendRequest = useSendRequest();

  async function shareCalendar(id: string): Promise<void> {
    const text = await sendRequest({
      path: `${TALKS_PATH}/${id}/calendar`,
      schema: calendarSchema,
    });
    await documents.shareTextFile({
      fileName: `${t('talks.talk')}.ics`,
      mime: 'text/calendar',
      text,
    });
  }

  return useMutation({ mutationFn: shareCalendar, onError: (error: Error) => showError(error) });
}
