import { randomUUID } from 'node:crypto';

import { attendanceNoticeCreateSchema } from '@kvist/contract/attendance';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import type { Dependencies } from '@kvist/server/context';
import { createAttendanceNotice } from '@kvist/server/modules/attendance/service';

import { createDemoContext, getDemoUserId } from './demoContext';

/** `dayOffsets` holds the first and last day, counted from today. */
const DEMO_NOTICES = [
  { username: 'henrik.sjogren', child: 'otto', kind: 'absence', dayOffsets: [0, 0] },
  { username: 'malin.holm', child: 'vera', kind: 'absence', dayOffsets: [0, 1] },
  { username: 'petra.novak', child: 'mira', kind: 'absence', dayOffsets: [7, 11] },
  { username: 'fredrik.dahl', child: 'alice', kind: 'absence', dayOffsets: [0, 0] },
  {
    username: 'maria.berg',
    child: 'elsa',
    kind: 'pickup',
    dayOffsets: [0, 0],
    pickupName: 'Mormor Inga',
    pickupTime: '15:00',
  },
];

export async function seedAttendance(dependencies: Dependencies): Promise<void> {
  const today = toSchoolDate(dependencies.clock.getCurrentTime());
  for (const { username, child, dayOffsets, ...fields } of DEMO_NOTICES) {
    const context = await createDemoContext(dependencies, { username, daysAgo: 0, time: '07:10' });
    const [startDate, endDate] = dayOffsets.map(offset => addDaysToDate(today, offset));
    const childId = await getDemoUserId(dependencies, child);
    const input = { ...fields, id: randomUUID(), childId, startDate, endDate };
    await createAttendanceNotice(context, attendanceNoticeCreateSchema.parse(input));
  }
}
