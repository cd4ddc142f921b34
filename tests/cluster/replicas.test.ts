import { randomBytes } from 'node:crypto';

import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { getBody, TEST_PASSWORD } from '../support/actors';
import { insertPhoto, PDF_CONTENT, postMedia } from '../support/factories/media';
import { readMediaBytes } from '../support/server/apiProcess';
import { startCluster } from '../support/server/cluster';

let cluster, first, second;

beforeAll(async () => {
  cluster = await startCluster();
  [first, second] = cluster.replicas;
});

afterAll(() => cluster?.stop());

test('serves a 25 MB file that the other replica received', async () => {
  const content = Buffer.concat([
    PDF_CONTENT,
    randomBytes(MAX_ATTACHMENT_BYTES - PDF_CONTENT.length),
  ]);

  const media = await getBody(postMedia(first.teacher, content, { fileName: 'a.pdf' }));

  expect((await readMediaBytes(second.url, media.url)).equals(content)).toBe(true);
});

test('counts failed sign-ins across replicas', async () => {
  const signIn = ({ guardian }, password) =>
    guardian.post('/auth/password', { username: guardian.username, password });
  for (let index = 0; index < 10; index += 1) await signIn(cluster.replicas[index % 2], 'wrong');

  expect((await signIn(first, TEST_PASSWORD)).status).toBe(429);
});

test('deletes purged media from the bucket', async () => {
  const photo = await insertPhoto(first.teacher);
  const [{ storageRef }] = await cluster
    .db('media')
    .where({ id: photo.id })
    .update({ unattachedSince: '2020-01-01' }, ['storageRef']);
  const listPhotoObjects = async () =>
    (await cluster.listObjects()).filter(({ Key }) => Key.startsWith(storageRef));
  expect(await listPhotoObjects()).toHaveLength(2);

  await cluster.db.raw(`select graphile_worker.add_job('purgeUnattachedMedia')`);

  await expect.poll(listPhotoObjects).toEqual([]);
});
