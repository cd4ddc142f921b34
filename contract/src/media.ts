import { z } from 'zod';

import {
  createIdListSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_CAPTION_LENGTH,
  MAX_CHILDREN_PER_RECORD,
  MAX_FILE_NAME_LENGTH,
} from './limits';

const mediaSourceSchema = z.enum(['camera', 'gallery', 'share', 'drive', 'file']);

export const mediaSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['image', 'document']),
    mime: z.string(),
    bytes: z.number(),
    fileName: z.string(),
    width: z.number().optional(),
    height: z.number().optional(),
    url: z.string(),
    thumbnailUrl: z.string().optional(),
    caption: z.string().optional(),
    /** Staff only. */
    taggedChildIds: z.array(idSchema).optional(),
    /** Staff only. Why some or all families cannot see the photo; absent when all can. */
    restriction: z.enum(['ownFamily', 'siblingsOnly', 'pendingReview', 'staffOnly']).optional(),
  })
  .meta({ id: 'Media' });

export const mediaPageSchema = createPageSchema(mediaSchema);

export const mediaUploadSchema = z.object({
  id: idSchema,
  fileName: z.string().trim().normalize().min(1).max(MAX_FILE_NAME_LENGTH),
  source: mediaSourceSchema,
});

export const mediaIdsSchema = createIdListSchema(MAX_ATTACHMENT_COUNT);
export const childIdsSchema = createIdListSchema(MAX_CHILDREN_PER_RECORD);

/** The fields that accompany `mediaIds` or `attachmentIds` in every write. */
export const attachmentDetailsSchema = z.object({
  /** Media id → tagged child ids. A photo without a key keeps its stored tags. */
  photoTags: z.record(idSchema, childIdsSchema).optional(),
  /**
   * Media id → the tags that the author started from. With a key, `photoTags` removes only those,
   * so that a tag that a colleague has added meanwhile stays.
   */
  basePhotoTags: z.record(idSchema, childIdsSchema).optional(),
  /** Media id → caption. A photo without a key keeps its stored caption. */
  captions: z.record(idSchema, z.string().trim().max(MAX_CAPTION_LENGTH)).optional(),
  /**
   * The children without `group` permission that the author was asked about. If another child
   * in the audience lacks it when the write arrives, the untagged photos are held for review.
   */
  knownRestrictedChildIds: createIdListSchema(2000).optional(),
  /**
   * The same for the department's other groups, whose children the author does not know: the
   * group's `latestDepartmentRestrictionAt` when the author was asked.
   */
  knownDepartmentRestrictionAt: instantSchema.nullish(),
});

export const unassignedMediaCreateSchema = attachmentDetailsSchema.extend({
  id: idSchema,
  groupId: idSchema,
  mediaIds: mediaIdsSchema.min(1),
});

export const groupMediaQuerySchema = pageQuerySchema.extend({ groupId: idSchema });

export type Media = z.infer<typeof mediaSchema>;
export type MediaSource = z.infer<typeof mediaSourceSchema>;
export type MediaUpload = z.infer<typeof mediaUploadSchema>;
export type AttachmentDetails = z.infer<typeof attachmentDetailsSchema>;
export type UnassignedMediaCreate = z.infer<typeof unassignedMediaCreateSchema>;
