import { z } from 'zod';

export const storageConfigSchema = z.object({ MEDIA_DIRECTORY: z.string().default('.data/media') });
