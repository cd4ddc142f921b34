import { idSchema, instantSchema, type Page } from '@kvist/contract/common';
import type { Knex } from 'knex';
import { z } from 'zod';

import { buildSql } from './query';
import { ValidationError } from '../http/errors';

const cursorSchema = z.tuple([z.union([instantSchema, z.iso.date()]), idSchema]);

interface KeysetOptions {
  /** The sort column and the id column, such as `blog_posts.sort_at, blog_posts.id`. */
  columns: string;
  order: 'asc' | 'desc';
  cursor: string | undefined;
}

/** Matches the rows that come after `cursor` in the given order. */
export function buildKeysetFilter(db: Knex, { columns, order, cursor }: KeysetOptions): Knex.Raw {
  if (!cursor) return buildSql(db, 'true');
  const result = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!result.success) throw new ValidationError({ cursor: 'Expected a nextCursor value' });
  const [sortKey, id] = result.data;
  return buildSql(db, `(${columns}) ${order === 'asc' ? '>' : '<'} (:sortKey, :id)`, {
    sortKey,
    id,
  });
}

/** `rows` must have been queried with `limit + 1`; the extra row shows that a next page exists. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => string
): Page<Row> {
  if (rows.length <= limit) return toSinglePage(rows);
  const lastRow = rows[limit - 1];
  const nextCursor = Buffer.from(`${getSortKey(lastRow)} ${lastRow.id}`).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor };
}

/** For lists whose length the roster bounds, such as a group's children. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
