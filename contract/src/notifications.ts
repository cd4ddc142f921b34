import { z } from 'zod';

/** Users turn notifications on and off by category. */
export const notificationCategorySchema = z.enum([
  'blog',
  'learningLog',
  'messages',
  'attendance',
  'weeklyLetters',
  'developmentTalks',
  'planning',
  'schoolWork',
]);

export type NotificationCategory = z.infer<typeof notificationCategorySchema>;
