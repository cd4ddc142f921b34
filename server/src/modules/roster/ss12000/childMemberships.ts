import { groupBy, keyBy } from 'es-toolkit';

import { getLatestEndDate, intersectRanges } from './dateRanges';
import type { Person, Placement, ProviderData } from './schemas';
import type { ImportedGroup, Membership } from './units';
import type { RosterDates } from '../types';

/** A class ends every summer, so only `attendanceRange` tells when the child leaves. */
function createMembership(
  { source, school, group }: ImportedGroup,
  personId: string,
  range: RosterDates,
  attendanceRange: RosterDates | null
): Membership {
  const role = school.kind === 'preschool' ? 'child' : 'student';
  const leavingDate = attendanceRange?.endDate ?? null;
  return { location: `groups/${source.id}`, personId, role, school, group, leavingDate, ...range };
}

/** Returns until when the child attends the organisation, or null if they have left on no date. */
function findAttendanceRange(
  child: Person,
  placements: Placement[],
  organisationId: string
): RosterDates | null {
  const enrolments = child.enrolments.filter(({ enroledAt }) => enroledAt.id === organisationId);
  const ranges = [
    ...enrolments.filter(({ cancelled, endDate }) => !cancelled || endDate),
    ...placements.filter(({ placedAt }) => placedAt.id === organisationId),
  ];
  if (enrolments.length > 0 && ranges.length === 0) return null;
  return { endDate: getLatestEndDate(ranges) };
}

/** `today` is YYYY-MM-DD. A placement in a group overrides that group's own list of members. */
export function listChildMemberships(
  data: ProviderData,
  groupsById: Map<string, ImportedGroup>,
  today: string
): Membership[] {
  const personsById = keyBy(data.persons, ({ id }) => id);
  const placementsByChildId = groupBy(data.placements, ({ child }) => child.id);
  const memberships: Membership[] = [];

  for (const placement of data.placements) {
    const group = placement.group && groupsById.get(placement.group.id);
    if (!group) continue;
    const range = intersectRanges(placement, { endDate: group.source.endDate });
    const child = personsById[placement.child.id];
    const placements = placementsByChildId[child.id];
    const attendanceRange = findAttendanceRange(child, placements, placement.placedAt.id);
    memberships.push(createMembership(group, child.id, range, attendanceRange));
  }

  for (const group of groupsById.values()) {
    const { id, organisation, groupMemberships, startDate = today, endDate } = group.source;
    // A member never inherits a past start date, which would open the group's earlier photos.
    const groupRange = { startDate: startDate > today ? startDate : undefined, endDate };
    for (const member of groupMemberships) {
      const child = personsById[member.person.id];
      const placements = placementsByChildId[child.id] ?? [];
      if (placements.some(placement => placement.group?.id === id)) continue;
      const attendanceRange = findAttendanceRange(child, placements, organisation.id);
      if (!attendanceRange) continue;
      const range = intersectRanges(member, groupRange, attendanceRange);
      memberships.push(createMembership(group, child.id, range, attendanceRange));
    }
  }
  return memberships;
}
