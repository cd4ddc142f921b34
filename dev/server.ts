import { APP_REDIRECT_URI } from '@kvist/contract/authorization';
import { parseServerConfig } from '@kvist/server/config';
import type { Dependencies } from '@kvist/server/context';
import { migrateDatabase } from '@kvist/server/db/migrate';
import { createDependencies } from '@kvist/server/dependencies';
import { startJobRunner } from '@kvist/server/jobs/runner';
import { startHttpServer } from '@kvist/server/server';

import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { seedDemoOnce } from './demo/seedDemo';
import { withFakeIntegrations } from './fakes/integrations';

export interface DevServer {
  dependencies: Dependencies;
  stop(): Promise<void>;
}

/** Creates, migrates and seeds the database, then starts the API and the job runner. */
export async function startDevServer(environment: NodeJS.Dict<string>): Promise<DevServer> {
  const publicUrl = environment.PUBLIC_URL ?? `http://localhost:${environment.PORT ?? 4000}`;
  const config = parseServerConfig({
    APP_SECRET: 'development-secret-that-protects-nothing',
    PUBLIC_URL: publicUrl,
    // The browser preview cannot open the app's URL scheme; see browser/authSession.ts.
    APP_REDIRECT_URIS: `${APP_REDIRECT_URI},${publicUrl}/health`,
    MEDIA_DIRECTORY: '.data/dev-media',
    LOG_LEVEL: 'warn',
    DATABASE_URL: getDatabaseUrl(),
    ...environment,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const dependencies = withFakeIntegrations(createDependencies(config));
  await seedDemoOnce(dependencies);
  const jobRunner = await startJobRunner(dependencies);
  const httpServer = await startHttpServer(dependencies);

  async function stop(): Promise<void> {
    await Promise.all([httpServer.stop(), jobRunner.stop()]);
    await dependencies.db.destroy();
  }

  return { dependencies, stop };
}
