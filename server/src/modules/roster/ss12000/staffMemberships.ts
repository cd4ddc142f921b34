import { groupBy, mapValues, uniqBy } from 'es-toolkit';

import { intersectRanges } from './dateRanges';
import type { Duty, ProviderData } from './schemas';
import type { ImportedGroup, Membership } from './units';
import type { RosterDates } from '../types';

const TEACHER_ROLES = { preschool: 'preschoolTeacher', school: 'teacher' } as const;
const ADMIN_DUTY_ROLES = ['rektor', 'förskolechef', 'skoladministratör'];
const TEACHER_DUTY_ROLES = [
  'lärare',
  'förstelärare',
  'förskollärare',
  'barnskötare',
  'fritidspedagog',
  'lärarassistent',
  'speciallärare/specialpedagog',
  'övrig pedagogisk personal',
];
// Schedulers, health staff and administrative staff are assigned to groups too, but do not teach.
const TEACHER_ASSIGNMENT_TYPES = [
  'mentor',
  'förskollärare',
  'barnskötare',
  'fritidspedagog',
  'specialpedagog',
  'lärarassistent',
];

interface GroupAssignment {
  dutyId: string;
  groupId: string;
  range: RosterDates;
}

function listGroupAssignments({ duties, activities }: ProviderData): GroupAssignment[] {
  const roleAssignments = duties.flatMap(duty =>
    duty.assignmentRole
      .filter(({ assignmentRoleType }) => TEACHER_ASSIGNMENT_TYPES.includes(assignmentRoleType))
      .map(assignment => ({ dutyId: duty.id, groupId: assignment.group.id, range: assignment }))
  );
  const lessonAssignments = activities
    .filter(({ activityType = 'undervisning' }) => activityType === 'undervisning')
    .flatMap(activity =>
      activity.teachers.flatMap(teacher => {
        const range = intersectRanges(activity, teacher);
        return activity.groups.map(({ id }) => ({ dutyId: teacher.duty.id, groupId: id, range }));
      })
    );
  return [...roleAssignments, ...lessonAssignments];
}

export function listStaffMemberships(
  data: ProviderData,
  groupsById: Map<string, ImportedGroup>
): Membership[] {
  const assignmentsByDutyId = groupBy(listGroupAssignments(data), ({ dutyId }) => dutyId);
  const schoolsByOrganisationId = mapValues(
    groupBy([...groupsById.values()], ({ source }) => source.organisation.id),
    groups => uniqBy(groups, ({ school }) => school.kind).map(({ school }) => school)
  );

  function listDutyMemberships(duty: Duty): Membership[] {
    if (!duty.person) return [];
    const { startDate, endDate } = duty;
    const entry = { location: `duties/${duty.id}`, personId: duty.person.id, startDate, endDate };
    const memberships: Membership[] = [];

    for (const assignment of assignmentsByDutyId[duty.id] ?? []) {
      const importedGroup = groupsById.get(assignment.groupId);
      if (!importedGroup) continue;
      const { source, school, group } = importedGroup;
      const range = intersectRanges(duty, assignment.range, source);
      memberships.push({ ...entry, ...range, role: TEACHER_ROLES[school.kind], school, group });
    }

    const isUnassignedTeacher =
      memberships.length === 0 && TEACHER_DUTY_ROLES.includes(duty.dutyRole);
    for (const school of schoolsByOrganisationId[duty.dutyAt.id] ?? []) {
      if (isUnassignedTeacher) {
        memberships.push({ ...entry, role: TEACHER_ROLES[school.kind], school });
      } else if (ADMIN_DUTY_ROLES.includes(duty.dutyRole)) {
        memberships.push({ ...entry, role: 'admin', school });
      }
    }
    return memberships;
  }

  return data.duties.flatMap(listDutyMemberships);
}
