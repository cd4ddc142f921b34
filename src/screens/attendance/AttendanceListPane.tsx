import type { AttendanceNotice } from '@kvist/contract/attendance';
import { toSchoolDate } from '@kvist/contract/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceActions } from './AttendanceActions';
import { AttendanceNoticeRow } from '../../components/attendance/AttendanceNoticeRow';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { Card } from '../../components/ui/Card';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import { useAttendanceNoticesQuery } from '../../hooks/attendance';
import { useFeedQuery } from '../../hooks/feed';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { listTodayNotices } from '../../utils/attendance';

export function AttendanceListPane({ selectedId }: { selectedId?: string }): ReactElement {
  const { t } = useTranslation();
  const { child, group } = useScope();
  const selectId = useSelectId();
  const query = useAttendanceNoticesQuery();
  const { data: feed } = useFeedQuery();
  const today = toSchoolDate(new Date());
  // Offline, Home's copy is the newer one: it stays current while this screen is closed.
  const notices = query.isPaused && feed ? feed.todayAttendanceNotices : query.data;
  const todayNotices = listTodayNotices(notices ?? [], today, group?.name);
  const laterNotices = query.data?.filter(notice => notice.startDate > today) ?? [];

  function renderNotice(notice: AttendanceNotice): ReactElement {
    const isSelected = notice.id === selectedId;
    const card = (
      <Card isSelected={isSelected}>
        <AttendanceNoticeRow
          notice={notice}
          isSelected={isSelected}
          onPress={() => selectId(notice.id)}
        />
      </Card>
    );
    if (notice === todayNotices[0]) return <Section title={t('common.today')}>{card}</Section>;
    if (notice === laterNotices[0])
      return <Section title={t('attendance.upcoming')}>{card}</Section>;
    return card;
  }

  return (
    <>
      <ScreenHeader title={t('attendance.title')} />
      <ChildSwitcher />
      <QueryList
        query={query}
        items={[...todayNotices, ...laterNotices]}
        renderItem={renderNotice}
        header={
          <AttendanceActions
            key={child?.id}
            isAbsentToday={todayNotices.some(({ kind }) => kind === 'absence')}
          />
        }
        emptyState={{
          icon: CalendarCheck,
          tone: 'success',
          title: t('attendance.empty'),
          message: t('attendance.emptyHint'),
        }}
      />
    </>
  );
}
