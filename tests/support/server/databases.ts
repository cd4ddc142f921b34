import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../../dev/database';

export function getTestDirectory(templateName) {
  return path.join(tmpdir(), templateName);
}

/** Creates a migrated database for the workers of one test run to clone, and returns its name. */
export async function createTemplateDatabase() {
  const templateName = `kvist_test_${process.pid}_${Date.now()}`;
  const DATABASE_URL = getDatabaseUrl(templateName);
  await createDatabaseIfMissing(DATABASE_URL);
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/migrate.ts'], {
    env: { ...process.env, DATABASE_URL },
  });
  return templateName;
}

export async function dropTestDatabases(templateName) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  const { rows } = await client.query(
    'select datname from pg_database where starts_with(datname, $1)',
    [templateName]
  );
  await client.end();
  await Promise.all(rows.map(({ datname }) => dropDatabase(getDatabaseUrl(datname))));
  await rm(getTestDirectory(templateName), { recursive: true, force: true });
}
