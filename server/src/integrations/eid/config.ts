import { z } from 'zod';

export const eidConfigSchema = z.object({});
