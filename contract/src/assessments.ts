import { z } from 'zod';

export const assessmentFeedSchema = z.object({});
