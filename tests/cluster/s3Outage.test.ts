import { afterAll, beforeAll, expect, test } from 'vitest';

import { createImage, insertPhoto, PDF_CONTENT, postMedia } from '../support/factories/media';
import { fetchMedia } from '../support/server/apiProcess';
import { readS3Settings, startCluster } from '../support/server/cluster';
import { startTcpProxy } from '../support/server/tcpProxy';

let proxy, cluster, replica, photo;

beforeAll(async () => {
  proxy = await startTcpProxy(readS3Settings().S3_ENDPOINT, 80);
  cluster = await startCluster({ replicaCount: 1, environment: { S3_ENDPOINT: proxy.url } });
  [replica] = cluster.replicas;
  photo = await insertPhoto(replica.teacher);
});

afterAll(async () => {
  await cluster?.stop();
  await proxy?.stop();
});

test.each([
  ['a document upload', () => postMedia(replica.teacher, PDF_CONTENT, { fileName: 'a.pdf' })],
  ['a photo upload', async () => postMedia(replica.teacher, await createImage().jpeg().toBuffer())],
  ['a download', () => fetchMedia(replica.url, photo.url)],
])('%s gets 503 while S3 is unreachable, and succeeds afterwards', async (_, sendRequest) => {
  proxy.interrupt();
  const failedResponse = await sendRequest();
  proxy.resume();

  expect(failedResponse.status).toBe(503);
  expect((await sendRequest()).ok).toBe(true);
});
