import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeForm } from './NoticeForm';
import { AttendanceNoticeRow } from '../../components/attendance/AttendanceNoticeRow';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import {
  useAttendanceNoticeQuery,
  useCancelAttendanceNoticeMutation,
} from '../../hooks/attendance';
import { useFeedback } from '../../hooks/feedback';
import { useSelectId } from '../../hooks/navigation';

export function NoticeDetail({ noticeId }: { noticeId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const selectId = useSelectId();
  const query = useAttendanceNoticeQuery(noticeId);
  const cancelMutation = useCancelAttendanceNoticeMutation();
  const notice = query.data;

  async function cancelNotice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('attendance.cancelQuestion'),
      message: t('attendance.cancelWarning'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) cancelMutation.mutate(noticeId, { onSuccess: () => selectId(undefined) });
  }

  return (
    <>
      <DetailHeader
        title={t(notice ? `attendance.kinds.${notice.kind}` : 'attendance.title')}
        subtitle={
          notice?.authorName
            ? t('attendance.reportedBy', { name: notice.authorName })
            : notice?.childName
        }
      />
      <ScrollContent onRefresh={query.refetch}>
        {notice ? (
          <Card>
            <AttendanceNoticeRow notice={notice} />
          </Card>
        ) : (
          <QueryFallback query={query} />
        )}
        {notice?.isCancelled && (
          <Notice icon={CalendarOff} message={t('attendance.noLongerApplies')} />
        )}
        {notice && !notice.isCancelled && (
          <>
            <NoticeForm key={notice.version} kind={notice.kind} notice={notice} />
            <Button
              variant="danger"
              icon={Trash}
              label={t('attendance.cancel')}
              isLoading={cancelMutation.isPending}
              onPress={cancelNotice}
            />
          </>
        )}
      </ScrollContent>
    </>
  );
}
