import { z } from 'zod';

export const healthSchema = z.object({ status: z.literal('ok') });

/** Tells the app which optional integrations this installation has settings for. */
export const serverConfigSchema = z.object({
  eid: z.boolean(),
  push: z.boolean(),
  drives: z.array(z.enum(['google', 'microsoft'])),
});

export type IntegrationStatus = z.infer<typeof serverConfigSchema>;
