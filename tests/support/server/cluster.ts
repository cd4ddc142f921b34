import { randomUUID } from 'node:crypto';

import { s3ConfigSchema } from '@kvist/server/integrations/storage/config';
import { createS3Client } from '@kvist/server/integrations/storage/s3MediaStorage';
import { inject } from 'vitest';

import { toFixture } from '../actors';
import { startApiProcess } from './apiProcess';
import { createTestServer } from './createTestServer';
import { importFixture } from './importFixture';

export function readS3Settings() {
  const result = s3ConfigSchema.omit({ S3_BUCKET: true }).safeParse(process.env);
  if (result.success) return result.data;
  const names = result.error.issues.map(issue => issue.path[0]);
  throw new Error(`The cluster tests need an S3 server. Set ${names.join(', ')}`);
}

/** Starts API processes on a new database and a new bucket. Each replica has the fixture's actors. */
export async function startCluster({ replicaCount = 2, environment = {} } = {}) {
  const s3Config = { ...readS3Settings(), S3_BUCKET: `kvist-test-${randomUUID()}` };
  const s3 = createS3Client(s3Config);
  const bucket = { Bucket: s3Config.S3_BUCKET };
  await s3.createBucket(bucket);

  const server = await createTestServer(inject('templateName'));
  const fixtureData = await importFixture(server);
  const replicas = await Promise.all(
    Array.from({ length: replicaCount }, async () => {
      const api = await startApiProcess({ ...server.environment, ...s3Config, ...environment });
      return { ...api, ...toFixture(api.url, fixtureData) };
    })
  );
  const listObjects = async () => (await s3.listObjectsV2(bucket)).Contents ?? [];

  async function stop() {
    await Promise.all(replicas.map(replica => replica.kill()));
    await server.stop();
    for (const { Key } of await listObjects()) await s3.deleteObject({ ...bucket, Key });
    await s3.deleteBucket(bucket);
  }

  return { replicas, db: server.db, listObjects, stop };
}
