import { z } from 'zod';

export const attendanceFeedSchema = z.object({});
