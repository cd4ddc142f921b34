import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { roleSchema, schoolKindSchema } from './roles';

const localeSchema = z.enum(['sv', 'en']);
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const usernameSchema = z.string().trim().normalize().toLowerCase().min(1).max(200);

export const passwordSignInSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
});

export const activationSchema = z.object({
  username: usernameSchema,
  code: z.string().trim().min(1).max(100),
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  /** Required unless the session has just signed in with e-ID. */
  currentPassword: passwordSchema.optional(),
  newPassword: newPasswordSchema,
});

export const passwordStatusSchema = z.object({
  /** Null for a person who uses only e-ID, and so can have no password. */
  username: z.string().nullable(),
  requiresCurrentPassword: z.boolean(),
});

const schoolSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: schoolKindSchema,
  roles: z.array(roleSchema),
});

export const profileSchema = z.object({
  user: z.object({
    id: idSchema,
    displayName: z.string(),
    locale: localeSchema,
    eIdLinked: z.boolean(),
    createdAt: instantSchema,
  }),
  schools: z.array(schoolSchema),
});

export const profileUpdateSchema = z.object({ locale: localeSchema });
export const sessionSchema = profileSchema.extend({ token: z.string() });

export const activationCodeSchema = z.object({
  username: z.string(),
  code: z.string(),
  expiresAt: instantSchema,
});

export type Locale = z.infer<typeof localeSchema>;
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;
export type Activation = z.infer<typeof activationSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type PasswordStatus = z.infer<typeof passwordStatusSchema>;
export type School = z.infer<typeof schoolSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ActivationCode = z.infer<typeof activationCodeSchema>;
