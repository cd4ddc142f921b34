import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  publicationStatusSchema,
  titleSchema,
  versionSchema,
} from './common';

export const planActivitySchema = z
  .object({
    id: idSchema,
    planId: idSchema,
    planTitle: z.string(),
    planStatus: publicationStatusSchema,
    planGoalIds: z.array(idSchema),
    groupId: idSchema,
    title: z.string(),
    date: dateSchema,
    responsibleUserId: idSchema.nullable(),
    responsibleName: z.string().nullable(),
    isDone: z.boolean(),
    version: z.number(),
  })
  .meta({ id: 'PlanActivity' });

/** The fields that the editor's form holds. */
export const planActivityFormSchema = z.object({
  planId: idSchema,
  title: titleSchema.min(1),
  date: dateSchema,
  responsibleUserId: idSchema.nullable(),
  isDone: z.boolean(),
});

export const planActivityCreateSchema = planActivityFormSchema.extend({
  id: idSchema,
  responsibleUserId: idSchema.nullable().default(null),
  isDone: z.boolean().default(false),
});

export const planActivityUpdateSchema = planActivityFormSchema
  .omit({ planId: true })
  .partial()
  .extend({ version: versionSchema });

export const planActivityQuerySchema = pageQuerySchema.extend({
  groupId: idSchema.optional(),
  planId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const planActivityPageSchema = createPageSchema(planActivitySchema);

export type PlanActivity = z.infer<typeof planActivitySchema>;
export type PlanActivityForm = z.infer<typeof planActivityFormSchema>;
export type PlanActivityCreate = z.infer<typeof planActivityCreateSchema>;
export type PlanActivityUpdate = z.infer<typeof planActivityUpdateSchema>;
export type PlanActivityQuery = z.infer<typeof planActivityQuerySchema>;
