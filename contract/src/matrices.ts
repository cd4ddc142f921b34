import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, titleSchema, versionSchema } from './common';

export const MIN_LEVEL_COUNT = 3;
export const MAX_LEVEL_COUNT = 5;
export const MAX_CRITERION_COUNT = 30;
const MAX_SUBJECT_LENGTH = 60;
const MAX_CELL_LENGTH = 500;

export const subjectSchema = z.string().trim().max(MAX_SUBJECT_LENGTH);

const cellTextSchema = z.string().trim().min(1).max(MAX_CELL_LENGTH);

export const criterionSchema = z.object({
  id: idSchema,
  text: cellTextSchema,
  levels: z.array(cellTextSchema).min(MIN_LEVEL_COUNT).max(MAX_LEVEL_COUNT),
});

export const matrixSchema = z
  .object({
    id: idSchema,
    subject: z.string(),
    title: z.string(),
    criteria: z.array(criterionSchema),
    version: z.number(),
    canEdit: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Matrix' });

export const matrixFormSchema = z.object({
  subject: subjectSchema.min(1),
  title: titleSchema,
  criteria: z
    .array(criterionSchema)
    .min(1)
    .max(MAX_CRITERION_COUNT)
    .refine(
      criteria => new Set(criteria.map(({ id }) => id)).size === criteria.length,
      'Expected unique criterion ids'
    ),
});

export const matrixCreateSchema = matrixFormSchema.extend({
  id: idSchema,
  title: titleSchema.default(''),
});
export const matrixUpdateSchema = matrixFormSchema.partial().extend({ version: versionSchema });
export const matrixPageSchema = createPageSchema(matrixSchema);

export type Criterion = z.infer<typeof criterionSchema>;
export type Matrix = z.infer<typeof matrixSchema>;
export type MatrixForm = z.infer<typeof matrixFormSchema>;
export type MatrixCreate = z.infer<typeof matrixCreateSchema>;
export type MatrixUpdate = z.infer<typeof matrixUpdateSchema>;
