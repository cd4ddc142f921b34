import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  publicationStatusSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';
import { goalIdsSchema, linkedGoalSchema } from './goals';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';
import { planActivitySchema } from './planActivities';
import { richTextInputSchema, richTextSchema } from './richText';

/** Both dates are inclusive. */
export const periodSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

export type Period = z.infer<typeof periodSchema>;

export function checkPeriod({ startDate, endDate }: Period, context: z.RefinementCtx): void {
  if (endDate >= startDate) return;
  context.addIssue({
    code: 'custom',
    path: ['endDate'],
    params: { errorCode: 'end_date_before_start_date' },
    message: `endDate (${endDate}) must be on or after startDate (${startDate})`,
  });
}

export const planSchema = periodSchema
  .extend({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    /** Who saved the plan last. */
    editorName: z.string().nullable(),
    status: publicationStatusSchema,
    title: z.string(),
    body: richTextSchema,
    matrixId: idSchema.nullable(),
    goalIds: z.array(idSchema),
    goals: z.array(linkedGoalSchema),
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    version: z.number(),
    canEdit: z.boolean(),
    createdAt: instantSchema,
    publishedAt: instantSchema.nullable(),
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
    /** Staff only. */
    isEvaluated: z.boolean().optional(),
  })
  .meta({ id: 'Plan' });

const contentSchema = periodSchema.extend({
  groupId: idSchema,
  title: titleSchema.min(1),
  body: richTextInputSchema,
  goalIds: goalIdsSchema,
  matrixId: idSchema.nullable(),
});

const newContentSchema = contentSchema.extend({
  /** A plan whose activities the new plan gets, moved to its own period. */
  copyActivitiesFromId: idSchema.optional(),
});

/** The fields that the editor's form holds. */
export const planFormSchema = newContentSchema.superRefine(checkPeriod);

export const planCreateSchema = newContentSchema
  .extend({
    ...attachmentDetailsSchema.shape,
    id: idSchema,
    goalIds: goalIdsSchema.default([]),
    matrixId: idSchema.nullable().default(null),
    mediaIds: mediaIdsSchema.default([]),
    status: publicationStatusSchema.default('draft'),
  })
  .superRefine(checkPeriod);

/** The server checks the period after merging the update with the stored dates. */
export const planUpdateSchema = contentSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
  status: publicationStatusSchema.optional(),
});

export const planQuerySchema = scopedPageQuerySchema.extend({
  status: z.enum(['draft', 'published', 'deleted']).optional(),
});

export const planPageSchema = createPageSchema(planSchema);

/** How a post, log entry or assignment refers to its plan. Null unless the caller can read it. */
export const planLinkSchema = z.object({
  planId: idSchema.nullable(),
  planTitle: z.string().nullable(),
});

/** Both lists are empty for anyone but staff. */
export const planFeedSchema = z.object({
  todayPlanActivities: z.array(planActivitySchema),
  unevaluatedPlans: z.array(z.object({ id: idSchema, title: z.string(), endDate: dateSchema })),
});

export type Plan = z.infer<typeof planSchema>;
export type PlanForm = z.infer<typeof planFormSchema>;
export type PlanCreate = z.infer<typeof planCreateSchema>;
export type PlanUpdate = z.infer<typeof planUpdateSchema>;
export type PlanQuery = z.infer<typeof planQuerySchema>;
export type PlanLink = z.infer<typeof planLinkSchema>;
export type PlanFeed = z.infer<typeof planFeedSchema>;
