import { z } from 'zod';

import {
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionSchema,
} from './common';
import { MAX_COMMENT_LENGTH } from './limits';
import { criterionSchema, subjectSchema, type Criterion } from './matrices';

/** Criterion id → zero-based level index. */
export const marksSchema = z.record(idSchema, z.int().nonnegative());
export const feedbackCommentSchema = z.string().trim().max(MAX_COMMENT_LENGTH);

export const assessmentSchema = z
  .object({
    id: idSchema,
    studentId: idSchema,
    submissionId: idSchema.nullable(),
    /** Null when the approved assignment had no matrix. */
    matrixId: idSchema.nullable(),
    authorName: z.string().nullable(),
    subject: z.string(),
    /** The title of the assignment, or else of the matrix. */
    title: z.string(),
    /** The matrix's criteria as they read at `createdAt`. */
    criteria: z.array(criterionSchema),
    marks: marksSchema,
    /** The student's preceding mark for each criterion in `marks`. */
    previousMarks: marksSchema,
    comment: z.string(),
    isFormative: z.boolean(),
    version: z.number(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Assessment' });

export const feedbackFormSchema = z.object({ marks: marksSchema, comment: feedbackCommentSchema });

/** The version of the matrix that the marks were set in. Any other version gives 409. */
const matrixVersionSchema = versionSchema.optional();

export const feedbackInputSchema = z.object({
  matrixVersion: matrixVersionSchema,
  marks: marksSchema.default({}),
  comment: feedbackCommentSchema.default(''),
});

export const assessmentCreateSchema = feedbackInputSchema.extend({
  id: idSchema,
  studentId: idSchema,
  matrixId: idSchema,
  isFormative: z.boolean().default(true),
});

export const assessmentUpdateSchema = feedbackFormSchema
  .partial()
  .extend({ version: versionSchema });

export const assessmentBatchFormSchema = z.object({
  /** Student id → level index. */
  levelIndexes: marksSchema,
});

export const assessmentBatchCreateSchema = assessmentBatchFormSchema.extend({
  id: idSchema,
  matrixId: idSchema,
  matrixVersion: matrixVersionSchema,
  criterionId: idSchema,
});

export const assessmentQuerySchema = pageQuerySchema.extend({
  studentId: idSchema.optional(),
  childId: idSchema.optional(),
  subject: subjectSchema.optional(),
});

export const assessmentPageSchema = createPageSchema(assessmentSchema);

const matrixProgressSchema = z.object({
  matrixId: idSchema,
  /** The assessed criteria, each as it read when it was last marked. */
  criteria: z.array(criterionSchema),
  marks: marksSchema,
  previousMarks: marksSchema,
});

const subjectProgressSchema = z.object({
  subject: z.string(),
  assessedAt: instantSchema,
  matrices: z.array(matrixProgressSchema),
});

export const progressQuerySchema = z.object({ studentId: idSchema });

export const progressSchema = z.object({
  studentId: idSchema,
  subjects: z.array(subjectProgressSchema),
  /** The first page of `GET /assessments`. */
  timeline: assessmentPageSchema,
});

const classOverviewRowSchema = z.object({
  /** The student's id. */
  id: idSchema,
  displayName: z.string(),
  marks: marksSchema,
});

export const classOverviewQuerySchema = z.object({ groupId: idSchema });
export const classOverviewPageSchema = createPageSchema(classOverviewRowSchema);

export const assessmentFeedSchema = z.object({
  recentAssessments: z.array(
    z.object({ id: idSchema, subject: z.string(), title: z.string(), createdAt: instantSchema })
  ),
});

export type Marks = z.infer<typeof marksSchema>;
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type AssessmentCreate = z.infer<typeof assessmentCreateSchema>;
export type AssessmentUpdate = z.infer<typeof assessmentUpdateSchema>;
export type AssessmentBatchCreate = z.infer<typeof assessmentBatchCreateSchema>;
export type AssessmentQuery = z.infer<typeof assessmentQuerySchema>;
export type AssessmentFeed = z.infer<typeof assessmentFeedSchema>;
export type MatrixProgress = z.infer<typeof matrixProgressSchema>;
export type SubjectProgress = z.infer<typeof subjectProgressSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type ClassOverviewRow = z.infer<typeof classOverviewRowSchema>;

export function hasFeedback({ marks, comment }: FeedbackForm): boolean {
  return Object.keys(marks).length > 0 || comment.trim() !== '';
}

export function isMarkInMatrix(
  criteria: Criterion[],
  criterionId: string,
  levelIndex: number
): boolean {
  return criteria.some(({ id, levels }) => id === criterionId && levelIndex < levels.length);
}
