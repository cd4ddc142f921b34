import { parseDatabaseUrl, readEnvironment } from './config';
import { migrateDatabase } from './db/migrate';
import { runProgram } from './runProgram';

await runProgram(async () => {
  const migrationCount = await migrateDatabase(parseDatabaseUrl(readEnvironment()));
  console.log(`Applied ${migrationCount} migrations. The database is up to date.`);
});
