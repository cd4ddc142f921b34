import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, scopedPageQuerySchema } from './common';
import { roleSchema } from './roles';

export const MAX_SEARCH_QUERY_LENGTH = 100;

const searchKindSchema = z.enum([
  'person',
  'blog',
  'log',
  'plan',
  'assignment',
  'homework',
  'weeklyLetter',
  'message',
  'broadcast',
]);

export const searchQuerySchema = scopedPageQuerySchema.extend({
  query: z.string().trim().min(1).max(MAX_SEARCH_QUERY_LENGTH),
  kind: searchKindSchema.optional(),
});

/** Offsets in UTF-16 code units. `end` is exclusive. */
const textRangeSchema = z.object({ start: z.number(), end: z.number() });

const searchResultSchema = z
  .object({
    id: idSchema,
    kind: searchKindSchema,
    /** Plain text, as is `snippet`. */
    title: z.string(),
    titleMatches: z.array(textRangeSchema),
    snippet: z.string(),
    snippetMatches: z.array(textRangeSchema),
    /** True when `snippet` comes from a staff note. */
    isStaffNote: z.boolean().optional(),
    /** Absent for a person. */
    sortAt: instantSchema.optional(),
    /** One of the caller's groups that the result belongs to. */
    groupId: idSchema.optional(),
    /** One of the caller's children that the result concerns. */
    childId: idSchema.optional(),
    /** Messages only. */
    threadId: idSchema.optional(),
    /** People only. */
    role: roleSchema.optional(),
  })
  .meta({ id: 'SearchResult' });

export const searchResultPageSchema = createPageSchema(searchResultSchema);

export type SearchKind = z.infer<typeof searchKindSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
export type TextRange = z.infer<typeof textRangeSchema>;
