import { z } from 'zod';

export const driveConfigSchema = z.object({
  GOOGLE_DRIVE_CLIENT_ID: z.string().optional(),
  GOOGLE_DRIVE_CLIENT_SECRET: z.string().optional(),
  ONEDRIVE_CLIENT_ID: z.string().optional(),
  ONEDRIVE_CLIENT_SECRET: z.string().optional(),
  ONEDRIVE_TENANT: z
    .string()
    .regex(/^\w[\w.-]*$/, 'Expected common, organizations, consumers or a tenant id')
    .optional(),
});
