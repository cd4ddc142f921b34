import type { Role, SchoolKind } from '@kvist/contract/roles';

import type { ScreenName } from '../types/navigation';

const TAB_NAMES: Record<SchoolKind, Partial<Record<Role, ScreenName[]>>> = {
  preschool: {
    preschoolTeacher: ['Home', 'Blog', 'LearningLog', 'Planning', 'Messages'],
    parent: ['Home', 'Blog', 'LearningLog', 'Messages'],
    admin: ['AdminGroups', 'AdminPeople', 'AuditLog'],
  },
  school: {
    teacher: ['Home', 'Assignments', 'Students', 'Planning', 'Messages'],
    student: ['Home', 'Assignments', 'LearningLog', 'Progress', 'Messages'],
    parent: ['Home', 'HomeworkAndLetters', 'Progress', 'Messages'],
    admin: ['AdminGroups', 'AdminPeople', 'AuditLog'],
  },
};

/** A screen that is not one of the role's tabs opens on the root stack. */
export function getTabNames(schoolKind: SchoolKind, role: Role): ScreenName[] {
  return TAB_NAMES[schoolKind][role] ?? ['Blog'];
}
