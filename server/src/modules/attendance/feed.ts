import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { toSchoolDate } from '@kvist/contract/time';

import { listAttendanceNotices } from './queries';
import type { RequestContext } from '../../context';

const MAX_TODAY_NOTICE_COUNT = 300;

/** Ignores `groupId`: the Today list spans groups. */
export async function getAttendanceFeed(
  context: RequestContext,
  { childId }: ScopeQuery
): Promise<Pick<Feed, 'todayAttendanceNotices'>> {
  if (context.principal.role === 'student') return { todayAttendanceNotices: [] };
  const date = toSchoolDate(context.clock.getCurrentTime());
  const page = await listAttendanceNotices(context, {
    childId,
    date,
    limit: MAX_TODAY_NOTICE_COUNT,
  });
  return { todayAttendanceNotices: page.items };
}
