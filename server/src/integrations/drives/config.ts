import { z } from 'zod';

export const driveConfigSchema = z.object({});
