import { compact } from 'es-toolkit';
import type { Knex } from 'knex';

import type { DatabaseContext } from '../context';
import { hashSha256 } from '../hashing';

export type Bindings = Record<string, Knex.RawBinding | readonly (string | null)[]>;

/** Builds a SQL fragment with `:name` bindings. A binding can itself be a fragment. */
export function buildSql(db: Knex, sql: string, bindings: Bindings = {}): Knex.Raw {
  return db.raw(sql, bindings as Knex.ValueDict);
}

/**
 * Builds the right side of `column = any(ids)`. A single id becomes an equality, because PostgreSQL
 * assumes ten elements in an array parameter, and then plans every call anew or skips the index.
 */
export function buildAnyOperand(db: Knex, ids: readonly string[]): Knex.Raw {
  return ids.length === 1
    ? buildSql(db, ':id', { id: ids[0] })
    : buildSql(db, 'any(:ids)', { ids });
}

/** Joins the filters with `and`, skipping the falsy ones. */
export function joinFilters(db: Knex, filters: (Knex.Raw | false | '' | undefined)[]): Knex.Raw {
  const presentFilters = compact(filters);
  return db.raw(presentFilters.map(() => '(?)').join(' and '), presentFilters);
}

/**
 * Runs `sql` as a prepared statement, which each connection keeps. Pass every value as a binding,
 * and lists as `= any(:ids)`, so that the number of distinct statements stays bounded.
 */
export async function queryRows<Row>(db: Knex, sql: string, bindings: Bindings): Promise<Row[]> {
  const statement = buildSql(db, sql, bindings).toSQL();
  const result = await db
    .raw<{ rows: Row[] }>(statement.sql, statement.bindings)
    .options({ name: hashSha256(statement.sql) });
  return result.rows;
}

/** Calls `operation` with a copy of `context` whose `db` is a transaction. */
export function runInTransaction<Context extends DatabaseContext, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>
): Promise<Result> {
  return context.db.transaction(db => operation({ ...context, db }));
}
