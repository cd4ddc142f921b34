import { z } from 'zod';

export const developmentTalkFeedSchema = z.object({});
