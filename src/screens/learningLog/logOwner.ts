import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';

/** The child or student whose log is shown. */
export interface LogOwner {
  id: string;
  displayName: string;
  birthDate?: string | null;
}

/** Staff: their children. A guardian: the active child. A student: themselves. */
export function useLogOwners(): LogOwner[] {
  const { isStaff, child, user } = useScope();
  const staffChildren = useStaffChildren();
  return isStaff ? staffChildren : [child ?? user];
}
