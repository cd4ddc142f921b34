import { dateSchema } from '@kvist/contract/common';
import { z } from 'zod';

// The fields of SS 12000:2020 (OpenAPI 2.1.0) that the import reads. Ids and enum values are
// lowercased, because providers differ in letter case.
const textSchema = z.string().trim().normalize().min(1).max(200);
const codeSchema = textSchema.toLowerCase();
const referenceSchema = z.object({ id: codeSchema });
const personReferenceSchema = referenceSchema.extend({ securityMarking: codeSchema.optional() });
const periodSchema = z.object({ startDate: dateSchema.optional(), endDate: dateSchema.optional() });

export const organisationSchema = referenceSchema.extend({
  displayName: textSchema,
  schoolTypes: z.array(codeSchema).default([]),
});

export const personSchema = personReferenceSchema.extend({
  givenName: textSchema,
  familyName: textSchema,
  eduPersonPrincipalNames: z.array(codeSchema).default([]),
  civicNo: z.object({ value: z.string() }).optional(),
  birthDate: dateSchema.optional(),
  personStatus: codeSchema.optional(),
  enrolments: z
    .array(periodSchema.extend({ enroledAt: referenceSchema, cancelled: z.boolean().optional() }))
    .default([]),
  responsibles: z
    .array(
      z.object({ person: personReferenceSchema.optional(), relationType: codeSchema.optional() })
    )
    .default([]),
});

export const groupSchema = periodSchema.extend({
  id: codeSchema,
  displayName: textSchema,
  groupType: codeSchema,
  schoolType: codeSchema.optional(),
  organisation: referenceSchema,
  groupMemberships: z.array(periodSchema.extend({ person: personReferenceSchema })).default([]),
});

export const placementSchema = periodSchema.extend({
  id: codeSchema,
  child: personReferenceSchema,
  placedAt: referenceSchema,
  group: referenceSchema.optional(),
  schoolType: codeSchema,
  owners: z.array(personReferenceSchema).default([]),
});

export const dutySchema = periodSchema.extend({
  id: codeSchema,
  person: personReferenceSchema.optional(),
  dutyAt: referenceSchema,
  dutyRole: codeSchema,
  assignmentRole: z
    .array(periodSchema.extend({ group: referenceSchema, assignmentRoleType: codeSchema }))
    .default([]),
});

export const activitySchema = periodSchema.extend({
  id: codeSchema,
  activityType: codeSchema.optional(),
  groups: z.array(referenceSchema),
  teachers: z.array(periodSchema.extend({ duty: referenceSchema })).default([]),
});

export type Reference = z.infer<typeof referenceSchema>;
export type Organisation = z.infer<typeof organisationSchema>;
export type Person = z.infer<typeof personSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type Duty = z.infer<typeof dutySchema>;

/** Every record of a provider. */
export interface ProviderData {
  organisations: Organisation[];
  persons: Person[];
  groups: Group[];
  placements: Placement[];
  duties: Duty[];
  activities: z.infer<typeof activitySchema>[];
}
