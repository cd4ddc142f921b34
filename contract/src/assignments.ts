import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, titleSchema, versionSchema } from './common';
import { subjectSchema } from './matrices';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';
import { planLinkSchema } from './plans';
import { richTextInputSchema, richTextSchema } from './richText';
import { submissionStatusSchema } from './submissions';

const assignmentStatusSchema = z.enum(['draft', 'published', 'closed']);

const submissionCountsSchema = z.object({
  assessed: z.number(),
  submitted: z.number(),
  /** Present members who have nothing submitted and are not excused. */
  missing: z.number(),
});

export const assignmentSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    matrixId: idSchema.nullable(),
    ...planLinkSchema.shape,
    status: assignmentStatusSchema,
    subject: z.string(),
    title: z.string(),
    instructions: richTextSchema,
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    dueAt: instantSchema,
    allowLate: z.boolean(),
    version: z.number(),
    createdAt: instantSchema,
    publishedAt: instantSchema.nullable(),
    /** Teachers only, unless they ask for one `childId`. */
    submissionCounts: submissionCountsSchema.optional(),
    /** The status of the student, of each of a guardian's children, or of a teacher's `childId`. */
    studentStatuses: z.array(submissionStatusSchema),
  })
  .meta({ id: 'Assignment' });

export const assignmentFormSchema = z.object({
  groupId: idSchema,
  matrixId: idSchema.nullable(),
  planId: idSchema.nullish(),
  subject: subjectSchema,
  title: titleSchema.min(1),
  instructions: richTextInputSchema,
  dueAt: instantSchema,
  allowLate: z.boolean(),
});

export const assignmentCreateSchema = assignmentFormSchema.extend({
  ...attachmentDetailsSchema.shape,
  id: idSchema,
  matrixId: idSchema.nullable().default(null),
  subject: subjectSchema.default(''),
  mediaIds: mediaIdsSchema.default([]),
  status: assignmentStatusSchema.exclude(['closed']),
});

export const assignmentUpdateSchema = assignmentFormSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
  status: assignmentStatusSchema.optional(),
});

export const assignmentPageSchema = createPageSchema(assignmentSchema);

const feedAssignmentSchema = z.object({
  id: idSchema,
  subject: z.string(),
  title: z.string(),
  dueAt: instantSchema,
  /** Students and guardians only. */
  isReturned: z.boolean().optional(),
  /** Teachers only. The number of submissions that wait for review. */
  reviewCount: z.number().optional(),
});

export const assignmentFeedSchema = z.object({ assignments: z.array(feedAssignmentSchema) });

export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentStatus = z.infer<typeof assignmentStatusSchema>;
export type AssignmentForm = z.infer<typeof assignmentFormSchema>;
export type AssignmentCreate = z.infer<typeof assignmentCreateSchema>;
export type AssignmentUpdate = z.infer<typeof assignmentUpdateSchema>;
export type SubmissionCounts = z.infer<typeof submissionCountsSchema>;
export type FeedAssignment = z.infer<typeof feedAssignmentSchema>;
