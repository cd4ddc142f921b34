import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema } from './common';

const readReceiptSchema = z.object({
  childId: idSchema,
  childName: z.string(),
  guardians: z.array(
    z.object({ id: idSchema, displayName: z.string(), readAt: instantSchema.nullable() })
  ),
});

export const readReceiptPageSchema = createPageSchema(readReceiptSchema);

export type ReadReceipt = z.infer<typeof readReceiptSchema>;
