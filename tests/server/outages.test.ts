import { rename, rm, writeFile } from 'node:fs/promises';

import { enqueueJob } from '@kvist/server/jobs/enqueueJob';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, inject, test } from 'vitest';

import { getBody, toFixture } from '../support/actors';
import { buildBlogPost, insertBlogPost } from '../support/factories/blog';
import { insertPhoto, PDF_CONTENT, postMedia } from '../support/factories/media';
import { fetchMedia, startApiProcess } from '../support/server/apiProcess';
import { createTestServer } from '../support/server/createTestServer';
import { importFixture } from '../support/server/importFixture';
import { startTcpProxy } from '../support/server/tcpProxy';

const POLL_OPTIONS = { timeout: 40_000 };

let server, proxy, api, fixtureData, fixture;

// A database of its own keeps the process's job runner away from other tests' jobs.
beforeAll(async () => {
  server = await createTestServer(inject('templateName'));
  proxy = await startTcpProxy(server.environment.DATABASE_URL, 5432);
  fixtureData = await importFixture(server);
  await startApi();
});

afterAll(async () => {
  await api.kill();
  await proxy.stop();
  await server.stop();
});

async function startApi() {
  api = await startApiProcess({ ...server.environment, DATABASE_URL: proxy.url, PORT: '0' });
  fixture = toFixture(api.url, fixtureData);
}

function listPendingJobs(taskIdentifier) {
  return server.db('graphile_worker.jobs').where({ taskIdentifier });
}

async function waitUntilHealthy() {
  await expect.poll(async () => (await fetch(`${api.url}/health`)).status, POLL_OPTIONS).toBe(200);
}

/** Drops the connections once a query waits for a lock that the test holds. */
async function interruptBlockedQuery() {
  const listBlockedQueries = () =>
    server
      .db('pg_stat_activity')
      .whereRaw(`datname = current_database() and wait_event_type = 'Lock'`);
  await expect.poll(listBlockedQueries, POLL_OPTIONS).not.toEqual([]);
  proxy.interrupt();
}

describe('when the database connections drop', () => {
  afterEach(async () => {
    proxy.resume();
    await waitUntilHealthy();
  });

  test.each([
    ['the health check', () => fixture.teacher.get('/health')],
    ['a read', () => fixture.teacher.get('/blog-posts')],
    ['a write', () => fixture.teacher.post('/blog-posts', buildBlogPost(fixture))],
    ['a sign-in', () => fixture.teacher.post('/auth/password', { username: 'a', password: 'b' })],
  ])('%s gets 503', async (_, sendRequest) => {
    proxy.interrupt();

    const { status, body } = await sendRequest();

    expect([status, body.code]).toEqual([503, 'service_unavailable']);
  });

  test('a transaction in progress gets 503', async () => {
    const post = await insertBlogPost(fixture);

    const response = await server.db.transaction(async transaction => {
      await transaction('blogPosts').where({ id: post.id }).forUpdate();
      const [patchResponse] = await Promise.all([
        fixture.teacher.patch(`/blog-posts/${post.id}`, { version: 1, title: 'Ny' }),
        interruptBlockedQuery(),
      ]);
      return patchResponse;
    });

    expect(response.status).toBe(503);
  });

  test('the same process accepts the refused write afterwards', async () => {
    const post = buildBlogPost(fixture);
    proxy.interrupt();
    await fixture.teacher.post('/blog-posts', post);

    proxy.resume();
    await waitUntilHealthy();

    expect((await fixture.teacher.post('/blog-posts', post)).status).toBe(201);
  });

  test('the same process repeats the job that was interrupted', async () => {
    await server
      .db('activationCodes')
      .insert({ userId: fixture.guardian.id, codeHash: 'hash', expiresAt: '2020-01-01' });
    await server.db.transaction(async transaction => {
      await transaction('activationCodes').forUpdate();
      await enqueueJob(server.db, 'purgeExpiredCredentials', {});
      await interruptBlockedQuery();
      await expect.poll(proxy.getRefusedCount, POLL_OPTIONS).toBeGreaterThan(5);
    });

    proxy.resume();

    await expect.poll(() => listPendingJobs('purgeExpiredCredentials'), POLL_OPTIONS).toEqual([]);
  });

  test('a job runner that was interrupted while it started runs jobs afterwards', async () => {
    await api.kill();
    await server.db.transaction(async transaction => {
      await transaction.raw('lock graphile_worker._private_tasks in exclusive mode');
      await startApi();
      await interruptBlockedQuery();
    });

    proxy.resume();
    await enqueueJob(server.db, 'purgeOldAuditEvents', {});

    await expect.poll(() => listPendingJobs('purgeOldAuditEvents'), POLL_OPTIONS).toEqual([]);
  });
});

describe('when the media directory fails', () => {
  let photo;

  beforeEach(async () => {
    photo = await insertPhoto(fixture.teacher);
  });

  /** Puts a file where the directory was, which makes every access fail even for root. */
  async function runWithoutMediaDirectory(sendRequest) {
    const directory = server.config.MEDIA_DIRECTORY;
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
    const response = await sendRequest();
    await rm(directory);
    await rename(`${directory}.moved`, directory);
    return response;
  }

  test.each([
    ['an upload', () => postMedia(fixture.teacher, PDF_CONTENT, { fileName: 'a.pdf' })],
    ['a download', () => fetchMedia(api.url, photo.url)],
  ])('%s gets 503 and succeeds afterwards', async (_, sendRequest) => {
    const failedResponse = await runWithoutMediaDirectory(sendRequest);

    expect(failedResponse.status).toBe(503);
    expect((await sendRequest()).ok).toBe(true);
  });

  test('a post without new files is still saved', async () => {
    const post = await runWithoutMediaDirectory(() => insertBlogPost(fixture));

    expect(await getBody(fixture.guardian.get(`/blog-posts/${post.id}`))).toMatchObject({
      id: post.id,
    });
  });
});
