import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const ATTENDANCE_SCREENS = {
  Attendance: { component: AttendanceScreen, notificationKinds: ['attendanceNotice'] },
} satisfies Partial<ScreenDefinitions>;
