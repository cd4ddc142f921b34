import type { AttendanceNotice } from '@kvist/contract/attendance';

/** Sorts by group and name, with `firstGroupName` first. Cached notices can be from another day. */
export function listTodayNotices(
  notices: AttendanceNotice[],
  today: string,
  firstGroupName?: string
): AttendanceNotice[] {
  const getSortKey = ({ groupName, childName }: AttendanceNotice): string =>
    `${groupName === firstGroupName ? 0 : 1} ${groupName} ${childName}`;
  return notices
    .filter(({ startDate, endDate }) => startDate <= today && today <= endDate)
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right), 'sv'));
}
