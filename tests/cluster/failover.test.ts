import { randomUUID } from 'node:crypto';

import { chunk, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { buildBlogPost } from '../support/factories/blog';
import { postMedia } from '../support/factories/media';
import { readMediaBytes } from '../support/server/apiProcess';
import { startCluster } from '../support/server/cluster';

// Each post is an upload and a write.
const POST_COUNT = 250;
const CLIENT_COUNT = 10;
const KILL_AFTER_REQUEST_COUNT = 200;

let cluster, posts;
let acknowledgedCount = 0;
let retryCount = 0;

/** Like the app behind a load balancer: a request without a response is sent again, unchanged. */
async function sendWithFailover(sendRequest) {
  const [killedReplica, survivingReplica] = cluster.replicas;
  await getBody(
    sendRequest(killedReplica).catch(() => {
      retryCount += 1;
      return sendRequest(survivingReplica);
    })
  );
  acknowledgedCount += 1;
  if (acknowledgedCount === KILL_AFTER_REQUEST_COUNT) await killedReplica.kill();
}

async function publishPosts(clientPosts) {
  for (const post of clientPosts) {
    const fields = { id: post.mediaIds[0], fileName: 'a.txt' };
    await sendWithFailover(({ teacher }) => postMedia(teacher, Buffer.from(post.id), fields));
    await sendWithFailover(({ teacher }) => teacher.post('/blog-posts', post));
  }
}

beforeAll(async () => {
  cluster = await startCluster();
  posts = range(POST_COUNT).map(() =>
    buildBlogPost(cluster.replicas[0], { mediaIds: [randomUUID()] })
  );
  await Promise.all(chunk(posts, POST_COUNT / CLIENT_COUNT).map(publishPosts));
});

afterAll(() => cluster?.stop());

test('moves the remaining requests to the surviving replica', () => {
  expect(acknowledgedCount).toBe(2 * POST_COUNT);
  expect(retryCount).toBeGreaterThanOrEqual(
    2 * POST_COUNT - KILL_AFTER_REQUEST_COUNT - CLIENT_COUNT
  );
});

test('keeps every acknowledged post with its file', async () => {
  const { url, teacher } = cluster.replicas[1];

  for (const { id } of posts) {
    const { media } = await getBody(teacher.get(`/blog-posts/${id}`));
    expect(String(await readMediaBytes(url, media[0].url))).toBe(id);
  }
});

test('applies no write twice', async () => {
  const { db } = cluster;

  expect(await db('blogPosts')).toHaveLength(POST_COUNT);
  expect(await db('media')).toHaveLength(POST_COUNT);
  expect(await db('auditEvents').where({ action: 'blog.create' })).toHaveLength(POST_COUNT);
});
