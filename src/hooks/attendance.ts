import {
  attendanceChildPageSchema,
  attendanceNoticePageSchema,
  attendanceNoticeSchema,
  type AttendanceChild,
  type AttendanceNotice,
  type AttendanceNoticeForm,
} from '@kvist/contract/attendance';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useListedRecordQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { useScope } from './scope';
import { buildRecordRequest } from '../services/sync/drafts';

const NOTICES_PATH = '/attendance-notices';
export const ATTENDANCE_PATHS = [NOTICES_PATH, '/feed'];

/** Today's and later notices, by start date. */
export function useAttendanceNoticesQuery(): ListQueryResult<AttendanceNotice> {
  const { child } = useScope();
  return useApiListQuery({
    path: NOTICES_PATH,
    params: { childId: child?.id, limit: MAX_PAGE_SIZE },
    schema: attendanceNoticePageSchema,
  });
}

export function useAttendanceNoticeQuery(id: string): RecordQueryResult<AttendanceNotice> {
  return useListedRecordQuery({ collectionPath: NOTICES_PATH, id, schema: attendanceNoticeSchema });
}

export function useAttendanceChildrenQuery(query: string): ListQueryResult<AttendanceChild> {
  return useApiListQuery({
    path: '/attendance-children',
    params: { query },
    schema: attendanceChildPageSchema,
  });
}

/** Creates a notice, or edits `notice`. It is never queued: the sender must know that it arrived. */
export function useSaveAttendanceNoticeMutation(
  notice?: AttendanceNotice
): ApiMutation<AttendanceNoticeForm, AttendanceNotice> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const unconfirmedAttempt = useRef<{ id: string; values: AttendanceNoticeForm }>(undefined);

  // A retry with the same values reuses the id, so a lost response creates no second notice.
  function getNewId(values: AttendanceNoticeForm): string {
    if (!unconfirmedAttempt.current || !isEqual(unconfirmedAttempt.current.values, values)) {
      unconfirmedAttempt.current = { id: randomUUID(), values };
    }
    return unconfirmedAttempt.current.id;
  }

  return useApiMutation({
    buildRequest: values => ({
      ...buildRecordRequest(
        NOTICES_PATH,
        { ...values, id: notice?.id ?? getNewId(values) },
        notice?.version ?? null
      ),
      schema: attendanceNoticeSchema,
    }),
    invalidatedPaths: ATTENDANCE_PATHS,
    onSuccess({ kind }) {
      unconfirmedAttempt.current = undefined;
      showSuccess(t(`attendance.saved.${kind}`));
    },
  });
}

export function useCancelAttendanceNoticeMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${NOTICES_PATH}/${id}` }),
    invalidatedPaths: ATTENDANCE_PATHS,
    onSuccess: () => showSuccess(t('attendance.cancelled')),
  });
}
