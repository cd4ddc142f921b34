import { z } from 'zod';

export const learningLogFeedSchema = z.object({});
