import { z } from 'zod';

export const pushConfigSchema = z.object({
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_IOS_BUNDLE_ID: z.string().default('se.kvist.app'),
});
