import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageQuerySchema,
  publicationStatusSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';
import { goalAreaNameSchema, goalAreaSchema, goalIdsSchema, linkedGoalSchema } from './goals';
import { attachmentDetailsSchema, childIdsSchema, mediaIdsSchema, mediaSchema } from './media';
import { planLinkSchema } from './plans';
import { richTextInputSchema, richTextSchema } from './richText';

export const MAX_LOG_NOTE_LENGTH = 2000;
export const CHART_MONTH_COUNT = 5;
const LOG_REMINDER_DAYS = 14;

/** `owner` is the child or student whose log it is. */
const logAuthorKindSchema = z.enum(['staff', 'guardian', 'owner']);
const noteSchema = z.string().trim().max(MAX_LOG_NOTE_LENGTH);
const perChildNotesSchema = z.record(idSchema, noteSchema);
const ownerUserIdsSchema = childIdsSchema.min(1);

export const logEntrySchema = z
  .object({
    id: idSchema,
    ownerUserId: idSchema,
    ownerName: z.string(),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    authorKind: logAuthorKindSchema,
    status: publicationStatusSchema,
    /** True while a photo that the child took on a staff device is hidden from guardians. */
    isAwaitingApproval: z.boolean(),
    title: z.string(),
    body: richTextSchema,
    childQuote: z.string(),
    perChildNote: z.string(),
    occurredOn: dateSchema,
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    goalIds: z.array(idSchema),
    goals: z.array(linkedGoalSchema),
    ...planLinkSchema.shape,
    commentCount: z.number(),
    latestComment: z.object({ authorName: z.string().nullable(), body: z.string() }).nullable(),
    version: z.number(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
    createdAt: instantSchema,
    publishedAt: instantSchema.nullable(),
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
    /** Staff only. */
    staffNote: z.string().optional(),
    /** Staff only. The number of other logs, among the caller's children, that have a copy. */
    otherCopyCount: z.number().optional(),
  })
  .meta({ id: 'LogEntry' });

const contentSchema = z.object({
  title: titleSchema,
  body: richTextInputSchema,
  childQuote: noteSchema,
  staffNote: noteSchema,
  occurredOn: dateSchema,
  goalIds: goalIdsSchema,
  planId: idSchema.nullish(),
});

/** The fields that the editor's form holds. */
export const logEntryFormSchema = contentSchema.extend({
  ownerUserIds: ownerUserIdsSchema,
  /** Child id → a line that only that child's copy has. */
  perChildNotes: perChildNotesSchema,
});

const createFieldsSchema = contentSchema.extend({
  ...attachmentDetailsSchema.shape,
  id: idSchema,
  title: titleSchema.default(''),
  childQuote: noteSchema.default(''),
  staffNote: noteSchema.default(''),
  /** Today by default. */
  occurredOn: dateSchema.optional(),
  goalIds: goalIdsSchema.default([]),
  mediaIds: mediaIdsSchema.default([]),
  status: publicationStatusSchema.default('published'),
});

export const logEntryCreateSchema = createFieldsSchema.extend({ ownerUserId: idSchema });

export const logEntryBatchCreateSchema = createFieldsSchema.extend({
  ownerUserIds: ownerUserIdsSchema,
  perChildNotes: perChildNotesSchema.default({}),
});

export const logEntryUpdateSchema = logEntryFormSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
  status: publicationStatusSchema.optional(),
  /** Staff only. Shows an entry that awaits approval to the guardians. */
  isApproved: z.literal(true).optional(),
  /** Staff only. Repeats what this request changes in the entry's copies. */
  applyToCopies: z.boolean().optional(),
  /** Staff only. Edits the batch as a whole: `mediaIds` then lists the media of every copy. */
  ownerUserIds: ownerUserIdsSchema.optional(),
});

const periodSchema = z.object({ from: dateSchema.optional(), to: dateSchema.optional() });

