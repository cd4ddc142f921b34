import { z } from 'zod';

import { createIdListSchema, createPageSchema, idSchema } from './common';

export const MAX_GOALS_PER_RECORD = 50;
export const MAX_GOALS_PER_BATCH = 100;
export const MAX_GOAL_LABEL_LENGTH = 1000;
const DEFAULT_GOAL_AREA = 'Egna mål';

export const goalAreaNameSchema = z.string().trim().normalize().min(1).max(120);
export const goalLabelSchema = z.string().trim().normalize().min(1).max(MAX_GOAL_LABEL_LENGTH);
export const goalIdsSchema = createIdListSchema(MAX_GOALS_PER_RECORD);

/** A learning area or school subject. Its Swedish name identifies it. */
export const goalAreaSchema = z.object({ area: z.string(), areaEn: z.string().nullable() });

/** The form in which a record embeds its goals. */
export const linkedGoalSchema = goalAreaSchema
  .extend({
    id: idSchema,
    section: z.string(),
    label: z.string(),
    labelEn: z.string().nullable(),
  })
  .meta({ id: 'LinkedGoal' });

export const goalSchema = linkedGoalSchema
  .extend({
    /** True while `label` is Kvist's summary and not the curriculum's wording. */
    isSummary: z.boolean(),
    /** True for a goal of one school. */
    isLocal: z.boolean(),
    canDelete: z.boolean(),
    /** When the caller last linked a record to the goal. */
    lastUsedAt: z.string().nullable(),
  })
  .meta({ id: 'Goal' });

const newGoalSchema = z.object({ id: idSchema, label: goalLabelSchema });
const areaFieldSchema = goalAreaNameSchema.default(DEFAULT_GOAL_AREA);

export const goalCreateSchema = newGoalSchema.extend({ area: areaFieldSchema });
export const goalBatchCreateSchema = z.object({
  id: idSchema,
  area: areaFieldSchema,
  goals: z.array(newGoalSchema).min(1).max(MAX_GOALS_PER_BATCH),
});
export const goalPageSchema = createPageSchema(goalSchema);

export type GoalArea = z.infer<typeof goalAreaSchema>;
export type LinkedGoal = z.infer<typeof linkedGoalSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type GoalBatchCreate = z.infer<typeof goalBatchCreateSchema>;
