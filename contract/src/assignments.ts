import { z } from 'zod';

export const assignmentFeedSchema = z.object({});
