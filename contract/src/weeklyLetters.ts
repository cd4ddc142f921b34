import { z } from 'zod';

export const weeklyLetterFeedSchema = z.object({});
