import { camelCase, isPlainObject, mapKeys, memoize } from 'es-toolkit';
import knex, { type Knex } from 'knex';
import pg from 'pg';

const toCamelCase = memoize(camelCase);

function toSnakeCase(identifier: string): string {
  return identifier.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Maps top-level keys only, so that keys inside JSON columns stay unchanged. */
function mapRowKeys(row: unknown): unknown {
  return isPlainObject(row) ? mapKeys(row, (_, key) => toCamelCase(String(key))) : row;
}

function mapResultKeys(result: unknown): unknown {
  if (result instanceof pg.Result) return { ...result, rows: result.rows.map(mapRowKeys) };
  return Array.isArray(result) ? result.map(mapRowKeys) : mapRowKeys(result);
}

/** Instants are read as ISO 8601 strings, dates as YYYY-MM-DD and counts as numbers. */
function createTypeParsers(): Knex.PgConnectionConfig['types'] {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (value: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(TIMESTAMPTZ, value => parseTimestamp(value).toISOString());
  return { getTypeParser: oid => typeParsers.getTypeParser(oid) };
}

export function createDatabase(databaseUrl: string): Knex {
  return knex({
    client: 'pg',
    connection: () => ({
      connectionString: databaseUrl,
      types: createTypeParsers(),
      // Detects a database host that disappears without closing its connections.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // Index scans suit SSD storage, and JIT compilation costs more than these queries do.
      options: '-c random_page_cost=1.1 -c jit=off -c timezone=UTC',
    }),
    pool: { min: 0, max: 10, idleTimeoutMillis: 10 * 60_000 },
    acquireConnectionTimeout: 10_000,
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quote) => quote(toSnakeCase(identifier)),
    postProcessResponse: mapResultKeys,
  });
}
