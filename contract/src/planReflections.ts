import { z } from 'zod';

import { createPageSchema, dateSchema, idSchema, pageQuerySchema, versionSchema } from './common';

const MAX_REFLECTION_LENGTH = 10_000;

/** A plan can have several evaluations, so two colleagues who write one offline both keep theirs. */
const reflectionKindSchema = z.enum(['reflection', 'evaluation']);

export const planReflectionSchema = z
  .object({
    id: idSchema,
    planId: idSchema,
    kind: reflectionKindSchema,
    date: dateSchema,
    text: z.string(),
    authorName: z.string().nullable(),
    version: z.number(),
  })
  .meta({ id: 'PlanReflection' });

/** The fields that the editor's form holds. */
export const planReflectionFormSchema = z.object({
  planId: idSchema,
  kind: reflectionKindSchema,
  date: dateSchema,
  text: z.string().trim().min(1).max(MAX_REFLECTION_LENGTH),
});

export const planReflectionCreateSchema = planReflectionFormSchema.extend({
  id: idSchema,
  kind: reflectionKindSchema.default('reflection'),
});

export const planReflectionUpdateSchema = planReflectionFormSchema
  .omit({ planId: true })
  .partial()
  .extend({ version: versionSchema });

export const planReflectionQuerySchema = pageQuerySchema.extend({ planId: idSchema });
export const planReflectionPageSchema = createPageSchema(planReflectionSchema);

export type PlanReflection = z.infer<typeof planReflectionSchema>;
export type PlanReflectionForm = z.infer<typeof planReflectionFormSchema>;
export type PlanReflectionCreate = z.infer<typeof planReflectionCreateSchema>;
export type PlanReflectionUpdate = z.infer<typeof planReflectionUpdateSchema>;
export type PlanReflectionQuery = z.infer<typeof planReflectionQuerySchema>;
