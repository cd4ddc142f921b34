import { z } from 'zod';

import { createIdListSchema, createPageSchema, idSchema, instantSchema } from './common';
import { MAX_PAGE_SIZE } from './limits';

export const photoPermissionLevelSchema = z.enum(['none', 'ownLog', 'group']);

export const photoPermissionUpdateSchema = z.object({
  level: photoPermissionLevelSchema,
  /** Required when staff record a guardian's paper answer. */
  guardianUserId: idSchema.optional(),
});

export const photoPermissionAnswerSchema = z.object({
  childId: idSchema,
  guardianUserId: idSchema,
  level: photoPermissionLevelSchema,
});

const childPhotoPermissionSchema = z.object({
  childId: idSchema,
  childName: z.string(),
  isProtected: z.boolean(),
  level: photoPermissionLevelSchema,
  guardians: z.array(
    z.object({
      id: idSchema,
      displayName: z.string(),
      level: photoPermissionLevelSchema.nullable(),
      isPaperAnswer: z.boolean(),
      answeredAt: instantSchema.nullable(),
    })
  ),
});

export const pendingPhotoReviewSchema = z.object({
  childId: idSchema,
  childName: z.string(),
  photoCount: z.number(),
});

export const photoReviewResultSchema = z.object({
  reviewedMediaIds: createIdListSchema(MAX_PAGE_SIZE).min(1),
  /** The reviewed photos in which the child appears. */
  taggedMediaIds: createIdListSchema(MAX_PAGE_SIZE),
});

export const childPhotoPermissionPageSchema = createPageSchema(childPhotoPermissionSchema);

export type PhotoPermissionLevel = z.infer<typeof photoPermissionLevelSchema>;
export type PhotoPermissionUpdate = z.infer<typeof photoPermissionUpdateSchema>;
export type PhotoPermissionAnswer = z.infer<typeof photoPermissionAnswerSchema>;
export type ChildPhotoPermission = z.infer<typeof childPhotoPermissionSchema>;
export type PendingPhotoReview = z.infer<typeof pendingPhotoReviewSchema>;
export type PhotoReviewResult = z.infer<typeof photoReviewResultSchema>;

export type PhotoAudience = 'allFamilies' | 'ownFamily' | 'siblingsOnly' | 'staffOnly';

/** Predicts who sees a photo from the levels of its tagged children, for the editor's notice. */
export function getPhotoAudience(taggedLevels: PhotoPermissionLevel[]): PhotoAudience {
  const restrictedLevels = taggedLevels.filter(level => level !== 'group');
  if (restrictedLevels.length === 0) return 'allFamilies';
  if (restrictedLevels.includes('none')) return 'staffOnly';
  return restrictedLevels.length === 1 ? 'ownFamily' : 'siblingsOnly';
}
