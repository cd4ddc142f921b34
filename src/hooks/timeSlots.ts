import type { ScopeQuery } from '@kvist/contract/common';
import { timeSlotPageSchema, type TimeSlot, type TimeSlotBatch } from '@kvist/contract/timeSlots';
import { useTranslation } from 'react-i18next';

import { useApiListQuery, useApiMutation, type ApiMutation, type ListQueryResult } from './api';
import { TALKS_PATH } from './developmentTalks';
import { useFeedback } from './feedback';

const TIME_SLOTS_PATH = '/time-slots';

export function useTimeSlotsQuery(params: ScopeQuery): ListQueryResult<TimeSlot> {
  return useApiListQuery({ path: TIME_SLOTS_PATH, params, schema: timeSlotPageSchema });
}

export function useCreateTimeSlotsMutation(): ApiMutation<TimeSlotBatch> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: body => ({ method: 'post', path: `${TIME_SLOTS_PATH}/batch`, body }),
    showsErrorToast: false,
    onSuccess: () => showSuccess(t('timeSlots.offered')),
  });
}

export function useDeleteTimeSlotMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${TIME_SLOTS_PATH}/${id}` }),
    onSuccess: () => showSuccess(t('timeSlots.removed')),
  });
}

export function useBookTimeSlotMutation(talkId: string): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: timeSlotId => ({
      method: 'put',
      path: `${TALKS_PATH}/${talkId}/booking`,
      body: { timeSlotId },
    }),
    showsErrorToast: false,
    onSuccess: () => showSuccess(t('timeSlots.booked')),
  });
}

/** Returns a function that asks for confirmation and then cancels a time slot's booking. */
export function useCancelBooking(): (timeSlotId: string) => Promise<void> {
  const { t } = useTranslation();
  const { showSuccess, confirm } = useFeedback();
  const mutation = useApiMutation<string>({
    buildRequest: id => ({ method: 'delete', path: `${TIME_SLOTS_PATH}/${id}/booking` }),
    onSuccess: () => showSuccess(t('timeSlots.cancelled')),
  });
  return async timeSlotId => {
    const isConfirmed = await confirm({
      title: t('timeSlots.cancelQuestion'),
      message: t('timeSlots.cancelWarning'),
      confirmLabel: t('timeSlots.cancel'),
      cancelLabel: t('timeSlots.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(timeSlotId);
  };
}
