import {
  broadcastPageSchema,
  broadcastSchema,
  reminderResultSchema,
  type Broadcast,
  type BroadcastSummary,
  type ReminderResult,
} from '@kvist/contract/messages';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { BROADCASTS_PATH, MESSAGE_PATHS } from './messages';

export function useBroadcastsQuery(): ListQueryResult<BroadcastSummary> {
  return useApiListQuery({ path: BROADCASTS_PATH, schema: broadcastPageSchema });
}

export function useBroadcastQuery(id: string): RecordQueryResult<Broadcast> {
  return useApiQuery({ path: `${BROADCASTS_PATH}/${id}`, schema: broadcastSchema });
}

export function useRemindRecipientsMutation(): ApiMutation<string, ReminderResult> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({
      method: 'post',
      path: `${BROADCASTS_PATH}/${id}/remind`,
      schema: reminderResultSchema,
    }),
    invalidatedPaths: [BROADCASTS_PATH],
    onSuccess: ({ remindedCount: count }) =>
      showSuccess(
        count > 0 ? t('broadcasts.reminded', { count }) : t('broadcasts.alreadyReminded')
      ),
  });
}

export function useWithdrawBroadcastMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${BROADCASTS_PATH}/${id}` }),
    invalidatedPaths: MESSAGE_PATHS,
    onSuccess: () => showSuccess(t('broadcasts.withdrawn')),
  });
}
