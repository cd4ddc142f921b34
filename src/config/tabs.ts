import type { Role, SchoolKind } from '@kvist/contract/roles';

import type { ScreenName } from '../types/navigation';

const TAB_NAMES: Record<SchoolKind, Partial<Record<Role, ScreenName[]>>> = {
  preschool: {
    preschoolTeacher: ['Home', 'Blog'],
    parent: ['Home', 'Blog'],
    admin: ['AdminGroups'],
  },
  school: {
    teacher: ['Home'],
    student: ['Home'],
    parent: ['Home'],
    admin: ['AdminGroups'],
  },
};

/** A screen that is not one of the role's tabs opens on the root stack. */
export function getTabNames(schoolKind: SchoolKind, role: Role): ScreenName[] {
  return TAB_NAMES[schoolKind][role] ?? ['Blog'];
}
