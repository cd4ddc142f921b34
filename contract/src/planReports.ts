import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema } from './common';
import { goalAreaSchema } from './goals';
import { mediaSchema } from './media';
import { planReflectionSchema } from './planReflections';
import { checkPeriod, periodSchema, planSchema } from './plans';
import { richTextSchema } from './richText';

/** A post and its copies in the logs count once, as does a batch of entries. */
const documentationCountsSchema = z.object({
  documentationCount: z.number(),
  /** A goal without documentation has no key. */
  countByGoalId: z.record(z.string(), z.number()),
});

/** Covers only the records that the caller can read. */
export const planOverviewSchema = documentationCountsSchema.extend({
  assignments: z.array(z.object({ id: idSchema, title: z.string(), dueAt: instantSchema })),
  /** Staff only. */
  children: z
    .array(z.object({ id: idSchema, displayName: z.string(), hasParticipated: z.boolean() }))
    .optional(),
});

/** A published blog post or log entry that links to a plan. */
const planDocumentationSchema = z.object({
  id: idSchema,
  type: z.enum(['blog', 'log']),
  title: z.string(),
  body: richTextSchema,
  sortAt: instantSchema,
  media: z.array(mediaSchema),
});

export const planDocumentationPageSchema = createPageSchema(planDocumentationSchema);

export const termReportQuerySchema = periodSchema
  .extend({ groupId: idSchema })
  .superRefine(checkPeriod);

const reportedPlanSchema = planSchema.extend({
  ...documentationCountsSchema.shape,
  evaluations: z.array(planReflectionSchema),
  /** The photos, from the plan and its posts, that every family in the group may see. */
  photos: z.array(mediaSchema),
});

export const termReportSchema = z.object({
  plans: z.array(reportedPlanSchema),
  /** `documentationCount` includes the documentation that links to no plan. */
  areas: z.array(goalAreaSchema.extend({ planCount: z.number(), documentationCount: z.number() })),
});

export type DocumentationCounts = z.infer<typeof documentationCountsSchema>;
export type PlanOverview = z.infer<typeof planOverviewSchema>;
export type PlanDocumentation = z.infer<typeof planDocumentationSchema>;
export type TermReportQuery = z.infer<typeof termReportQuerySchema>;
export type ReportedPlan = z.infer<typeof reportedPlanSchema>;
export type TermReport = z.infer<typeof termReportSchema>;
