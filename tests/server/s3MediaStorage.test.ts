import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { createS3MediaStorage } from '@kvist/server/integrations/storage/s3MediaStorage';
import { describe, expect, onTestFinished, test } from 'vitest';

import { startLocalHttpServer } from '../support/server/localHttpServer';

const FILE_PATH = 'package.json';
const FILE_BYTES = await readFile(FILE_PATH);

/** An S3 server that answers its first `failureCount` writes with 500. */
async function startFailingStore(failureCount) {
  const { app, url, stop } = await startLocalHttpServer();
  onTestFinished(stop);
  const storedObjects = [];
  let requestCount = 0;
  app.put('/kvist/:key', async (request, response) => {
    const body = await buffer(request);
    requestCount += 1;
    if (requestCount <= failureCount) {
      response.status(500).type('xml').send('<Error><Code>InternalError</Code></Error>');
      return;
    }
    storedObjects.push(body);
    response.end();
  });
  const storage = createS3MediaStorage({
    S3_ENDPOINT: url,
    S3_REGION: 'local',
    S3_BUCKET: 'kvist',
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  return { storage, storedObjects };
}

describe.each([
  ['a buffer', FILE_BYTES],
  ['a file', { filePath: FILE_PATH, byteLength: FILE_BYTES.length }],
])('writing %s', (_, content) => {
  test('stores every byte after two failed attempts', async () => {
    const { storage, storedObjects } = await startFailingStore(2);

    await storage.putObject('object', content);

    expect(storedObjects).toEqual([FILE_BYTES]);
  });

  test('rejects after three failed attempts', async () => {
    const { storage } = await startFailingStore(3);

    await expect(storage.putObject('object', content)).rejects.toMatchObject({
      name: 'InternalError',
    });
  });
});
