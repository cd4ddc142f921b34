import { z } from 'zod';

import {
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionSchema,
} from './common';
import { MAX_COMMENT_LENGTH } from './limits';

const commentParentSchema = z.object({
  parentType: z.enum(['blog', 'log', 'submission']),
  parentId: idSchema,
});

export const commentSchema = commentParentSchema
  .extend({
    id: idSchema,
    /** Null when the author belongs to another family or has been erased. */
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    isAuthorStaff: z.boolean(),
    body: z.string(),
    version: z.number(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Comment' });

const bodySchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);

export const commentFormSchema = commentParentSchema.extend({ body: bodySchema });
export const commentCreateSchema = commentFormSchema.extend({ id: idSchema });
export const commentUpdateSchema = z.object({ body: bodySchema, version: versionSchema });
export const commentQuerySchema = pageQuerySchema.extend(commentParentSchema.shape);
export const commentPageSchema = createPageSchema(commentSchema);

export type Comment = z.infer<typeof commentSchema>;
export type CommentParent = z.infer<typeof commentParentSchema>;
export type CommentForm = z.infer<typeof commentFormSchema>;
export type CommentCreate = z.infer<typeof commentCreateSchema>;
export type CommentUpdate = z.infer<typeof commentUpdateSchema>;
export type CommentQuery = z.infer<typeof commentQuerySchema>;
