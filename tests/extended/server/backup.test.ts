import { execFile } from 'node:child_process';
import { mkdtemp, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { createDatabase } from '@kvist/server/db/connection';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { createDatabaseIfMissing, getDatabaseUrl } from '../../../dev/database';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { seedDemoOnce } from '../../../dev/demo/seedDemo';
import { createActor, getBody } from '../../support/actors';
import { readMediaBytes, startApiProcess } from '../../support/server/apiProcess';
import { createTestServer } from '../../support/server/createTestServer';

const runProgram = promisify(execFile);

let server, restoredEnvironment;

/** Runs the first shell block under `heading` in the operations guide. */
async function runDocumentedCommands(heading, environment, workingDirectory) {
  const guide = await readFile('docs/operations.md', 'utf8');
  const [, commands] = guide.slice(guide.indexOf(`\n${heading}\n`)).match(/```sh\n(.*?)```/s);
  await runProgram('sh', ['-ec', commands], {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
  });
}

async function readAllTables(databaseUrl) {
  const db = createDatabase(databaseUrl);
  const tableNames = await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const rowsByTable = {};
  for (const name of tableNames) {
    rowsByTable[name] = await db({ row: name }).select(db.raw('"row"::text')).orderByRaw('1');
  }
  await db.destroy();
  return rowsByTable;
}

beforeAll(async () => {
  server = await createTestServer(inject('templateName'));
  await seedDemoOnce(server);
  restoredEnvironment = {
    ...server.environment,
    DATABASE_URL: getDatabaseUrl(`${inject('templateName')}_restored`),
    MEDIA_DIRECTORY: `${server.config.MEDIA_DIRECTORY}_restored`,
  };
  await createDatabaseIfMissing(restoredEnvironment.DATABASE_URL);
  const backupDirectory = await mkdtemp(`${server.config.MEDIA_DIRECTORY}_backup`);

  await runDocumentedCommands('### Back up', server.environment, backupDirectory);
  await runDocumentedCommands('### Restore', restoredEnvironment, backupDirectory);
}, 180_000);

afterAll(() => server.stop());

test('restores every row', async () => {
  const restoredTables = await readAllTables(restoredEnvironment.DATABASE_URL);

  expect(restoredTables.blog_posts).not.toEqual([]);
  expect(restoredTables).toEqual(await readAllTables(server.config.DATABASE_URL));
});

test('restores every file', async () => {
  const directories = [server.config.MEDIA_DIRECTORY, restoredEnvironment.MEDIA_DIRECTORY];

  await expect(runProgram('diff', ['-r', ...directories])).resolves.toMatchObject({ stdout: '' });
});

test('serves the photos from the restored installation', async ({ onTestFinished }) => {
  const api = await startApiProcess(restoredEnvironment);
  onTestFinished(api.kill);
  const credentials = { username: 'sara.lind', password: DEMO_PASSWORD };
  const { token, schools } = await getBody(
    supertest(api.url).post('/auth/password').send(credentials)
  );
  const teacher = createActor(api.url, { token, schoolId: schools[0].id });

  const [photo] = (await getBody(teacher.get('/blog-posts'))).items.flatMap(post => post.media);

  const restoredBytes = await readMediaBytes(api.url, photo.url);
  expect(restoredBytes.equals(await readMediaBytes(server.url, photo.url))).toBe(true);
});
