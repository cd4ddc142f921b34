import { z } from 'zod';

export const planFeedSchema = z.object({});
