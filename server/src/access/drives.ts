import { STAFF_ROLES } from '@kvist/contract/roles';

import type { PermissionTable } from './permissions';

/** A connection belongs to the session's user. Child mode must not reach the adult's drive. */
export const DRIVE_PERMISSIONS = {
  useDrives: [...STAFF_ROLES, 'parent', 'student'],
} satisfies PermissionTable;
