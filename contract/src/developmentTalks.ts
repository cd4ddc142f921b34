import { z } from 'zod';

import {
  createIdListSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';
import { logEntrySchema } from './learningLog';
import { childIdsSchema } from './media';
import { MAX_TEXT_LIST_ITEM_COUNT, MAX_TEXT_LIST_ITEM_LENGTH, textListSchema } from './textList';
import { talkDurationSchema } from './timeSlots';

export const MAX_TALK_ANSWER_LENGTH = 5000;
export const MAX_TALK_LOG_ENTRY_COUNT = 20;
const MAX_TALK_SUMMARY_LENGTH = 20_000;

/** In the order in which a talk passes through them. */
export const TALK_STATUSES = ['preparing', 'scheduled', 'held', 'closed'] as const;

const talkStatusSchema = z.enum(TALK_STATUSES);
const questionIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const questionSchema = z.object({
  id: questionIdSchema,
  text: z.string().trim().min(1).max(MAX_TEXT_LIST_ITEM_LENGTH),
});

const questionListSchema = z
  .array(questionSchema)
  .max(MAX_TEXT_LIST_ITEM_COUNT)
  .refine(
    questions => new Set(questions.map(({ id }) => id)).size === questions.length,
    'Expected unique ids'
  );

export const talkAnswerSchema = z.object({
  by: z.enum(['student', 'guardian']),
  questionId: z.string(),
  text: z.string(),
  userId: idSchema.nullable(),
});

/** The time that staff set, or a time slot that a guardian booked. */
const appointmentSchema = z.object({
  timeSlotId: idSchema.nullable(),
  guardianName: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: z.string(),
});

/** A talk in a list. It holds nothing that anyone has written about the child. */
const developmentTalkListItemSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  teacherId: idSchema.nullable(),
  teacherName: z.string().nullable(),
  status: talkStatusSchema,
  /** A guardian's own booking, else the time that staff set, else (for staff) the first booking. */
  scheduledAt: instantSchema.nullable(),
  appointments: z.array(appointmentSchema),
  questionCount: z.number(),
  /** The number of questions with an answer that the caller may see. */
  answerCounts: z.object({ student: z.number(), guardian: z.number() }),
  version: z.number(),
  createdAt: instantSchema,
  heldAt: instantSchema.nullable(),
});

export const developmentTalkSchema = developmentTalkListItemSchema
  .extend({
    questions: z.array(questionSchema),
    answers: z.array(talkAnswerSchema.extend({ userName: z.string().nullable() })),
    /** Empty for families until the talk is held, like `goals`. */
    summary: z.string(),
    goals: z.array(z.string()),
    /** The agreed goals of the child's preceding talk in the school. */
    previousGoals: z.array(z.string()),
    /** True when the caller is a guardian and a time slot is free. */
    canBook: z.boolean(),
    /** The selected log entries, also those that the family cannot see. Empty for families. */
    logEntryIds: z.array(idSchema),
  })
  .meta({ id: 'DevelopmentTalk' });

export const developmentTalkExportSchema = z.object({
  talk: developmentTalkSchema,
  logEntries: z.array(logEntrySchema),
});

export const talkQuestionsFormSchema = z.object({ questions: questionListSchema });

export const developmentTalkCreateSchema = talkQuestionsFormSchema.extend({
  id: idSchema,
  studentId: idSchema,
});

export const developmentTalkBatchFormSchema = talkQuestionsFormSchema.extend({
  studentIds: childIdsSchema.min(1),
});

export const developmentTalkBatchSchema = developmentTalkBatchFormSchema.extend({ id: idSchema });

export const talkSummaryFormSchema = z.object({
  summary: z.string().trim().max(MAX_TALK_SUMMARY_LENGTH),
  goals: textListSchema,
});

export const developmentTalkUpdateSchema = talkSummaryFormSchema
  .extend({
    questions: questionListSchema,
    scheduledAt: instantSchema.nullable(),
    durationMinutes: talkDurationSchema,
    location: titleSchema,
    status: talkStatusSchema,
    logEntryIds: createIdListSchema(MAX_TALK_LOG_ENTRY_COUNT),
  })
  .partial()
  .extend({ version: versionSchema });

export const talkAnswerParamsSchema = idParamsSchema.extend({ questionId: questionIdSchema });

/** A blank `text` removes the answer. */
export const talkAnswerInputSchema = z.object({ text: z.string().max(MAX_TALK_ANSWER_LENGTH) });

export const developmentTalkQuerySchema = scopedPageQuerySchema.extend({
  studentId: idSchema.optional(),
});

export const developmentTalkPageSchema = createPageSchema(developmentTalkListItemSchema);

export const developmentTalkFeedSchema = z.object({
  developmentTalks: z.array(developmentTalkListItemSchema),
});

export type TalkStatus = z.infer<typeof talkStatusSchema>;
export type TalkQuestion = z.infer<typeof questionSchema>;
export type TalkAnswer = z.infer<typeof talkAnswerSchema>;
export type TalkAppointment = z.infer<typeof appointmentSchema>;
export type DevelopmentTalk = z.infer<typeof developmentTalkSchema>;
export type DevelopmentTalkListItem = z.infer<typeof developmentTalkListItemSchema>;
export type DevelopmentTalkExport = z.infer<typeof developmentTalkExportSchema>;
export type DevelopmentTalkCreate = z.infer<typeof developmentTalkCreateSchema>;
export type DevelopmentTalkBatch = z.infer<typeof developmentTalkBatchSchema>;
export type DevelopmentTalkUpdate = z.infer<typeof developmentTalkUpdateSchema>;
export type DevelopmentTalkQuery = z.infer<typeof developmentTalkQuerySchema>;

/** From `held`, questions, answers and bookings are locked, and families see the summary. */
export function hasBeenHeld({ status }: { status: TalkStatus }): boolean {
  return status === 'held' || status === 'closed';
}
