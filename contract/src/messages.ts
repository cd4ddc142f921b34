import { z } from 'zod';

export const messageFeedSchema = z.object({});
