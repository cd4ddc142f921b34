import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { serverConfigSchema } from './system';

export const MAX_DRIVE_QUERY_LENGTH = 200;

const driveProviderNameSchema = serverConfigSchema.shape.drives.element;
/** One or two of the provider's ids. The pattern makes them safe in a URL path and a query. */
const driveItemIdSchema = z
  .string()
  .max(500)
  .regex(/^[\w!-]+(\/[\w!-]+)?$/, 'Expected the id of a listed item');

export const driveParamsSchema = z.object({ provider: driveProviderNameSchema });

const driveSchema = driveParamsSchema.extend({
  status: z.enum(['disconnected', 'connected', 'reconnectRequired']),
});
export const drivePageSchema = createPageSchema(driveSchema);

const driveItemSchema = z.object({
  id: z.string(),
  /** `sharedWithMe` is a virtual directory, which the app names in the user's language. */
  kind: z.enum(['directory', 'sharedWithMe', 'image', 'document']),
  name: z.string(),
  /** Absent for directories, and for documents that are exported on demand. */
  bytes: z.number().optional(),
  modifiedAt: instantSchema.optional(),
});
export const driveItemPageSchema = createPageSchema(driveItemSchema);

/** `query` searches the whole drive. Without it, `parentId` or else the root is listed. */
export const driveItemQuerySchema = pageQuerySchema.extend({
  cursor: z.string().max(4000).optional(),
  parentId: driveItemIdSchema.optional(),
  query: z.string().trim().max(MAX_DRIVE_QUERY_LENGTH).optional(),
});

export const driveImportSchema = z.object({ id: idSchema, fileId: driveItemIdSchema });

export type DriveProviderName = z.infer<typeof driveProviderNameSchema>;
export type Drive = z.infer<typeof driveSchema>;
export type DriveItem = z.infer<typeof driveItemSchema>;
export type DriveItemQuery = z.infer<typeof driveItemQuerySchema>;
export type DriveImport = z.infer<typeof driveImportSchema>;
