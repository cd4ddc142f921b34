import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    /** A stable snake_case identifier, such as `version_conflict`. The app translates it. */
    code: z.string(),
    message: z.string(),
    /** Maps the path of each invalid field to its message. */
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
