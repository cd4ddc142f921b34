import { z } from 'zod';

export const s3ConfigSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string(),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export const storageConfigSchema = s3ConfigSchema
  .partial()
  .extend({ MEDIA_DIRECTORY: z.string().default('.data/media') });

export type S3Config = z.infer<typeof s3ConfigSchema>;
