import { z } from 'zod';

import { idSchema } from './common';
import { roleSchema } from './roles';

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

export const deviceSchema = z.object({
  pushToken: z.string().regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1024 printable ASCII characters'),
  platform: z.enum(['ios', 'android']),
});

/** HH:mm in Europe/Stockholm. A period whose `end` is before its `start` spans midnight. */
const quietHoursSchema = z
  .object({ start: z.iso.time({ precision: -1 }), end: z.iso.time({ precision: -1 }) })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'Must differ from start' });

export const notificationSettingsSchema = z.object({
  disabledCategories: z
    .array(notificationCategorySchema)
    .max(notificationCategorySchema.options.length),
  quietHours: quietHoursSchema.nullable(),
});

/** What a tap opens, and the account and scope in which the record is readable. */
export const pushDataSchema = z.object({
  kind: z.string(),
  id: idSchema,
  userId: idSchema,
  schoolId: idSchema,
  role: roleSchema,
  groupId: idSchema.nullish(),
  childId: idSchema.nullish(),
});

export type NotificationCategory = z.infer<typeof notificationCategorySchema>;
export type Device = z.infer<typeof deviceSchema>;
export type QuietHours = z.infer<typeof quietHoursSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
