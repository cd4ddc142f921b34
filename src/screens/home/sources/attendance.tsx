import CalendarX from 'lucide-react-native/icons/calendar-x';

import { TodaySection } from '../../../components/attendance/TodaySection';
import type { HomeSource } from '../homeSource';

export const attendanceHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.role === 'student'
      ? []
      : [
          {
            title: t('attendance.kinds.absence'),
            icon: CalendarX,
            tone: 'warning',
            route: { name: 'Attendance' },
          },
        ],

  listSections: (_context, feed) => [
    <TodaySection key="attendance" notices={feed.todayAttendanceNotices} />,
  ],
};
