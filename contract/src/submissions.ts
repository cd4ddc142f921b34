import { z } from 'zod';

import { assessmentSchema, feedbackCommentSchema } from './assessments';
import { createPageSchema, idSchema, instantSchema, scopedPageQuerySchema } from './common';
import { MAX_RICH_TEXT_LENGTH } from './limits';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';

const submissionStateSchema = z.enum(['notStarted', 'draft', 'submitted', 'assessed']);

const stateFieldsSchema = z.object({
  studentId: idSchema,
  state: submissionStateSchema,
  /** True from Return until the next submission. `state` is `draft` meanwhile. */
  isReturned: z.boolean(),
  /** The time of the latest submitted version. */
  submittedAt: instantSchema.nullable(),
  late: z.boolean(),
});

/** One student's status on one assignment. It exists before the student has started. */
export const submissionStatusSchema = stateFieldsSchema.extend({
  submissionId: idSchema.nullable(),
  /** The assignment's `dueAt`, or the student's extension if that is later. */
  dueAt: instantSchema,
  /** By the server's clock, because the device's may be wrong. */
  isPastDue: z.boolean(),
  isExtended: z.boolean(),
  isExcused: z.boolean(),
  /** Students and guardians only. */
  hasUnreadFeedback: z.boolean().optional(),
});

const submissionTableRowSchema = submissionStatusSchema.extend({
  /** Equals `studentId`. */
  id: idSchema,
  studentName: z.string(),
});

export const submissionSchema = stateFieldsSchema
  .extend({
    id: idSchema,
    assignmentId: idSchema,
    /** The student reads their working copy here. Everyone else reads the latest submitted version. */
    text: z.string(),
    attachmentIds: z.array(idSchema),
    media: z.array(mediaSchema),
    version: z.number(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Submission' });

const submissionVersionSchema = z.object({
  id: idSchema,
  text: z.string(),
  media: z.array(mediaSchema),
  submittedAt: instantSchema,
  late: z.boolean(),
  isOnPaper: z.boolean(),
});

const submissionEventSchema = z.object({
  type: z.enum(['submitted', 'returned', 'assessed']),
  comment: z.string(),
  createdAt: instantSchema,
});

export const submissionDetailSchema = submissionSchema.extend({
  /** The submitted versions, newest first. */
  versions: z.array(submissionVersionSchema),
  /** Newest first. */
  events: z.array(submissionEventSchema),
  assessment: assessmentSchema.nullable(),
});

const textSchema = z.string().max(MAX_RICH_TEXT_LENGTH);
const workingCopySchema = attachmentDetailsSchema
  .pick({ captions: true })
  .extend({ text: textSchema.optional(), attachmentIds: mediaIdsSchema.optional() });

export const submissionFormSchema = z.object({ text: textSchema });
export const submissionCreateSchema = workingCopySchema.extend({
  id: idSchema,
  assignmentId: idSchema,
});
export const submissionUpdateSchema = workingCopySchema.extend({
  /** 0 while the student has no submission. */
  version: z.int32().nonnegative(),
});

export const submitInputSchema = z.object({
  /** Lets a retry succeed even when the teacher has reviewed the submission meanwhile. */
  requestId: idSchema.optional(),
});

export const returnInputSchema = z.object({
  comment: feedbackCommentSchema.min(1),
  dueAt: instantSchema.optional(),
});

export const assignmentStudentParamsSchema = z.object({ id: idSchema, studentId: idSchema });

export const assignmentOverrideSchema = z.object({
  /** Null removes the extension. */
  dueAt: instantSchema.nullable().optional(),
  isExcused: z.boolean().optional(),
});

export const submissionQuerySchema = scopedPageQuerySchema.extend({
  assignmentId: idSchema.optional(),
  studentId: idSchema.optional(),
});

export const submissionPageSchema = createPageSchema(submissionSchema);
export const submissionTablePageSchema = createPageSchema(submissionTableRowSchema);

export type SubmissionStatus = z.infer<typeof submissionStatusSchema>;
export type SubmissionTableRow = z.infer<typeof submissionTableRowSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionVersion = z.infer<typeof submissionVersionSchema>;
export type SubmissionEvent = z.infer<typeof submissionEventSchema>;
export type SubmissionDetail = z.infer<typeof submissionDetailSchema>;
export type SubmissionForm = z.infer<typeof submissionFormSchema>;
export type SubmissionCreate = z.infer<typeof submissionCreateSchema>;
export type SubmissionUpdate = z.infer<typeof submissionUpdateSchema>;
export type SubmissionQuery = z.infer<typeof submissionQuerySchema>;
export type ReturnInput = z.infer<typeof returnInputSchema>;
export type AssignmentOverride = z.infer<typeof assignmentOverrideSchema>;

type DeadlineBlockReason = 'assignment_closed' | 'past_due';

interface DeadlineConditions {
  isClosed: boolean;
  allowLate: boolean;
  isPastDue: boolean;
}

interface SubmitConditions extends DeadlineConditions {
  text: string;
  attachmentCount: number;
}

export function isSubmitted({ state }: Pick<SubmissionStatus, 'state'>): boolean {
  return state === 'submitted' || state === 'assessed';
}

export function getDeadlineBlockReason({
  isClosed,
  allowLate,
  isPastDue,
}: DeadlineConditions): DeadlineBlockReason | undefined {
  if (isClosed) return 'assignment_closed';
  return isPastDue && !allowLate ? 'past_due' : undefined;
}

/** The server refuses a submission, and the app disables it, for the same reason. */
export function getSubmitBlockReason(
  conditions: SubmitConditions
): DeadlineBlockReason | 'empty_submission' | undefined {
  const isEmpty = conditions.text.trim() === '' && conditions.attachmentCount === 0;
  return getDeadlineBlockReason(conditions) ?? (isEmpty ? 'empty_submission' : undefined);
}
