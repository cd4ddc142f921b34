import { fileURLToPath } from 'node:url';

import type { Knex } from 'knex';

export const MIGRATION_CONFIG: Knex.MigratorConfig = {
  directory: fileURLToPath(new URL('migrations', import.meta.url)),
  loadExtensions: ['.ts'],
};

export async function requireMigratedDatabase(db: Knex): Promise<void> {
  const [, pendingMigrations] = await db.migrate.list(MIGRATION_CONFIG);
  if (pendingMigrations.length > 0) {
    throw new Error(`${pendingMigrations.length} migrations are pending. Run: npm run db:migrate`);
  }
}
