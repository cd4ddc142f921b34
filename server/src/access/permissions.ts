import { STAFF_ROLES, type Role } from '@kvist/contract/roles';

export type PermissionTable = Record<string, readonly Role[]>;

const CONTENT_ROLES: readonly Role[] = [...STAFF_ROLES, 'parent', 'student', 'child'];

/** The roles that may take each shared action. A feature's own table is in its access file. */
export const PERMISSIONS = {
  listGroups: [...CONTENT_ROLES, 'admin'],
  listGroupMembers: STAFF_ROLES,
  issueActivationCode: STAFF_ROLES,
  useMedia: CONTENT_ROLES,
  useUnassignedMedia: STAFF_ROLES,
  useComments: [...STAFF_ROLES, 'parent', 'student'],
  readFeed: [...STAFF_ROLES, 'parent', 'student'],
  answerPhotoPermission: ['parent', 'preschoolTeacher'],
  reviewPhotoPermissions: ['preschoolTeacher'],
} satisfies PermissionTable;
