import { z } from 'zod';

export const roleSchema = z.enum([
  'parent',
  'preschoolTeacher',
  'child',
  'student',
  'teacher',
  'admin',
]);
export const schoolKindSchema = z.enum(['preschool', 'school']);

export type Role = z.infer<typeof roleSchema>;
export type SchoolKind = z.infer<typeof schoolKindSchema>;

export const STAFF_ROLES: readonly Role[] = ['preschoolTeacher', 'teacher'];

export function isStaffRole(role: Role): boolean {
  return STAFF_ROLES.includes(role);
}
