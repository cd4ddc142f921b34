import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceListPane } from './AttendanceListPane';
import { NoticeDetail } from './NoticeDetail';
import { NoticeForm } from './NoticeForm';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SplitView } from '../../components/layout/SplitView';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const { child } = useScope();
  const selectedId = route.params?.selectedId;

  function renderDetail(id: string): ReactElement {
    if (id !== 'absence' && id !== 'pickup') return <NoticeDetail key={id} noticeId={id} />;
    return (
      <>
        <DetailHeader title={t(`attendance.kinds.${id}`)} subtitle={child?.displayName} />
        <ScrollContent>
          <NoticeForm key={id} kind={id} />
        </ScrollContent>
      </>
    );
  }

  return (
    <SplitView
      detail={selectedId && renderDetail(selectedId)}
      placeholder={{
        icon: CalendarX,
        title: t('attendance.select'),
        message: t('attendance.selectHint'),
      }}
    >
      <AttendanceListPane selectedId={selectedId} />
    </SplitView>
  );
}