const logFilterSchema = periodSchema.extend({
  area: goalAreaNameSchema.optional(),
  authorKind: logAuthorKindSchema.optional(),
  status: z.enum(['draft', 'published', 'awaitingApproval', 'deleted']).optional(),
});

export const logEntryQuerySchema = scopedPageQuerySchema.extend({
  ...logFilterSchema.shape,
  ownerUserId: idSchema.optional(),
});

export const portfolioQuerySchema = pageQuerySchema.extend({
  ...periodSchema.shape,
  ownerUserId: idSchema,
});

const logSummarySchema = z.object({
  childId: idSchema,
  childName: z.string(),
  awaitingApprovalCount: z.number(),
  /** Entries from home do not count: the date shows whom the staff have missed. */
  lastEntryOn: dateSchema.nullable(),
  /** Counted from the start of the membership when the child has no entry. */
  daysWithoutEntry: z.number(),
});

export const logOverviewQuerySchema = z.object({
  groupId: idSchema,
  /** The chart's last month; the current one by default. */
  month: monthSchema.optional(),
});

export const logOverviewSchema = z.object({
  children: z.array(logSummarySchema),
  months: z.array(monthSchema),
  /** `counts` has one number for each of `months`. */
  areas: z.array(goalAreaSchema.extend({ counts: z.array(z.number()) })),
});

export const coverageRecordQuerySchema = pageQuerySchema.extend({
  groupId: idSchema,
  area: goalAreaNameSchema,
  month: monthSchema,
});

/** A blog post or log entry that a cell of the chart counts. */
const coverageRecordSchema = z.object({
  id: idSchema,
  type: z.enum(['blog', 'log']),
  title: z.string(),
  body: richTextSchema,
  occurredOn: dateSchema,
  childNames: z.array(z.string()),
  media: z.array(mediaSchema),
});

export const logEntryPageSchema = createPageSchema(logEntrySchema);
export const logPageSchema = logEntryPageSchema.extend({
  /** For staff, on the first page of one owner's log: all of its published entries. */
  entryCount: z.int().optional(),
});
export const coverageRecordPageSchema = createPageSchema(coverageRecordSchema);

export const learningLogFeedSchema = z.object({
  /** Guardians and students: the newest entries that others have written. */
  logEntries: z.array(logEntrySchema),
  /** Preschool staff: the children who are due an entry or have photos awaiting approval. */
  logReminders: z.array(logSummarySchema),
});

export type LogAuthorKind = z.infer<typeof logAuthorKindSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogPage = z.infer<typeof logPageSchema>;
export type LogEntryForm = z.infer<typeof logEntryFormSchema>;
export type LogEntryCreate = z.infer<typeof logEntryCreateSchema>;
export type LogEntryBatchCreate = z.infer<typeof logEntryBatchCreateSchema>;
export type LogEntryUpdate = z.infer<typeof logEntryUpdateSchema>;
export type LogEntryQuery = z.infer<typeof logEntryQuerySchema>;
export type LogFilter = z.infer<typeof logFilterSchema>;
export type LogPeriod = z.infer<typeof periodSchema>;
export type PortfolioQuery = z.infer<typeof portfolioQuerySchema>;
export type LogSummary = z.infer<typeof logSummarySchema>;
export type LogOverview = z.infer<typeof logOverviewSchema>;
export type LogOverviewQuery = z.infer<typeof logOverviewQuerySchema>;
export type CoverageRecord = z.infer<typeof coverageRecordSchema>;
export type CoverageRecordQuery = z.infer<typeof coverageRecordQuerySchema>;

export function isEntryOverdue({ daysWithoutEntry }: LogSummary): boolean {
  return daysWithoutEntry >= LOG_REMINDER_DAYS;
}

/** A quote is one child's words, so it cannot be written to several logs. */
export function hasSharedQuote(entry: { childQuote?: string; ownerUserIds?: string[] }): boolean {
  const { childQuote = '', ownerUserIds = [] } = entry;
  return childQuote !== '' && ownerUserIds.length > 1;
}
