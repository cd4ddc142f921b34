import { compact, groupBy, sortBy } from 'es-toolkit';

import type { Membership } from './units';
import type { RosterDates } from '../types';

/** Dates are inclusive, and an undefined date is unbounded. */
export function intersectRanges(...ranges: RosterDates[]): RosterDates {
  const startDates = compact(ranges.map(range => range.startDate)).sort();
  const endDates = compact(ranges.map(range => range.endDate)).sort();
  return { startDate: startDates.at(-1), endDate: endDates.at(0) };
}

export function getLatestEndDate(ranges: RosterDates[]): string | undefined {
  const endDates = ranges.map(range => range.endDate);
  return endDates.includes(undefined) ? undefined : endDates.sort().at(-1);
}

function isEmptyRange({ startDate, endDate }: RosterDates): boolean {
  return startDate !== undefined && endDate !== undefined && endDate < startDate;
}

function mergeOverlaps(memberships: Membership[]): Membership[] {
  const merged: Membership[] = [];
  for (const membership of sortBy(memberships, [({ startDate }) => startDate ?? ''])) {
    const previous = merged.at(-1);
    if (previous && !isEmptyRange(intersectRanges(previous, membership))) {
      previous.endDate = getLatestEndDate([previous, membership]);
    } else {
      merged.push({ ...membership });
    }
  }
  return merged;
}

/** Drops empty periods and merges overlapping ones, as when a teacher has a class in two subjects. */
export function mergeMemberships(memberships: Membership[]): Membership[] {
  const membershipsByKey = groupBy(
    memberships.filter(membership => !isEmptyRange(membership)),
    ({ personId, role, school, group }) => `${personId} ${role} ${(group ?? school).rosterId}`
  );
  return Object.values(membershipsByKey).flatMap(mergeOverlaps);
}
