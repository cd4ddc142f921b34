import { z } from 'zod';

export const pushConfigSchema = z.object({});
