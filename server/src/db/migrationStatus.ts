import { createRequire } from 'node:module';
import path from 'node:path';

import type { Knex } from 'knex';

// Resolved by package name, because the server's bundle runs from another directory.
const sourcePath = createRequire(import.meta.url).resolve('@kvist/server/db/migrationStatus');

export const MIGRATION_CONFIG: Knex.MigratorConfig = {
  directory: path.join(path.dirname(sourcePath), 'migrations'),
  loadExtensions: ['.ts'],
};

export async function requireMigratedDatabase(db: Knex): Promise<void> {
  const [, pendingMigrations] = await db.migrate.list(MIGRATION_CONFIG);
  if (pendingMigrations.length > 0) {
    throw new Error(`${pendingMigrations.length} migrations are pending. Run: npm run db:migrate`);
  }
}
