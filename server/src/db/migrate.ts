import { Logger, runMigrations } from 'graphile-worker';

import { createDatabase } from './connection';
import { MIGRATION_CONFIG } from './migrationStatus';

/** Applies the pending migrations, the job queue's included, and returns the number of our own. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  const db = createDatabase(databaseUrl);
  try {
    const [, migrationNames] = await db.migrate.latest(MIGRATION_CONFIG);
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    return migrationNames.length;
  } finally {
    await db.destroy();
  }
}
