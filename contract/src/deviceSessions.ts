import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema } from './common';

/** The value of the optional `X-Device-Name` header, such as `iPad`. */
export const deviceNameSchema = z.string().trim().min(1).max(100);

const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export const deviceSessionPageSchema = createPageSchema(deviceSessionSchema);

export type DeviceSession = z.infer<typeof deviceSessionSchema>;
