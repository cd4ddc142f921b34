import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_TITLE_LENGTH } from './limits';

/** Lowercased, because iOS generates uppercase UUIDs and PostgreSQL returns lowercase ones. */
export const idSchema = z.guid().toLowerCase();
/** Near the years 0 and 9999, an offset or an added day gives a value that PostgreSQL refuses. */
const yearCheck = z.refine<string>(text => /^[12]/.test(text), 'Expected a year from 1000 to 2999');
export const instantSchema = z.iso.datetime({ offset: true }).check(yearCheck);
export const dateSchema = z.iso.date().check(yearCheck);
export const monthSchema = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const versionSchema = z.int32().positive();
export const titleSchema = z.string().trim().max(MAX_TITLE_LENGTH);
export const publicationStatusSchema = z.enum(['draft', 'published']);
export const idParamsSchema = z.object({ id: idSchema });

export type PublicationStatus = z.infer<typeof publicationStatusSchema>;

export function createIdListSchema(maxLength: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxLength)
    .refine(ids => new Set(ids).size === ids.length, 'Expected unique ids');
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(1000).optional(),
});

/** Staff narrow a list by `groupId`, guardians by `childId`. */
export const scopeQuerySchema = z.object({
  groupId: idSchema.optional(),
  childId: idSchema.optional(),
});

export const scopedPageQuerySchema = pageQuerySchema.extend(scopeQuerySchema.shape);

export const MAX_PERSON_QUERY_LENGTH = 100;

export const personPageQuerySchema = pageQuerySchema.extend({
  /** The last person's id, which keeps names out of URLs and proxy logs. */
  cursor: idSchema.optional(),
  /** A part of the name or username. */
  query: z.string().trim().max(MAX_PERSON_QUERY_LENGTH).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
export type PersonPageQuery = z.infer<typeof personPageQuerySchema>;
export type ScopeQuery = z.infer<typeof scopeQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>
): z.ZodObject<{ items: z.ZodArray<z.ZodType<Item>>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
