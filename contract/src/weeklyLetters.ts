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
import { hasContent } from './documentation';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';
import { richTextInputSchema, richTextSchema } from './richText';
import { textListSchema } from './textList';
import { isoWeekSchema } from './weeks';

export const weeklyLetterSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    year: z.number(),
    week: z.number(),
    weekStartDate: dateSchema,
    status: publicationStatusSchema,
    title: z.string(),
    body: richTextSchema,
    reminders: z.array(z.string()),
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    version: z.number(),
    createdAt: instantSchema,
    /** The publication time that the author requested. */
    publishAt: instantSchema.nullable(),
    /** When families can first read the letter. Null for a draft, in the future while scheduled. */
    publishedAt: instantSchema.nullable(),
    isScheduled: z.boolean(),
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
    /** Staff get the readers in their groups; anyone else gets at most their own id. */
    readBy: z.array(z.string()),
    /** Guardians and students only. */
    isUnread: z.boolean().optional(),
    /** Staff only. Children in the audience with a guardian who has read the letter. */
    readChildCount: z.number().optional(),
    /** Staff only. Children in the caller's groups whose families can read the letter. */
    audienceChildCount: z.number().optional(),
  })
  .meta({ id: 'WeeklyLetter' });

/** The fields that the editor's form holds. */
export const weeklyLetterFormSchema = isoWeekSchema.extend({
  groupId: idSchema,
  title: titleSchema,
  body: richTextInputSchema,
  reminders: textListSchema,
  publishAt: instantSchema.nullable(),
});

export const weeklyLetterCreateSchema = weeklyLetterFormSchema.extend({
  ...attachmentDetailsSchema.shape,
  id: idSchema,
  title: titleSchema.default(''),
  reminders: textListSchema.default([]),
  publishAt: instantSchema.nullable().default(null),
  mediaIds: mediaIdsSchema.default([]),
  status: publicationStatusSchema.default('published'),
});

export const weeklyLetterUpdateSchema = weeklyLetterFormSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
  status: publicationStatusSchema.optional(),
});

export const weeklyLetterQuerySchema = scopedPageQuerySchema.extend({
  status: z.enum(['draft', 'published', 'deleted']).optional(),
});

export const weeklyLetterPageSchema = createPageSchema(weeklyLetterSchema);

/** Content that a new letter can start from. */
const weeklyLetterTemplateSchema = z.object({
  source: z.enum(['previousLetter', 'weekSummary']),
  body: richTextSchema,
  reminders: z.array(z.string()),
  media: z.array(mediaSchema),
});

export const weeklyLetterTemplatePageSchema = createPageSchema(weeklyLetterTemplateSchema);

export const weeklyLetterTemplateQuerySchema = z.object({
  groupId: idSchema,
  year: z.coerce.number().pipe(isoWeekSchema.shape.year),
  week: z.coerce.number().pipe(isoWeekSchema.shape.week),
});

export const weeklyLetterFeedSchema = z.object({ weeklyLetters: z.array(weeklyLetterSchema) });

export type WeeklyLetter = z.infer<typeof weeklyLetterSchema>;
export type WeeklyLetterForm = z.infer<typeof weeklyLetterFormSchema>;
export type WeeklyLetterCreate = z.infer<typeof weeklyLetterCreateSchema>;
export type WeeklyLetterUpdate = z.infer<typeof weeklyLetterUpdateSchema>;
export type WeeklyLetterQuery = z.infer<typeof weeklyLetterQuerySchema>;
export type WeeklyLetterTemplate = z.infer<typeof weeklyLetterTemplateSchema>;
export type WeeklyLetterTemplateQuery = z.infer<typeof weeklyLetterTemplateQuerySchema>;

/** A letter needs a title, text, a reminder or an attachment. */
export function hasWeeklyLetterContent(
  letter: Pick<WeeklyLetterForm, 'title' | 'body' | 'reminders'>,
  attachmentCount: number
): boolean {
  return letter.reminders.length > 0 || hasContent({ ...letter, attachmentCount });
}
