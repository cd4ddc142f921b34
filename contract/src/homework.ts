import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';
import { richTextInputSchema, richTextSchema } from './richText';

export const homeworkSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    title: z.string(),
    subject: z.string(),
    body: richTextSchema,
    dueDate: dateSchema,
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    version: z.number(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Homework' });

/** The fields that the editor's form holds. */
export const homeworkFormSchema = z.object({
  groupId: idSchema,
  title: titleSchema.min(1),
  subject: titleSchema,
  body: richTextInputSchema,
  dueDate: dateSchema.startsWith('2', 'Expected a year from 2000 to 2999'),
});

export const homeworkCreateSchema = homeworkFormSchema.extend({
  ...attachmentDetailsSchema.shape,
  id: idSchema,
  subject: titleSchema.default(''),
  mediaIds: mediaIdsSchema.default([]),
});

export const homeworkUpdateSchema = homeworkFormSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
});

export const homeworkQuerySchema = scopedPageQuerySchema.extend({
  /** `current` is due this week or later, earliest first. Every other list has the latest first. */
  view: z.enum(['current', 'past', 'deleted']).optional(),
});

export const homeworkPageSchema = createPageSchema(homeworkSchema);

export const homeworkFeedSchema = z.object({ homework: z.array(homeworkSchema) });

export type Homework = z.infer<typeof homeworkSchema>;
export type HomeworkForm = z.infer<typeof homeworkFormSchema>;
export type HomeworkCreate = z.infer<typeof homeworkCreateSchema>;
export type HomeworkUpdate = z.infer<typeof homeworkUpdateSchema>;
export type HomeworkQuery = z.infer<typeof homeworkQuerySchema>;
