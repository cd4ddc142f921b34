import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import express from 'express';

import { dropDatabase, getDatabaseUrl } from './database';
import { PREVIEW_API_URL, PREVIEW_PORT } from './previewAddresses';
import { startDevServer } from './server';
import { runExpo } from '../scripts/runExpo';

const WEB_DIRECTORY = '.output/preview/web';
const MEDIA_DIRECTORY = '.output/preview/media';
const EXPORT_ARGS = [
  'export',
  '--platform=web',
  `--output-dir=${WEB_DIRECTORY}`,
  '--no-minify',
  // Metro's default on two cores is one worker.
  `--max-workers=${availableParallelism()}`,
  'dev',
];

/**
 * Serves an exported browser build and an API with fresh demo data, for screenshots, end-to-end
 * tests and benchmarks. Set REUSE_PREVIEW_BUILD=1 to skip the export. Returns a stop function.
 */
export async function startPreview(): Promise<() => Promise<void>> {
  const databaseUrl = getDatabaseUrl(`kvist_preview_${PREVIEW_PORT}`);
  await dropDatabase(databaseUrl);
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });

  const [apiServer] = await Promise.all([
    startDevServer({
      DATABASE_URL: databaseUrl,
      PORT: new URL(PREVIEW_API_URL).port,
      MEDIA_DIRECTORY,
    }),
    process.env.REUSE_PREVIEW_BUILD ? undefined : runExpo(EXPORT_ARGS, PREVIEW_API_URL),
  ]);
  const webServer = express()
    .use(express.static(`dev/${WEB_DIRECTORY}`))
    .listen(PREVIEW_PORT, 'localhost');
  await once(webServer, 'listening');

  return async () => {
    webServer.close();
    await apiServer.stop();
    await dropDatabase(databaseUrl);
  };
}
