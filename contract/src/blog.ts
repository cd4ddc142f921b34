import { z } from 'zod';

import {
  createPageSchema,
  idSchema,
  instantSchema,
  monthSchema,
  publicationStatusSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';
import { goalIdsSchema, linkedGoalSchema } from './goals';
import { attachmentDetailsSchema, childIdsSchema, mediaIdsSchema, mediaSchema } from './media';
import { planLinkSchema } from './plans';
import { richTextInputSchema, richTextSchema } from './richText';

const audienceSchema = z.enum(['group', 'department']);

export const blogPostSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    audience: audienceSchema,
    status: publicationStatusSchema,
    title: z.string(),
    body: richTextSchema,
    mediaIds: z.array(idSchema),
    media: z.array(mediaSchema),
    goalIds: z.array(idSchema),
    goals: z.array(linkedGoalSchema),
    ...planLinkSchema.shape,
    commentCount: z.number(),
    version: z.number(),
    canEdit: z.boolean(),
    createdAt: instantSchema,
    publishedAt: instantSchema.nullable(),
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
    /** Guardians only. */
    isUnread: z.boolean().optional(),
    /** Staff only. */
    childIds: z.array(idSchema).optional(),
    /** Staff only. */
    copyToLogs: z.boolean().optional(),
    /** Staff only. Children in the caller's groups with a guardian who has read the post. */
    readChildCount: z.number().optional(),
    /** Staff only. Children in the caller's groups whom the post was published to. */
    audienceChildCount: z.number().optional(),
  })
  .meta({ id: 'BlogPost' });

/** The fields that the editor's form holds. */
export const blogPostFormSchema = z.object({
  groupId: idSchema,
  audience: audienceSchema,
  title: titleSchema,
  body: richTextInputSchema,
  childIds: childIdsSchema,
  /** Puts the published post in the learning logs of `childIds`. */
  copyToLogs: z.boolean(),
  goalIds: goalIdsSchema,
  planId: idSchema.nullish(),
  /** On an edit: repeats the changes in the copies that the logs already have. */
  applyToCopies: z.boolean().optional(),
});

export const blogPostCreateSchema = blogPostFormSchema.extend({
  ...attachmentDetailsSchema.shape,
  id: idSchema,
  title: titleSchema.default(''),
  childIds: childIdsSchema.default([]),
  copyToLogs: z.boolean().default(false),
  goalIds: goalIdsSchema.default([]),
  mediaIds: mediaIdsSchema.default([]),
  status: publicationStatusSchema.default('published'),
});

export const blogPostUpdateSchema = blogPostFormSchema.partial().extend({
  ...attachmentDetailsSchema.shape,
  version: versionSchema,
  mediaIds: mediaIdsSchema.optional(),
  status: publicationStatusSchema.optional(),
});

export const blogPostQuerySchema = scopedPageQuerySchema.extend({
  month: monthSchema.optional(),
  status: z.enum(['draft', 'published', 'deleted']).optional(),
});

export const blogPostPageSchema = createPageSchema(blogPostSchema);

export type BlogAudience = z.infer<typeof audienceSchema>;
export type BlogPost = z.infer<typeof blogPostSchema>;
export type BlogPostForm = z.infer<typeof blogPostFormSchema>;
export type BlogPostCreate = z.infer<typeof blogPostCreateSchema>;
export type BlogPostUpdate = z.infer<typeof blogPostUpdateSchema>;
export type BlogPostQuery = z.infer<typeof blogPostQuerySchema>;
