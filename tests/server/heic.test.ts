import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { postMedia } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';

const HEIC_CONTENT = await readFile('tests/support/files/teal.heic');

let teacher;

beforeAll(async () => {
  ({ teacher } = await createFixture());
});

test('converts an upload with HEIC bytes to JPEG, whatever its name', async () => {
  const media = await getBody(postMedia(teacher, HEIC_CONTENT, { fileName: 'foto.jpg' }));

  const metadata = await sharp(await (await fetch(media.url)).arrayBuffer()).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('returns 415 for a truncated HEIC', async () => {
  expect((await postMedia(teacher, HEIC_CONTENT.subarray(0, -20))).status).toBe(415);
});
