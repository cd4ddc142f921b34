import { userInfo } from 'node:os';

import pg from 'pg';

/** `DATABASE_URL`, or the local server. `databaseName` selects another database on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/kvist_dev`;
  const url = new URL(process.env.DATABASE_URL || defaultUrl);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runOnDatabaseServer(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<unknown>
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 30_000 });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}). Set DATABASE_URL=postgres://user:password@host:5432/kvist_dev`
    );
  });
  await operation(client, databaseName).finally(() => client.end());
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateName: string = 'template1'
): Promise<void> {
  return runOnDatabaseServer(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnDatabaseServer(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`)
  );
}
