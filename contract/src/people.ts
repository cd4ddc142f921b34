import { z } from 'zod';

import { createPageSchema, dateSchema, idSchema, instantSchema } from './common';
import { photoPermissionLevelSchema } from './photoPermission';
import { roleSchema, schoolKindSchema } from './roles';

/** Registers can hold an end date years ahead, so guardians are reminded only this close to it. */
export const LEAVING_REMINDER_DAYS = 60;

const groupChildSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  birthDate: dateSchema.nullable(),
  photoPermission: photoPermissionLevelSchema,
});

const groupSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  name: z.string(),
  department: z.string().nullable(),
  /** Staff only. Embedded so that editors can tag and select children offline. */
  children: z.array(groupChildSchema).optional(),
  /**
   * Staff only. The latest permission change among the children without `group` in the
   * department's other groups; null when there is no such child.
   */
  latestDepartmentRestrictionAt: instantSchema.nullish(),
});

const groupMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  username: z.string().nullable(),
  isActivated: z.boolean(),
  isProtected: z.boolean(),
  /** For a guardian: their children in the listed groups. */
  childIds: z.array(idSchema),
});

const linkedChildSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  birthDate: dateSchema.nullable(),
  schoolId: idSchema,
  schoolName: z.string(),
  schoolKind: schoolKindSchema,
  groups: z.array(z.object({ id: idSchema, name: z.string() })),
  /** The caller's own answer; null until they have answered. */
  photoPermissionAnswer: photoPermissionLevelSchema.nullable(),
  /** Includes important broadcasts that are read but not confirmed. */
  unreadMessageCount: z.number(),
  /** The child's last day in the school, when the roster gives one. */
  leavingDate: dateSchema.nullable(),
});

export const groupFilterSchema = z.object({ groupId: idSchema.optional() });
export const groupPageSchema = createPageSchema(groupSchema);
export const groupMemberPageSchema = createPageSchema(groupMemberSchema);
export const linkedChildPageSchema = createPageSchema(linkedChildSchema);

export type Group = z.infer<typeof groupSchema>;
export type GroupChild = z.infer<typeof groupChildSchema>;
export type GroupMember = z.infer<typeof groupMemberSchema>;
export type LinkedChild = z.infer<typeof linkedChildSchema>;
