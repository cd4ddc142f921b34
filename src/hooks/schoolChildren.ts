import type { GroupChild } from '@kvist/contract/people';

import { useStaffChildren } from './people';
import { useScope } from './scope';

/** The children of a staff member's groups, or a guardian's children in the active school. */
export function useSchoolChildren(): Pick<GroupChild, 'id' | 'displayName'>[] {
  const { isStaff, children, school } = useScope();
  const staffChildren = useStaffChildren();
  return isStaff ? staffChildren : children.filter(child => child.schoolId === school.id);
}
