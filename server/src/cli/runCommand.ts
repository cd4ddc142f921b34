import { parseCliConfig, readEnvironment } from '../config';
import type { CliContext } from '../context';
import { createDatabase } from '../db/connection';
import { requireMigratedDatabase } from '../db/migrationStatus';
import { systemClock } from '../systemClock';

/** Connects to the database, runs `command`, and prints its result to standard output. */
export async function runCommand(command: (context: CliContext) => Promise<string>): Promise<void> {
  const config = parseCliConfig(readEnvironment());
  const db = createDatabase(config.DATABASE_URL);
  try {
    await requireMigratedDatabase(db);
    console.log((await command({ config, db, clock: systemClock })).trimEnd());
  } finally {
    await db.destroy();
  }
}
