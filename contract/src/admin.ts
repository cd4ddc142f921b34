import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  personPageQuerySchema,
} from './common';
import { roleSchema } from './roles';

export const schoolOverviewSchema = z.object({
  lastImportAt: instantSchema.nullable(),
  childCount: z.int(),
  guardianCount: z.int(),
  staffCount: z.int(),
  neverSignedInCount: z.int(),
});

const groupNameSchema = z.object({
  id: idSchema,
  name: z.string(),
  department: z.string().nullable(),
});

const rosterGroupSchema = groupNameSchema.extend({ childCount: z.int(), staffCount: z.int() });
export const rosterGroupPageSchema = createPageSchema(rosterGroupSchema);

export const rosterGroupDetailSchema = groupNameSchema.extend({
  members: z.array(
    z.object({
      id: idSchema,
      displayName: z.string(),
      role: roleSchema,
      guardianNames: z.array(z.string()),
    })
  ),
});

export const personCategorySchema = z.enum(['staff', 'children', 'guardians', 'neverSignedIn']);

export const rosterPersonQuerySchema = personPageQuerySchema.extend({
  category: personCategorySchema.optional(),
});

const rosterPersonSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Empty for a person who has left the school. */
  roles: z.array(roleSchema),
  isProtected: z.boolean(),
  /** False for a preschool child, who has no account to sign in to. */
  hasNeverSignedIn: z.boolean(),
});
export const rosterPersonPageSchema = createPageSchema(rosterPersonSchema);

const rosterStatusSchema = z.enum(['active', 'upcoming', 'ended', 'blocked']);

const linkedPersonSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  status: rosterStatusSchema,
});

export const rosterPersonDetailSchema = rosterPersonSchema.extend({
  username: z.string().nullable(),
  lastSignedInAt: instantSchema.nullable(),
  memberships: z.array(
    z.object({
      id: idSchema,
      role: roleSchema,
      groupName: z.string().nullable(),
      startDate: dateSchema,
      /** Inclusive. */
      endDate: dateSchema.nullable(),
      status: rosterStatusSchema,
    })
  ),
  guardians: z.array(linkedPersonSchema),
  children: z.array(linkedPersonSchema),
});

export type SchoolOverview = z.infer<typeof schoolOverviewSchema>;
export type RosterGroup = z.infer<typeof rosterGroupSchema>;
export type RosterGroupDetail = z.infer<typeof rosterGroupDetailSchema>;
export type PersonCategory = z.infer<typeof personCategorySchema>;
export type RosterPersonQuery = z.infer<typeof rosterPersonQuerySchema>;
export type RosterPerson = z.infer<typeof rosterPersonSchema>;
export type RosterPersonDetail = z.infer<typeof rosterPersonDetailSchema>;
export type RosterStatus = z.infer<typeof rosterStatusSchema>;
export type LinkedPerson = z.infer<typeof linkedPersonSchema>;
