import {
  logPageSchema,
  logEntrySchema,
  logOverviewSchema,
  type LogEntry,
  type LogFilter,
  type LogOverview,
} from '@kvist/contract/learningLog';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiPagesQuery,
  useApiMutation,
  useApiQuery,
  useListedRecordQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedQuery } from './feed';
import { useFeedback } from './feedback';
import { useScope } from './scope';

export const LOG_ENTRIES_PATH = '/log-entries';

/** Reads the log of `ownerUserId`, or the logs of `groupId`, newest entry first. */
export function useLogEntriesQuery(
  params: LogFilter & { ownerUserId?: string; groupId?: string }
): ListQueryResult<LogEntry> {
  return useApiListQuery({ path: LOG_ENTRIES_PATH, params, schema: logPageSchema });
}

/** Shares its request with the unfiltered timeline. */
export function useLogEntryCount(ownerUserId: string): number | undefined {
  return useApiPagesQuery(
    { path: LOG_ENTRIES_PATH, params: { ownerUserId }, schema: logPageSchema },
    ({ pages }) => pages[0].entryCount
  ).data;
}

export function useLogEntryQuery(id: string, enabled: boolean = true): RecordQueryResult<LogEntry> {
  const otherItems = useFeedQuery().data?.logEntries;
  return useListedRecordQuery({
    collectionPath: LOG_ENTRIES_PATH,
    id,
    schema: logEntrySchema,
    enabled,
    otherItems,
  });
}

/** The active group's overview. `month` is the chart's last month; the current one by default. */
export function useLogOverviewQuery(month?: string): RecordQueryResult<LogOverview> {
  const { group } = useScope();
  return useApiQuery({
    path: '/log-overview',
    params: { groupId: group?.id, month },
    schema: logOverviewSchema,
    enabled: group !== undefined,
  });
}

/** Sends the version that the user has looked at, so that a newer photo is not approved unseen. */
export function useApproveLogEntryMutation(): ApiMutation<LogEntry> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: ({ id, version }) => ({
      method: 'patch',
      path: `${LOG_ENTRIES_PATH}/${id}`,
      body: { version, isApproved: true },
    }),
    onSuccess: () => showSuccess(t('learningLog.approval.approved')),
  });
}
