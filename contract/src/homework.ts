import { z } from 'zod';

export const homeworkFeedSchema = z.object({});
